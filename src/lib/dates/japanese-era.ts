import { splitDate } from './visit-date';

export type Era = { name: string; initial: string; firstDay: string; lastDay: string };

/** 明治 was applied retroactively from the start of its first lunar year, 1868-01-25. */
export const ERAS: readonly Era[] = [
  { name: '明治', initial: 'M', firstDay: '1868-01-25', lastDay: '1912-07-29' },
  { name: '大正', initial: 'T', firstDay: '1912-07-30', lastDay: '1926-12-24' },
  { name: '昭和', initial: 'S', firstDay: '1926-12-25', lastDay: '1989-01-07' },
  { name: '平成', initial: 'H', firstDay: '1989-01-08', lastDay: '2019-04-30' },
  { name: '令和', initial: 'R', firstDay: '2019-05-01', lastDay: '9999-12-31' },
];

/** Reports whether any day of `date` (a year, a month or a day) falls in `era`. */
function overlapsEra(date: string, era: Era): boolean {
  return era.firstDay.slice(0, date.length) <= date && date <= era.lastDay;
}

/** Formats as 令和6年, or as 平成31年・令和元年 for a period that spans two eras. Empty before 明治. */
export function formatEraYear(date: string): string {
  return ERAS.filter((era) => overlapsEra(date, era))
    .map((era) => {
      const eraYear = splitDate(date).year - splitDate(era.firstDay).year + 1;
      return `${era.name}${eraYear === 1 ? '元' : eraYear}年`;
    })
    .join('・');
}
