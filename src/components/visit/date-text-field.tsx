import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { DateFieldState } from '@/hooks/use-date-field';
import { formatDateReading } from '@/lib/dates/date-reading';
import type { ColorName } from '@/tamagui.config';

const DATE_EXAMPLES = '例：令和元年5月3日、R1.5.3、2019/5';

type Props = Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'enterKeyHint' | 'selectTextOnFocus'> & {
  field: DateFieldState;
  label: string;
  fill: ColorName;
  /** Drawn at the end of the field. */
  accessory: ReactNode;
  /** Shown even during typing, unlike the field's own refusal. */
  errorMessage?: string;
  /** Keeps the examples under the field while it is empty. */
  hasPersistentHint?: boolean;
  onFocus?: () => void;
  /** Called by the return key unless the text is refused. */
  onSubmit?: () => void;
};

/** A typed date, with its reading or its refusal underneath. */
export function DateTextField(props: Props): ReactElement {
  const { field, label, fill, accessory, errorMessage, hasPersistentHint, ...rest } = props;
  const { onSubmit = () => Keyboard.dismiss(), autoFocus, ...inputProps } = rest;
  // Half-typed text is usually refused, so its refusal waits until typing ends.
  const [isTyping, setIsTyping] = useState(false);
  const visibleError = errorMessage ?? (isTyping ? undefined : field.refusal?.message);
  const hasHint = visibleError === undefined && field.date === undefined && (field.text !== '' || hasPersistentHint);
  const reading = field.date === undefined ? undefined : formatDateReading(field.date, field.text);
  // The initial date is not announced, because a list mounts its fields while it scrolls.
  useAnnouncement(field.isEdited ? reading : undefined);

  return (
    <YStack gap={6}>
      <XStack
        items="center"
        pl={13}
        rounded="$cell"
        bg={`$${fill}`}
        borderWidth={1}
        borderColor={visibleError === undefined ? `$${fill}` : '$accent'}
      >
        <TextField
          key={field.input.key}
          aria-label={label}
          defaultValue={field.input.defaultValue}
          autoFocus={autoFocus && field.input.key === 0}
          autoCapitalize="none"
          autoComplete="off"
          submitBehavior="submit"
          style={{ flex: 1, minWidth: 0 }}
          onChangeText={(text) => {
            setIsTyping(true);
            field.setTypedText(text);
          }}
          onBlur={() => setIsTyping(false)}
          onSubmitEditing={() => (field.refusal ? setIsTyping(false) : onSubmit())}
          {...inputProps}
        />
        {accessory}
      </XStack>
      {visibleError !== undefined && <FieldError message={visibleError} />}
      {reading !== undefined && <DateReading reading={reading} />}
      {hasHint && (
        <BodyText px={4} size="metadata" secondary>
          {DATE_EXAMPLES}
        </BodyText>
      )}
    </YStack>
  );
}

function DateReading({ reading }: { reading: string }): ReactElement {
  return (
    <XStack gap={6} px={4}>
      <YStack pt={2}>
        <Icon icon={Check} color="visited" size={15} strokeWidth={2.5} />
      </YStack>
      <BodyText flex={1} size="footnote" bold color="$visited">
        {reading}
      </BodyText>
    </XStack>
  );
}
