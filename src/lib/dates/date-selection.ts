import type { Precision } from '@/lib/notebook/rows';
import { joinDate, splitDate } from './visit-date';

/** What the pickers show. `day` keeps the parts that `precision` hides, so a finer precision restores them. */
export type DateSelection = { precision: Precision; day: string };

const DATE_FORMATS = { day: 'YYYY-MM-DD', month: 'YYYY-MM', year: 'YYYY' };

export function getSelectedDate({ precision, day }: DateSelection): string | undefined {
  return precision === 'unknown' ? undefined : day.slice(0, DATE_FORMATS[precision].length);
}

/** Returns `preferredDay` if it falls within `date`, and otherwise the first day of `date`. */
export function getDayWithin(date: string | undefined, preferredDay: string): string {
  if (date === undefined || preferredDay.startsWith(date)) return preferredDay;
  const { year, month = 1, day = 1 } = splitDate(date);
  return joinDate({ year, month, day });
}
