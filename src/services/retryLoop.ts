const FIRST_RETRY_DELAY_MS = 1000;

export interface RetryLoopOptions {
  /** The delay after a success. Without it, the task next runs on request. */
  intervalMs?: number;
  maxRetryDelayMs: number;
  /** Ends the loop. */
  signal: AbortSignal;
  onError?: (error: unknown) => void;
}

export interface RetryLoop {
  /** Runs the task within `delayMs`, or after the run in progress. It does not shorten the delay after a failure. */
  requestRun(delayMs: number): void;
  /** Runs the task at once, or after the run in progress. */
  runNow(): void;
}

/** Runs `task` now and again on request, never twice at once. Failures are retried with exponential backoff. */
export function startRetryLoop(task: () => Promise<void>, options: RetryLoopOptions): RetryLoop {
  const { intervalMs = Infinity, maxRetryDelayMs, signal, onError } = options;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextDelayMs = Infinity;
  let isRunning = false;
  let failureCount = 0;

  function scheduleRun(delayMs: number): void {
    if (delayMs >= nextDelayMs) return;
    nextDelayMs = delayMs;
    if (!isRunning) startTimer();
  }

  function startTimer(): void {
    clearTimeout(timer);
    if (!signal.aborted && nextDelayMs < Infinity) timer = setTimeout(() => void runTask(), nextDelayMs);
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    nextDelayMs = Infinity;
    try {
      await task();
      failureCount = 0;
      scheduleRun(intervalMs);
    } catch (error) {
      // The random part keeps devices from returning together after an outage.
      const delayMs = Math.min(maxRetryDelayMs, FIRST_RETRY_DELAY_MS * 2 ** failureCount++);
      nextDelayMs = delayMs * (0.5 + Math.random() / 2);
      if (!signal.aborted) onError?.(error);
    }
    isRunning = false;
    startTimer();
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  scheduleRun(0);
  return {
    requestRun(delayMs) {
      if (isRunning || failureCount === 0) scheduleRun(delayMs);
    },
    runNow() {
      if (isRunning || signal.aborted) return scheduleRun(0);
      // No timer fires while Android has the app in the background, not even one of 0 ms.
      clearTimeout(timer);
      void runTask();
    },
  };
}
