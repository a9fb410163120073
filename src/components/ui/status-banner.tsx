import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Icon } from './icon';
import { BodyText } from './text';
import { TONE_COLORS, type Tone } from './tone';

type Props = { title: string; message?: string; tone?: Tone; icon?: LucideIcon; children?: ReactNode };

/** An inline result or error. Screen readers announce it when it appears. */
export function StatusBanner({ title, message, tone = 'accent', icon = CircleAlert, children }: Props): ReactElement {
  const { fill, text } = TONE_COLORS[tone];
  useAnnouncement(message === undefined ? title : `${title}。${message}`);
  return (
    <XStack gap={10} p="$cardPadding" rounded="$card" bg={`$${fill}`}>
      <YStack pt={2}>
        <Icon icon={icon} color={text} />
      </YStack>
      <YStack flex={1} gap={2}>
        <BodyText bold color={`$${text}`}>
          {title}
        </BodyText>
        {message !== undefined && <BodyText size="footnote">{message}</BodyText>}
        {children}
      </YStack>
    </XStack>
  );
}
