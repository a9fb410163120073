import { YStack } from '@tamagui/stacks';
import { router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useNotebook } from '@/hooks/use-notebook';
import { listBookPhotos, resolvePhotoIndex, type PhotoSelection } from '@/lib/photo/photo-order';
import { PhotoPager } from './photo-pager';
import { ViewerHeader } from './viewer-header';
import { ViewerMessage } from './viewer-message';
import { ViewerToolbar } from './viewer-toolbar';

function closeViewer(): void {
  router.back();
}

export function PhotoViewerScreen(): ReactElement {
  const { photoId, shrineId } = useLocalSearchParams<{ photoId?: string; shrineId?: string }>();
  const bookPhotos = listBookPhotos(useNotebook((notebook) => notebook.photos));
  const photos = shrineId === undefined ? bookPhotos : bookPhotos.filter(({ shrine }) => shrine.id === shrineId);
  const [selection, setSelection] = useState<PhotoSelection>({
    photoId,
    index: photos.findIndex(({ id }) => id === photoId),
  });
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const isFocused = useIsFocused();
  const index = resolvePhotoIndex(photos, selection);
  const photo = photos[index];

  function selectPhoto(nextIndex: number): void {
    setSelection({ photoId: photos[nextIndex]?.id, index: nextIndex });
  }

  function selectAndAnnouncePhoto(nextIndex: number): void {
    selectPhoto(nextIndex);
    AccessibilityInfo.announceForAccessibility(`${nextIndex + 1}枚目、${photos[nextIndex]?.shrine.nameJa}`);
  }

  return (
    <YStack flex={1} position="relative" bg="$photoBackdrop" onAccessibilityEscape={closeViewer}>
      {/* On iOS the back gesture would capture the swipe to the previous photo. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style="light" />}
      {(!areBarsHidden || !photo) && <ViewerHeader shrine={photo?.shrine} onClose={closeViewer} />}
      {photo ? (
        <PhotoPager
          key={photos.map(({ id }) => id).join()}
          photos={photos}
          index={index}
          onIndexChange={selectPhoto}
          onTap={() => setAreBarsHidden((isHidden) => !isHidden)}
          onDismiss={closeViewer}
        />
      ) : (
        <ViewerMessage icon={ImageOff} title="写真がありません" message="この写真は削除された可能性があります。" />
      )}
      {photo && !areBarsHidden && (
        <ViewerToolbar
          photoId={photo.id}
          index={index}
          photoCount={photos.length}
          onIndexChange={selectAndAnnouncePhoto}
          onDeleted={() => {
            if (photos.length === 1) closeViewer();
          }}
        />
      )}
    </YStack>
  );
}
