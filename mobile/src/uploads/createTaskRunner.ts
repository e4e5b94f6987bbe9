const RERUN_DELAYS_MS = [2000, 5000, 15_000];
const MAX_RERUN_DELAY_MS = 30_000;

/**
 * Returns a function that runs task now, or once more after the run in progress. While task
 * resolves to true, it runs again after an increasing delay.
 */
export function createTaskRunner(task: () => Promise<unknown>, signal: AbortSignal): () => void {
  let isRunning = false;
  let isRunRequested = false;
  let rerunCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runTask(): Promise<void> {
    if (isRunning || signal.aborted) return;
    clearTimeout(timer);
    isRunRequested = false;
    isRunning = true;
    const needsRerun = await task().finally(() => (isRunning = false));

    if (isRunRequested) return runTask();
    if (needsRerun !== true || signal.aborted) return;
    timer = setTimeout(runTask, RERUN_DELAYS_MS[rerunCount] ?? MAX_RERUN_DELAY_MS);
    rerunCount += 1;
  }

  return () => {
    isRunRequested = true;
    rerunCount = 0;
    void runTask();
  };
}
