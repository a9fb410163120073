import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CappedText } from '@/components/ui/capped-text';
import { useDateField } from '@/hooks/use-date-field';
import type { VisitFormValues } from '@/lib/notebook/visit-form';
import { DateSelector } from './date-selector';
import { DateTextField } from './date-text-field';
import { RecordedDateNote } from './recorded-date-note';

type Props = { control: Control<VisitFormValues>; storedDates: readonly string[] };

export function VisitDateField({ control, storedDates }: Props): ReactElement {
  const { field: formField, fieldState } = useController({ control, name: 'dateText' });
  const field = useDateField(formField.value, formField.onChange);
  return (
    <YStack gap={10}>
      <DateTextField
        field={field}
        label="参拝日（西暦・和暦で入力）"
        placeholder="日付を入力"
        fill="surface"
        errorMessage={fieldState.error?.message}
        enterKeyHint="done"
        hasPersistentHint
        selectTextOnFocus
        accessory={
          <CappedText px="$cardPadding" size="metadata" secondary maxFontScale={1.3}>
            西暦・和暦
          </CappedText>
        }
      />
      <RecordedDateNote date={field.date} storedDates={storedDates} />
      <DateSelector field={field} />
    </YStack>
  );
}
