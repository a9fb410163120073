import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '@/tamagui.config';
import { Icon } from './icon';
import { BodyText } from './text';
import { Touchable } from './touchable';

type Appearance = { fill?: ColorName; text: ColorName; icon: ColorName };

const APPEARANCES = {
  primary: { fill: 'accent', text: 'onFilled', icon: 'onFilled' },
  secondary: { fill: 'surface', text: 'textPrimary', icon: 'accent' },
  plain: { text: 'accent', icon: 'accent' },
} satisfies Record<string, Appearance>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({ label, variant = 'primary', icon, ...props }: Props): ReactElement {
  const appearance: Appearance = APPEARANCES[variant];
  return (
    <Touchable label={label} {...props}>
      <XStack
        items="center"
        justify="center"
        gap={8}
        {...(appearance.fill && { bg: `$${appearance.fill}`, minH: 50, px: 14, py: 8, rounded: '$pill' })}
      >
        {icon && <Icon icon={icon} color={appearance.icon} size={18} />}
        <BodyText bold shrink={1} text="center" color={`$${appearance.text}`}>
          {label}
        </BodyText>
      </XStack>
    </Touchable>
  );
}
