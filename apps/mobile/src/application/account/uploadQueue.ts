import { ApiError } from '@/data/api/apiError';
import { MAX_RETRY_DELAY_MS, getRetryDelayMs } from '@/domain/account/backoff';
import { useWorkoutStore } from '@/stores/workoutStore';
import type { AppContext } from '../context';
import { uploadPendingSessions } from './uploadSessions';

export type UploadQueue = {
  /** Starts a run now, or after the current one. */
  requestRun: () => void;
  stop: () => void;
};

/**
 * Runs the upload on request, on reconnect, after a workout and again after a failure. It depends
 * on no render, so it also runs while the screen is locked.
 */
export function startUploadQueue(context: AppContext, onBatchUploaded: () => void): UploadQueue {
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let nextRunTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Returns the delay before the next run, or `null` if none is needed. */
  async function runOnce(): Promise<number | null> {
    try {
      const delayMs = await uploadPendingSessions(context, onBatchUploaded);
      failureCount = 0;
      return delayMs === null ? null : Math.min(delayMs, MAX_RETRY_DELAY_MS);
    } catch (error) {
      failureCount += 1;
      if (!(error instanceof ApiError)) console.warn('Failed to upload sessions', error);
      const retryAt = error instanceof ApiError ? error.retryAt : undefined;
      return Math.max(getRetryDelayMs(failureCount), (retryAt ?? 0) - Date.now());
    }
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    let delayMs: number | null = null;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      delayMs = await runOnce();
    }
    isRunning = false;
    if (delayMs !== null && !isStopped) nextRunTimeout = setTimeout(requestRun, delayMs);
  }

  function requestRun(): void {
    clearTimeout(nextRunTimeout);
    isRunRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  const unsubscribeFromReconnect = context.connectivity.subscribeToReconnect(requestRun);
  const unsubscribeFromWorkouts = useWorkoutStore.subscribe(({ outcome }, previousState) => {
    if (outcome !== previousState.outcome && outcome?.type === 'saved') requestRun();
  });

  return {
    requestRun,
    stop: () => {
      isStopped = true;
      clearTimeout(nextRunTimeout);
      unsubscribeFromReconnect();
      unsubscribeFromWorkouts();
    },
  };
}
