import { XStack, YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ComponentRef, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { FONT_SIZES, TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { Icon } from './icon';
import { BodyText } from './text';

type Props = Omit<TextInputProps, 'value' | 'maxLength'> & { ref?: Ref<ComponentRef<typeof TextInput>> };

/** Pass a constant `defaultValue`, never `value` or `maxLength`: both interrupt IME composition on iOS. */
export function TextField({ style, ...props }: Props): ReactElement {
  const { textPrimary, textSecondary, accent } = usePalette();
  return (
    <TextInput
      placeholderTextColor={textSecondary}
      // Android paints `selectionColor` opaque, which would hide the selected text.
      selectionColor={Platform.OS === 'ios' ? accent : undefined}
      cursorColor={accent}
      selectionHandleColor={accent}
      style={[{ minHeight: TOUCH_TARGET_SIZE, padding: 0, fontSize: FONT_SIZES.body, color: textPrimary }, style]}
      {...props}
    />
  );
}

/** Stands under its field. Screen readers announce it when it appears. */
export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <XStack gap={6} px={4}>
      <YStack pt={2}>
        <Icon icon={CircleAlert} color="accent" size={15} />
      </YStack>
      <BodyText flex={1} size="footnote" bold color="$accent">
        {message}
      </BodyText>
    </XStack>
  );
}
