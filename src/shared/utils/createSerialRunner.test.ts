import { createSerialRunner } from './createSerialRunner';

it('starts an operation only after the previous one has settled', async () => {
  const runInOrder = createSerialRunner();
  const secondOperation = jest.fn();

  runInOrder(() => new Promise(() => {}));
  runInOrder(secondOperation);
  await new Promise(resolve => process.nextTick(resolve));

  expect(secondOperation).not.toHaveBeenCalled();
});

it('continues after a failure', async () => {
  const runInOrder = createSerialRunner();

  const results = await Promise.allSettled([
    runInOrder(() => Promise.reject(new Error('disk is full'))),
    runInOrder(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
