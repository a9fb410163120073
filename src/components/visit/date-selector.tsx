import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { SegmentedControl, type Choice } from '@/components/ui/segmented-control';
import type { DateFieldState } from '@/hooks/use-date-field';
import { getSelectedDate } from '@/lib/dates/date-selection';
import { UNDATED_LABEL } from '@/lib/dates/visit-date';
import type { Precision } from '@/lib/notebook/rows';
import { DayPicker } from './day-picker';
import { MonthPicker, YearPicker } from './period-pickers';
import { PickerNotice } from './picker-notice';

const PRECISION_CHOICES: Choice<Precision>[] = [
  { value: 'day', label: '年月日' },
  { value: 'month', label: '年月' },
  { value: 'year', label: '年のみ' },
  { value: 'unknown', label: '不明' },
];

const PICKERS = { day: DayPicker, month: MonthPicker, year: YearPicker, unknown: undefined };

type Props = {
  field: DateFieldState;
  /** How far the picker extends past each side, for use inside a card. */
  pickerOutset?: number;
};

/** The precision and its picker. Each choice is written to the text of `field`. */
export function DateSelector({ field, pickerOutset = 0 }: Props): ReactElement {
  const { selection, today, setSelection, selectDate } = field;
  const date = getSelectedDate(selection);
  const Picker = PICKERS[selection.precision];
  return (
    <YStack gap={10}>
      <SegmentedControl
        label="日付の詳しさ"
        choices={PRECISION_CHOICES}
        value={selection.precision}
        onChange={(precision) => setSelection({ ...selection, precision })}
      />
      <Card mx={-pickerOutset} p={selection.precision === 'day' ? 4 : 11}>
        {Picker && date !== undefined ? (
          <Picker value={date} today={today} onChange={selectDate} />
        ) : (
          <PickerNotice message={`日付を決めずに記録します。\n年表では「${UNDATED_LABEL}」に並びます。`} />
        )}
      </Card>
    </YStack>
  );
}
