import dayjs from 'dayjs';

/** Formats the instant `syncedAt` in local time, relative to the local date `today` (`YYYY-MM-DD`). */
export function formatSyncTime(syncedAt: string, today: string): string {
  const time = dayjs(syncedAt);
  if (time.isSame(today, 'day')) return time.format('今日 H:mm');
  if (time.add(1, 'day').isSame(today, 'day')) return time.format('昨日 H:mm');
  return time.format(time.isSame(today, 'year') ? 'M月D日 H:mm' : 'YYYY年M月D日');
}
