import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { BodyText } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-app-context';
import { useNotebook } from '@/hooks/use-notebook';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { hasBackup } from '@/lib/notebook/notebook';
import { deletePhoto } from '@/lib/photo/photo-edits';
import { ViewerBar, ViewerButton } from './viewer-bar';

type Props = {
  photoId: string;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  onDeleted: () => void;
};

export function ViewerToolbar({ photoId, index, photoCount, onIndexChange, onDeleted }: Props): ReactElement {
  const { dialogs, photoFiles } = useServices();
  const hasFile = usePhotoUri(photoId) !== undefined;
  const isBackedUp = useNotebook(hasBackup);
  const saveChanges = useSaveChanges();

  function sharePhoto(): void {
    photoFiles.share(photoId).catch(() => showToast('共有できませんでした。もう一度お試しください。'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'この写真を削除しますか？',
      message: `${isBackedUp ? 'バックアップからも削除されます。\n' : ''}この操作は取り消せません。`,
      confirmLabel: '削除',
    });
    if (!isConfirmed) return;
    const errorMessage = saveChanges((notebook, nowMs) => deletePhoto(notebook, photoId, nowMs));
    showToast(errorMessage ?? '写真を削除しました');
    if (errorMessage === undefined) onDeleted();
  }

  return (
    <ViewerBar edge="bottom">
      <ViewerButton label="写真を共有" icon={Share} disabled={!hasFile} onPress={sharePhoto} />
      <XStack flex={1} items="center" justify="center">
        <ViewerButton
          label="前の写真"
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <BodyText
          aria-label={`${photoCount}枚中${index + 1}枚目`}
          shrink={1}
          minW={80}
          text="center"
          fontVariant={['tabular-nums']}
          color="$onPhotoBackdrop"
        >
          {index + 1} / {photoCount}
        </BodyText>
        <ViewerButton
          label="次の写真"
          icon={ChevronRight}
          disabled={index === photoCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </XStack>
      <ViewerButton label="写真を削除" icon={Trash} onPress={() => void confirmDeletion()} />
    </ViewerBar>
  );
}
