import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { GroupedList } from '@/components/ui/card';
import { GroupedRow } from '@/components/ui/grouped-row';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useMissingPhotoCount } from '@/hooks/use-missing-photo-count';
import { useNotebook } from '@/hooks/use-notebook';
import { describeSyncFailure } from './failure-messages';
import { useEraseNotebook } from './use-erase-notebook';

export function SignedInRows({ onBackupDeleted }: { onBackupDeleted: () => void }): ReactElement {
  const { syncStore } = useStores();
  const { dialogs } = useServices();
  const missingPhotoCount = useMissingPhotoCount();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const { pendingChanges, signOut } = syncStore.getState();
    const pendingNote =
      pendingChanges > 0 ? `未送信の変更${pendingChanges}件は、次にサインインしたときに送ります。` : '';
    const isConfirmed = await dialogs.confirm({
      title: 'サインアウトしますか？',
      message: `同期を止めます。この端末の記録もバックアップも残ります。${pendingNote}`,
      confirmLabel: 'サインアウト',
    });
    if (!isConfirmed) return;
    const failure = await signOut();
    showToast(failure ? describeSyncFailure(failure) : 'サインアウトしました');
  }

  async function confirmDeletion(): Promise<void> {
    const missingPhotoNote =
      missingPhotoCount > 0 ? `ただし、この端末にまだ届いていない写真${missingPhotoCount}枚は失われます。` : '';
    const isConfirmed = await dialogs.confirm({
      title: 'バックアップを削除しますか？',
      message: `サーバーの記録と写真をアカウントごと削除し、すべての端末でサインアウトします。元には戻せません。この端末の記録と写真は残ります。${missingPhotoNote}`,
      confirmLabel: '削除',
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const failure = await syncStore.getState().deleteBackup();
    setIsDeleting(false);
    if (failure) showToast(`削除できませんでした。${describeSyncFailure(failure)}`);
    else onBackupDeleted();
  }

  return (
    <Section title="アカウント">
      <GroupedList>
        <GroupedRow
          icon={LogOut}
          title="サインアウト"
          isAction
          disabled={isDeleting}
          onPress={() => void confirmSignOut()}
        />
        <GroupedRow
          icon={Trash}
          title={isDeleting ? '削除しています' : 'バックアップを削除'}
          isAction
          disabled={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      </GroupedList>
    </Section>
  );
}

export function SignedOutRows(): ReactElement {
  const eraseNotebook = useEraseNotebook();
  const hasArchives = useStore(useStores().notebookStore, (state) => state.hasArchives);
  const hasNotebookData = useNotebook(
    ({ records, visits, photos, backup }) =>
      records.size + visits.size + photos.size > 0 || backup.accountId !== undefined,
  );
  return (
    <Section title="この端末">
      <GroupedList>
        <GroupedRow icon={Share} title="記録を書き出す" onPress={() => router.navigate('/export')} />
        <GroupedRow
          icon={Eraser}
          title="この端末の記録を消す"
          isAction
          disabled={!hasNotebookData && !hasArchives}
          onPress={() => void eraseNotebook()}
        />
      </GroupedList>
    </Section>
  );
}
