import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';

describe('the retry delay', () => {
  test('stops growing at its maximum', () => {
    expect(getRetryDelayMs(2_000, 0)).toBe(MAX_RETRY_DELAY_MS);
  });

  test('loses up to half to jitter', () => {
    expect([getRetryDelayMs(2, 0), getRetryDelayMs(2, 1)]).toEqual([4_000, 2_000]);
  });
});
