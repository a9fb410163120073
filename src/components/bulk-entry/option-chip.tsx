import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

type Props = {
  title: string;
  /** The accessibility label. */
  label: string;
  icon: LucideIcon;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isChecked?: boolean;
  onPress: () => void;
};

export function OptionChip({ title, icon, isChecked, ...props }: Props): ReactElement {
  const color = isChecked ? 'onFilled' : 'textSecondary';
  return (
    <Touchable role={isChecked === undefined ? 'button' : 'checkbox'} aria-checked={isChecked} {...props}>
      <XStack items="center" gap={5} px={12} py={7} rounded="$pill" bg={isChecked ? '$accent' : '$screenBackground'}>
        <Icon icon={icon} color={color} size={15} />
        <BodyText size="footnote" bold color={`$${color}`}>
          {title}
        </BodyText>
      </XStack>
    </Touchable>
  );
}
