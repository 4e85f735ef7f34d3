/** Runs a task unless the last one to succeed had the same key. */
export function onChange() {
  let done: string | undefined;
  return async (key: string, task: () => unknown) => {
    if (key === done) return;
    done = undefined;
    await task();
    done = key;
  };
}
