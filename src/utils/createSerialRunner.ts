export type SerialRunner<Result> = (task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts `task` once the running one has ended. Waiting calls share a run. */
export function createSerialRunner<Result>(): SerialRunner<Result> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | undefined;

  return task => {
    function startRun() {
      nextRun = undefined;
      const run = task();
      currentRun = run;
      return run;
    }
    nextRun ??= currentRun.then(startRun, startRun);
    return nextRun;
  };
}
