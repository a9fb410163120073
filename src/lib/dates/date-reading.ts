import { formatEraYear } from './japanese-era';
import { formatDate, formatMonthAndDay, getPrecision, splitDate } from './visit-date';

export const WEEKDAYS = '日月火水木金土';

/** Returns one character of `WEEKDAYS`. `date` has day precision. */
export function getWeekday(date: string): string {
  const { year, month = 1, day = 1 } = splitDate(date);
  return WEEKDAYS.charAt(new Date(Date.UTC(year, month - 1, day)).getUTCDay());
}

/** Spells out how `text` was read, in both calendars. A 西暦 that `text` already spells out is not repeated. */
export function formatDateReading(date: string, text: string): string {
  const weekday = getPrecision(date) === 'day' ? `（${getWeekday(date)}）` : '';
  const eraYear = formatEraYear(date);
  if (eraYear === '') return `西暦${formatDate(date)}${weekday}`;
  if (text === formatDate(date)) return `${eraYear}${formatMonthAndDay(date)}${weekday}`;
  return `${formatDate(date)}${weekday || ' '}${eraYear}`;
}
