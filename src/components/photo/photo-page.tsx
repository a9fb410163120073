import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import type { BookPhoto } from '@/lib/photo-order';
import { ViewerMessage } from './viewer-message';

type Props = { photo: BookPhoto; isCurrent: boolean };

export function PhotoPage({ photo, isCurrent }: Props): ReactElement {
  const uri = usePhotoUri(photo.id);
  const frame = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);
  const [hasLoadError, setHasLoadError] = useState(false);

  // The gallery bounds panning by this size, so it follows the photo once that has loaded.
  return (
    <YStack aria-hidden={!isCurrent} {...fitContainer(aspectRatio, frame)}>
      {uri === undefined ? (
        <ViewerMessage
          icon={CloudDownload}
          title="写真はまだ届いていません"
          message={'バックアップから届きしだい、\nここに表示されます。'}
        />
      ) : hasLoadError ? (
        <ViewerMessage icon={ImageOff} title="写真を表示できません" message="いったん閉じて、開き直してください。" />
      ) : (
        <Image
          accessible
          alt={`${photo.shrine.nameJa}の御朱印`}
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
