import { XStack, YStack } from '@tamagui/stacks';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useVisitedToast } from '@/components/shrine/use-visited-toast';
import { GroupedList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { StatusBanner } from '@/components/ui/status-banner';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { useAddPhotos } from '@/hooks/use-add-photos';
import { useServices } from '@/hooks/use-app-context';
import { useNotebook, useShrineRecord } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import type { SealPhoto } from '@/lib/notebook/rows';
import { MAX_PHOTOS_PER_SHRINE } from '@/lib/photo/photo-limits';
import { getShrinePhotos } from '@/lib/photo/photo-order';
import { AddPhotoButtons } from './add-photo-buttons';
import { openPhotoViewer } from './open-photo-viewer';
import { PhotoThumbnail } from './photo-thumbnail';

/** The 御朱印の写真 section of Shrine detail. */
export function SealPhotoSection({ shrine }: { shrine: Shrine }): ReactElement {
  const photoTable = useNotebook((notebook) => notebook.photos);
  const photos = getShrinePhotos(photoTable, shrine.id);
  const isVisited = useShrineRecord(shrine.id)?.visited;
  const showVisitedToast = useVisitedToast(shrine);
  const { state, addPhotosFrom, resetState } = useAddPhotos(shrine.id, () => {
    if (!isVisited) showVisitedToast();
  });

  return (
    <Section title="御朱印の写真" detail={formatPhotoCount(photos.length)}>
      <GroupedList>
        {photos.length > 0 && <ThumbnailGrid photos={photos} />}
        {photos.length < MAX_PHOTOS_PER_SHRINE && (
          <AddPhotoButtons isBusy={state.status === 'busy'} onPress={(source) => void addPhotosFrom(source)} />
        )}
      </GroupedList>
      {state.status === 'failed' && <StatusBanner title="写真を追加できませんでした" message={state.message} />}
      {state.status === 'cameraDenied' && <CameraDeniedBanner onSettingsOpened={resetState} />}
    </Section>
  );
}

function ThumbnailGrid({ photos }: { photos: SealPhoto[] }): ReactElement {
  return (
    <XStack flexWrap="wrap" p={10}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={`御朱印の写真、${index + 1}枚目`}
          style={{ width: `${100 / MAX_PHOTOS_PER_SHRINE}%`, padding: 4 }}
          onPress={() => openPhotoViewer(photo.id, photo.shrineId)}
        >
          <PhotoThumbnail photoId={photo.id} size="100%" />
        </Touchable>
      ))}
    </XStack>
  );
}

function CameraDeniedBanner({ onSettingsOpened }: { onSettingsOpened: () => void }): ReactElement {
  const { links } = useServices();
  return (
    <StatusBanner icon={CameraOff} title="カメラを使用できません" message="端末の設定で許可してください。">
      <YStack items="flex-start" mb={-10}>
        <TextButton
          variant="plain"
          label="設定を開く"
          onPress={() => void links.openSystemSettings().then(onSettingsOpened)}
        />
      </YStack>
    </StatusBanner>
  );
}

/** Two devices that add photos offline can exceed `MAX_PHOTOS_PER_SHRINE`. */
function formatPhotoCount(photoCount: number): string | undefined {
  if (photoCount === 0) return undefined;
  return photoCount > MAX_PHOTOS_PER_SHRINE ? `${photoCount}枚` : `${photoCount} / ${MAX_PHOTOS_PER_SHRINE}枚`;
}
