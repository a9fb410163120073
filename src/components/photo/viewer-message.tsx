import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';

type Props = { icon: LucideIcon; title: string; message?: string };

/** Shown in place of a photo, on the viewer's backdrop. */
export function ViewerMessage({ icon, title, message }: Props): ReactElement {
  return (
    <YStack flex={1} items="center" justify="center" gap={12} px="$screenPadding">
      <Icon icon={icon} color="onPhotoBackdrop" size={40} strokeWidth={1.5} />
      <MinchoText size="title" fontSize={20} text="center" color="$onPhotoBackdrop">
        {title}
      </MinchoText>
      {message !== undefined && (
        <BodyText size="footnote" lineHeight={21} text="center" color="$onPhotoBackdrop" opacity={0.75}>
          {message}
        </BodyText>
      )}
    </YStack>
  );
}
