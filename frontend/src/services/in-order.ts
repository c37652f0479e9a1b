/** Runs tasks one after another, so that a slow start cannot overtake the stop that follows it. Failures are dropped. */
export function createQueue(): (task: () => Promise<unknown>) => void {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    last = last.then(task).catch(() => undefined);
  };
}
