import { formatEraYear } from '@/lib/dates/japanese-era';

test.each([
  ['2024-11-03', '令和6年'],
  ['2019-04-30', '平成31年'],
  ['2019-05', '令和元年'],
  ['2019', '平成31年・令和元年'],
  ['1989-01', '昭和64年・平成元年'],
  ['1912-07-30', '大正元年'],
  ['1867', ''],
])('formats %s as "%s"', (date, expected) => {
  expect(formatEraYear(date)).toBe(expected);
});
