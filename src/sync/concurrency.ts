import { Mutex } from 'async-mutex';

/** Runs one call at a time. All calls made during a run share exactly one more run. */
export function coalesceCalls<Result>(run: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return run();
    });
    return queuedRun;
  };
}

/** Waits until `tasks` settle or `timeoutMs` passes. Tasks that are still running continue. */
export async function waitForTasks(tasks: Promise<unknown>[], timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([Promise.allSettled(tasks), timeout]);
  clearTimeout(timer);
}

/** Lets `tasks` run unawaited. Only for work that a later trigger repeats after a failure. */
export function detachTasks(...tasks: Promise<unknown>[]): void {
  void Promise.allSettled(tasks);
}
