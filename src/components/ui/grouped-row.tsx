import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './icon';
import { BodyText } from './text';
import { Touchable } from './touchable';

type Props = {
  title: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** An action row is drawn in the accent colour and has no chevron. */
  isAction?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function GroupedRow(props: Props): ReactElement {
  const { title, icon, description, value, accessory, isAction, disabled, onPress } = props;
  const color = isAction ? 'accent' : 'textPrimary';
  const chevron = onPress && !isAction && <Icon icon={ChevronRight} color="unmarked" size={18} />;
  const content = (
    <XStack items="center" gap={12} minH={54} px="$cardPadding" py={10}>
      {icon && <Icon icon={icon} color={color} />}
      <YStack flex={1}>
        <BodyText bold color={`$${color}`}>
          {title}
        </BodyText>
        {description !== undefined && (
          <BodyText size="footnote" secondary>
            {description}
          </BodyText>
        )}
      </YStack>
      {value !== undefined && (
        <BodyText size="footnote" secondary maxW="50%" text="right">
          {value}
        </BodyText>
      )}
      {accessory ?? chevron}
    </XStack>
  );
  if (!onPress) return content;
  return (
    <Touchable label={[title, description, value].filter(Boolean).join('、')} disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  );
}
