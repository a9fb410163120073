import range from 'lodash-es/range';
import { useState, type ReactElement } from 'react';
import { formatEraYear } from '@/lib/dates/japanese-era';
import { EARLIEST_YEAR, isFutureDate, joinDate, splitDate } from '@/lib/dates/visit-date';
import { PeriodGrid } from './period-grid';

const YEARS_PER_PAGE = 12;

export type PickerProps = { value: string; today: string; onChange: (date: string) => void };

export function MonthPicker({ value, today, onChange }: PickerProps): ReactElement {
  const { year, month } = splitDate(value);
  const currentMonth = splitDate(today);

  function selectYear(nextYear: number): void {
    const date = joinDate({ year: nextYear, month });
    onChange(isFutureDate(date, today) ? joinDate({ ...currentMonth, day: undefined }) : date);
  }

  return (
    <PeriodGrid
      title={`${year}年`}
      subtitle={formatEraYear(joinDate({ year }))}
      previousButton={{ label: '前の年', disabled: year <= EARLIEST_YEAR, onPress: () => selectYear(year - 1) }}
      nextButton={{ label: '次の年', disabled: year >= currentMonth.year, onPress: () => selectYear(year + 1) }}
      cells={range(1, 13).map((cellMonth) => {
        const date = joinDate({ year, month: cellMonth });
        return { date, title: `${cellMonth}月`, disabled: isFutureDate(date, today) };
      })}
      value={value}
      onChange={onChange}
    />
  );
}

export function YearPicker({ value, today, onChange }: PickerProps): ReactElement {
  const currentYear = splitDate(today).year;
  // Page 0 ends with the current year. A new `value` returns the picker to that value's page.
  const [browsedPage, setBrowsedPage] = useState<{ index: number; value: string }>();
  const valuePageIndex = Math.floor((currentYear - splitDate(value).year) / YEARS_PER_PAGE);
  const pageIndex = browsedPage?.value === value ? browsedPage.index : valuePageIndex;
  const lastYear = currentYear - pageIndex * YEARS_PER_PAGE;
  const firstYear = lastYear - YEARS_PER_PAGE + 1;
  const showPage = (index: number): void => setBrowsedPage({ index, value });

  return (
    <PeriodGrid
      title={`${firstYear}〜${lastYear}年`}
      previousButton={{
        label: `前の${YEARS_PER_PAGE}年`,
        disabled: firstYear <= EARLIEST_YEAR,
        onPress: () => showPage(pageIndex + 1),
      }}
      nextButton={{
        label: `次の${YEARS_PER_PAGE}年`,
        disabled: pageIndex === 0,
        onPress: () => showPage(pageIndex - 1),
      }}
      cells={range(firstYear, lastYear + 1).map((year) => {
        const date = joinDate({ year });
        // A cell has room for one era, so a year that spans two shows the later one.
        const caption = formatEraYear(joinDate({ year, month: 12, day: 31 }));
        return { date, title: String(year), caption, disabled: year < EARLIEST_YEAR };
      })}
      value={value}
      onChange={onChange}
    />
  );
}
