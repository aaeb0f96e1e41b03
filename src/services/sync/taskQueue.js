/** Returns `enqueue(task)`, which runs async tasks one at a time and settles as `task` does. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // The caller handles a rejection through `result`; the queue only waits for it.
    tail = Promise.allSettled([result]);
    return result;
  };
}
