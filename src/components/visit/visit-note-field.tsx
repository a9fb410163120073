import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { countNoteLength, NOTE_LENGTH_LIMIT } from '@/lib/notebook/note';
import type { VisitFormValues } from '@/lib/notebook/visit-form';

type Props = { control: Control<VisitFormValues>; onFocusChange: (isFocused: boolean) => void };

export function VisitNoteField({ control, onFocusChange }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: 'note' });
  const [initialNote] = useState(field.value);
  const noteLength = countNoteLength(field.value);
  const isTooLong = noteLength > NOTE_LENGTH_LIMIT;
  const errorMessage = fieldState.error?.message;
  return (
    <Section title="メモ">
      <Card padded pb={8} gap={4} borderWidth={1} borderColor={isTooLong ? '$accent' : '$surface'}>
        <TextField
          multiline
          aria-label="メモ"
          placeholder="天気、同行者、心に残ったことなど"
          defaultValue={initialNote}
          scrollEnabled={false}
          style={{ minHeight: 66, textAlignVertical: 'top' }}
          onChangeText={field.onChange}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
        <BodyText size="caption" text="right" bold={isTooLong} color={isTooLong ? '$accent' : '$textSecondary'}>
          {`${noteLength} / ${NOTE_LENGTH_LIMIT}`}
        </BodyText>
      </Card>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Section>
  );
}
