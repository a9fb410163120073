import { formatDateReading } from '@/lib/dates/date-reading';

test.each([
  ['H28.5.3', '2016-05-03', '2016年5月3日（火）平成28年'],
  ['平成31年5月', '2019-05', '2019年5月 令和元年'],
  ['2016年5月3日', '2016-05-03', '平成28年5月3日（火）'],
  ['1103', '1103', '西暦1103年'],
])('spells out "%s"', (text, date, expected) => {
  expect(formatDateReading(date, text)).toBe(expected);
});
