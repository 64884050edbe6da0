/** Returns `enqueue(work)`, which runs `work` once all earlier work has ended, well or badly, and gives its result. */
export function createQueue() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
