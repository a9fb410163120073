import type { ComponentRef, ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { FONT_SIZES, TOUCH_TARGET_SIZE } from '@/tamagui.config';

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
