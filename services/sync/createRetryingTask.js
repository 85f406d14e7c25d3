/**
 * Runs `task` on request, never concurrently: a request during a run causes one more run. After a rejection it
 * runs again in `getDelayMs(failureCount)`. `requestRun` resolves with the last run's error, or null.
 */
export function createRetryingTask({ clock, task, getDelayMs }) {
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let cancelRetry;

  async function runWhileRequested() {
    let lastError = null;
    do {
      isRequested = false;
      cancelRetry?.();
      lastError = await task().then(
        () => null,
        (error) => error,
      );
      failureCount = lastError ? failureCount + 1 : 0;
    } while (isRequested && !isStopped);
    if (lastError && !isStopped) cancelRetry = clock.setTimeout(requestRun, getDelayMs(failureCount));
    activeRun = null;
    return lastError;
  }

  async function requestRun() {
    if (isStopped) return null;
    isRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  function stop() {
    isStopped = true;
    cancelRetry?.();
  }

  return { requestRun, stop };
}
