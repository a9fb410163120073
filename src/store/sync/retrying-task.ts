import { getRetryDelayMs } from '@/lib/sync/backoff';
import type { SyncRun } from './sync-context';
import type { SyncFailure } from './sync-failure';

/** `failure` is the first failure of the current or the last run. */
export type TaskState = { isRunning: boolean; failure?: SyncFailure };

export type RetryingTask = {
  getState: () => TaskState;
  /** Starts a run, even during a backoff. Any number of requests during a run cause one more run after it. */
  requestRun: () => void;
  /** As `requestRun`, except that after a failed run it leaves the next one to the backoff. */
  requestRunUnlessFailed: () => void;
  stop: () => void;
};

type Options = { run: SyncRun; canRetry: () => boolean; onStateChange: () => void };

/** Runs `run` one at a time, and repeats a failed run with exponential backoff. */
export function createRetryingTask({ run, canRetry, onStateChange }: Options): RetryingTask {
  let state: TaskState = { isRunning: false };
  let isRunRequested = false;
  let shouldSkipBackoff = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isRunDue = (): boolean => isRunRequested && !isStopped && (shouldSkipBackoff || !state.failure);

  function setState(nextState: TaskState): void {
    state = nextState;
    if (!isStopped) onStateChange();
  }

  function reportFailure(failure: SyncFailure): void {
    if (!state.failure) setState({ isRunning: true, failure });
  }

  function retry(): void {
    if (canRetry()) requestRun();
  }

  async function runWhileRequested(): Promise<void> {
    clearTimeout(retryTimer);
    while (isRunDue()) {
      isRunRequested = false;
      shouldSkipBackoff = false;
      setState({ isRunning: true });
      await run(reportFailure);
    }
    failureCount = state.failure ? failureCount + 1 : 0;
    if (state.failure && !isStopped) retryTimer = setTimeout(retry, getRetryDelayMs(failureCount));
    setState({ ...state, isRunning: false });
  }

  function requestRunUnlessFailed(): void {
    isRunRequested = true;
    if (!state.isRunning && isRunDue()) void runWhileRequested();
  }

  function requestRun(): void {
    shouldSkipBackoff = true;
    requestRunUnlessFailed();
  }

  return {
    getState: () => state,
    requestRun,
    requestRunUnlessFailed,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
