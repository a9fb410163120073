export const INITIAL_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 300_000;

/** Doubles with each failure. Jitter takes off up to half, so that devices do not retry together after an outage. */
export function getRetryDelayMs(failureCount: number, randomFraction: number = Math.random()): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (1 - randomFraction / 2);
}
