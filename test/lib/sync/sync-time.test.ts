import { formatSyncTime } from '@/lib/sync/sync-time';

test.each([
  ['2027-01-11T09:38', '今日 9:38'],
  ['2027-01-10T23:59', '昨日 23:59'],
  ['2027-01-03T18:05', '1月3日 18:05'],
  ['2026-12-24T18:05', '2026年12月24日'],
])('a sync at %s local time reads %s', (localTime, expected) => {
  expect(formatSyncTime(new Date(localTime).toISOString(), '2027-01-11')).toBe(expected);
});
