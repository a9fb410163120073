import { XStack, YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Icon } from './icon';
import { BodyText } from './text';

/** The error text below a field. Screen readers announce it when it appears. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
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
