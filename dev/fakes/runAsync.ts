/** Runs a synchronous `task` like a native or remote call: later, and with exceptions as rejections. */
export function runAsync<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}
