/** Returns a function that runs async operations one at a time, in call order. */
export function createSerialExecutor() {
  let lastResult = Promise.resolve();
  return function enqueueOperation(operation) {
    const runOperation = () => operation();
    lastResult = lastResult.then(runOperation, runOperation);
    return lastResult;
  };
}
