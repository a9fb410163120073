import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import type { BookPhoto } from '@/lib/photo/photo-order';
import { useMissingPhotoNotice } from './use-missing-photo-notice';
import { ViewerMessage } from './viewer-message';

type Props = { photo: BookPhoto; isCurrent: boolean };

export function PhotoPage({ photo, isCurrent }: Props): ReactElement {
  const uri = usePhotoUri(photo.id);
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);
  const [hasLoadError, setHasLoadError] = useState(false);

  // The gallery bounds panning by this size, so it follows the photo once that has loaded.
  return (
    <YStack aria-hidden={!isCurrent} {...fitContainer(aspectRatio, windowSize)}>
      {uri === undefined ? (
        <MissingPhotoMessage />
      ) : hasLoadError ? (
        <ViewerMessage icon={ImageOff} title="写真を表示できません" message="いったん閉じて、開き直してください。" />
      ) : (
        <Image
          accessible
          accessibilityLabel={`${photo.shrine.nameJa}の御朱印`}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={{ flex: 1 }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasLoadError(true)}
        />
      )}
    </YStack>
  );
}

function MissingPhotoMessage(): ReactElement {
  return <ViewerMessage {...useMissingPhotoNotice()} />;
}
