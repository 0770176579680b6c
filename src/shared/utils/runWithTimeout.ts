/** Rejects when `runOperation` has not settled within `timeoutMs`. The operation itself is not cancelled. */
export function runWithTimeout<Result>(
  operationName: string,
  timeoutMs: number,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    runOperation()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
