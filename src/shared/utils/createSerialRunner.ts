type SerialRunner = <Result>(
  runOperation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. A failure does not stop later ones. */
export function createSerialRunner(): SerialRunner {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return runOperation => {
    const result = lastOperation.then(runOperation, runOperation);
    lastOperation = result;
    return result;
  };
}
