import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useMissingPhotoNotice } from './use-missing-photo-notice';

type Props = { photoId: string; size: number | '100%' };

/** A square crop, or a placeholder while the file is missing. The control around it carries the accessibility label. */
export function PhotoThumbnail({ photoId, size }: Props): ReactElement {
  const uri = usePhotoUri(photoId);
  return (
    <YStack
      aria-hidden
      position="relative"
      width={size}
      aspectRatio={1}
      items="center"
      justify="center"
      rounded="$cell"
      overflow="hidden"
      bg="$divider"
    >
      {uri === undefined ? (
        <MissingPhotoIcon />
      ) : (
        // The default disk cache would keep a copy of a deleted photo.
        <Image
          testID="photo-thumbnail"
          source={uri}
          recyclingKey={photoId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </YStack>
  );
}

function MissingPhotoIcon(): ReactElement {
  return <Icon icon={useMissingPhotoNotice().icon} color="textSecondary" size={24} strokeWidth={1.75} />;
}
