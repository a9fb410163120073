import { YStack } from '@tamagui/stacks';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { DateSelector } from '@/components/visit/date-selector';
import { DateTextField } from '@/components/visit/date-text-field';
import { RecordedDateNote } from '@/components/visit/recorded-date-note';
import { useDateField } from '@/hooks/use-date-field';
import { getDayWithin } from '@/lib/dates/date-selection';
import { NAME_INDENT } from './bulk-row-summary';

type Props = {
  /** Names the field for screen readers, such as 鹿島神宮の参拝日. */
  label: string;
  initialText: string;
  /** Where the pickers start while the field is empty. Defaults to today. */
  suggestedDate: string | undefined;
  storedDates: readonly string[];
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmit: (() => void) | undefined;
};

/** A typed date whose pickers open underneath it. */
export function BulkDateField(props: Props): ReactElement {
  const { label, initialText, suggestedDate, storedDates, onChangeText, ...textFieldProps } = props;
  const field = useDateField(initialText, onChangeText);
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  const isEmpty = field.text === '';

  function toggleSelector(): void {
    Keyboard.dismiss();
    if (!isSelectorOpen && isEmpty)
      field.previewSelection({ precision: 'day', day: getDayWithin(suggestedDate, field.today) });
    setIsSelectorOpen(!isSelectorOpen);
  }

  return (
    <YStack gap={10}>
      <YStack pl={NAME_INDENT} gap={2}>
        <DateTextField
          field={field}
          label={label}
          placeholder="日付（例：H28.5.3）"
          fill="screenBackground"
          enterKeyHint={textFieldProps.onSubmit ? 'next' : 'done'}
          accessory={
            <Touchable
              label={`${label}をカレンダーで選ぶ`}
              aria-expanded={isSelectorOpen}
              style={{ alignItems: 'center' }}
              onPress={toggleSelector}
            >
              <Icon icon={isSelectorOpen ? ChevronUp : Calendar} color="accent" size={19} />
            </Touchable>
          }
          {...textFieldProps}
        />
        <RecordedDateNote date={field.date} storedDates={storedDates} />
      </YStack>
      {isSelectorOpen && <DateSelector field={field} isPreview={isEmpty} pickerOutset={8} />}
    </YStack>
  );
}
