import { showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { describeSyncFailure } from './failure-messages';

const BACKUP_KEPT_MESSAGE = 'バックアップは消えません。';

/** Returns a function that warns about unsent changes, asks for confirmation, and erases this device's records. */
export function useEraseNotebook(): () => Promise<void> {
  const { syncStore } = useStores();
  const { dialogs } = useServices();

  return async () => {
    const { pendingChanges, eraseNotebook } = syncStore.getState();
    const warning =
      pendingChanges > 0 ? `未送信の変更${pendingChanges}件は元に戻せません。` : 'バックアップにない記録は戻せません。';
    const isConfirmed = await dialogs.confirm({
      title: 'この端末の記録を消しますか？',
      message: `この端末の写真も消えます。\n${warning}\n${BACKUP_KEPT_MESSAGE}`,
      confirmLabel: '消す',
    });
    if (!isConfirmed) return;
    const failure = eraseNotebook();
    showToast(failure ? describeSyncFailure(failure) : 'この端末の記録を消しました');
  };
}
