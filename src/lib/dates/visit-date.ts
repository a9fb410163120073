import dayjs from 'dayjs';
import type { Precision } from '@/lib/notebook/rows';

/** A visit date is a zero-padded string in the proleptic Gregorian calendar, never an instant. */

export const EARLIEST_YEAR = 600;
export const UNDATED_LABEL = '日付未設定';

export type DateParts = { year: number; month?: number; day?: number };

const DATE_PATTERN = /^\d{4}(-\d{2}){0,2}$/;

/** Returns the device's local date as `YYYY-MM-DD`. */
export function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}

export function splitDate(date: string): DateParts {
  const [year = NaN, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function joinDate({ year, month, day }: DateParts): string {
  const monthAndDay = [month, day].filter((part) => part !== undefined).map((part) => String(part).padStart(2, '0'));
  return [String(year).padStart(4, '0'), ...monthAndDay].join('-');
}

export function getPrecision(date: string | undefined): Precision {
  if (date === undefined) return 'unknown';
  if (date.length === 'YYYY'.length) return 'year';
  return date.length === 'YYYY-MM'.length ? 'month' : 'day';
}

/** Checks the shape, the calendar and `EARLIEST_YEAR`. A future date is valid here; see `isFutureDate`. */
export function isValidDate(date: string): boolean {
  if (!DATE_PATTERN.test(date)) return false;
  const { year, month = 1, day = 1 } = splitDate(date);
  const normalized = new Date(Date.UTC(year, month - 1, day));
  return year >= EARLIEST_YEAR && normalized.getUTCMonth() === month - 1 && normalized.getUTCDate() === day;
}

/** A month or a year is in the future only if it starts after `today`. */
export function isFutureDate(date: string, today: string): boolean {
  return date > today;
}

/** Formats as 2019年, 2019年5月 or 2019年5月3日. */
export function formatDate(date: string): string {
  return `${splitDate(date).year}年${formatMonthAndDay(date)}`;
}

export function formatVisitDate(date: string | undefined): string {
  return date === undefined ? UNDATED_LABEL : formatDate(date);
}

/** Formats as 5月3日 or 5月; empty for a date of year precision. */
export function formatMonthAndDay(date: string): string {
  const { month, day } = splitDate(date);
  return (month === undefined ? '' : `${month}月`) + (day === undefined ? '' : `${day}日`);
}
