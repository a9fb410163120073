import { YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { SegmentedControl, type Choice } from '@/components/ui/segmented-control';
import { TextButton } from '@/components/ui/text-button';
import type { DateFieldState } from '@/hooks/use-date-field';
import { getSelectedDate } from '@/lib/dates/date-selection';
import { formatDate, UNDATED_LABEL } from '@/lib/dates/visit-date';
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
  /** While true, choosing a precision does not write the text: only choosing a date does. */
  isPreview?: boolean;
  /** How far the picker extends past each side, for use inside a card. */
  pickerOutset?: number;
};

/** The precision and its picker. Each choice is written to the text of `field`. */
export function DateSelector({ field, isPreview = false, pickerOutset = 0 }: Props): ReactElement {
  const { selection, today, setSelection, previewSelection, selectDate } = field;
  const date = getSelectedDate(selection);
  const Picker = PICKERS[selection.precision];
  const changeSelection = isPreview ? previewSelection : setSelection;
  return (
    <YStack gap={10}>
      <SegmentedControl
        label="日付の詳しさ"
        choices={PRECISION_CHOICES}
        value={selection.precision}
        onChange={(precision) => changeSelection({ ...selection, precision })}
      />
      {/* The iOS calendar reports only a change, so a tap on the date that it already shows selects nothing. */}
      {isPreview && date !== undefined && (
        <TextButton variant="plain" icon={Check} label={`${formatDate(date)}にする`} onPress={() => selectDate(date)} />
      )}
      <Card mx={-pickerOutset} p={selection.precision === 'day' ? 4 : 11}>
        {Picker && date !== undefined ? (
          <Picker value={date} today={today} autoOpen={isPreview} onChange={selectDate} />
        ) : (
          <PickerNotice message={`日付を決めずに記録します。\n年表では「${UNDATED_LABEL}」に並びます。`} />
        )}
      </Card>
    </YStack>
  );
}
