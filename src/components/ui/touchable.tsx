import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';

type Props = Omit<PressableProps, 'style' | 'children' | 'aria-label'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it has a role and a label, is at least 44 points square, and dims while pressed. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      // iOS gives the role `tab` no trait, so VoiceOver would not announce a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.4 },
      ]}
      {...props}
    />
  );
}
