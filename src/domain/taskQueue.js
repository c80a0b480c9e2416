/** Returns enqueueTask(task), which runs async tasks one at a time and settles as its task does. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const runTask = () => task();
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}
