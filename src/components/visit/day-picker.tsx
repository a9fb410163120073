import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { GroupedRow } from '@/components/ui/grouped-row';
import { useServices } from '@/hooks/use-app-context';
import { usePalette } from '@/hooks/use-palette';
import { formatDate } from '@/lib/dates/visit-date';
import type { PickerProps } from './period-pickers';
import { PickerNotice } from './picker-notice';

/** Android's picker starts in 1900, and both native calendars are Julian before 1582. */
const EARLIEST_PICKER_DATE = '1900-01-01';

export function DayPicker({ value, today, autoOpen, onChange }: PickerProps & { autoOpen: boolean }): ReactElement {
  const { DatePicker } = useServices();
  const { accent } = usePalette();
  if (value < EARLIEST_PICKER_DATE)
    return <PickerNotice message={'1900年より前の日付は、\n上の欄に入力してください。'} />;
  return (
    <DatePicker
      value={value}
      minimumDate={EARLIEST_PICKER_DATE}
      maximumDate={today}
      accentColor={accent}
      autoOpen={autoOpen}
      onChange={onChange}
      renderDialogButton={(openDialog) => (
        <GroupedRow title="カレンダーで選ぶ" icon={CalendarDays} value={formatDate(value)} onPress={openDialog} />
      )}
    />
  );
}
