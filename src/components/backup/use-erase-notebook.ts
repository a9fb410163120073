import { showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { hasBackup, type Notebook } from '@/lib/notebook/notebook';
import { describeSyncFailure } from './failure-messages';

function describeLoss(notebook: Notebook, pendingChanges: number): string {
  if (!hasBackup(notebook))
    return 'バックアップがないため、記録と写真はすべて失われます。記録を残すには、先に書き出してください。';
  const warning =
    pendingChanges > 0 ? `未送信の変更${pendingChanges}件は元に戻せません。` : 'バックアップにない記録は戻せません。';
  return `この端末の写真も消えます。\n${warning}\nバックアップは消えません。`;
}

/** Returns a function that warns about unsent changes, asks for confirmation, and erases this device's records. */
export function useEraseNotebook(): () => Promise<void> {
  const { notebookStore, syncStore } = useStores();
  const { dialogs, files } = useServices();

  return async () => {
    const { pendingChanges, eraseNotebook } = syncStore.getState();
    const isConfirmed = await dialogs.confirm({
      title: 'この端末の記録を消しますか？',
      message: describeLoss(notebookStore.getState().notebook, pendingChanges),
      confirmLabel: '消す',
    });
    if (!isConfirmed) return;
    files.removeExports();
    const failure = eraseNotebook();
    showToast(failure ? describeSyncFailure(failure) : 'この端末の記録を消しました');
  };
}
