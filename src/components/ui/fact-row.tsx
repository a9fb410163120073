import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/tamagui.config';
import { Icon } from './icon';
import { BodyText } from './text';

type Props = { icon: LucideIcon; iconColor?: ColorName; label?: string; text: string };

/** A paragraph in a `GroupedList`, with an icon and an optional label above it. */
export function FactRow({ icon, iconColor = 'textSecondary', label, text }: Props): ReactElement {
  return (
    <XStack gap={12} px="$cardPadding" py={12}>
      <YStack pt={2}>
        <Icon icon={icon} color={iconColor} size={19} />
      </YStack>
      <YStack flex={1} gap={2}>
        {label !== undefined && (
          <BodyText size="metadata" lineHeight={22} secondary bold>
            {label}
          </BodyText>
        )}
        <BodyText>{text}</BodyText>
      </YStack>
    </XStack>
  );
}
