const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;

/** Returns the delay after `failureCount` consecutive failures. It doubles with each. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
