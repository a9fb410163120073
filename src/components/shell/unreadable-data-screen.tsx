import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { useServices, useStores } from '@/hooks/use-app-context';
import { describeSaveFailure } from '@/lib/notebook/save-failure';
import { FailureLayout } from './failure-layout';

export function UnreadableDataScreen({ unreadableText }: { unreadableText: string }): ReactElement {
  const { dialogs, files } = useServices();
  const { notebookStore } = useStores();

  function shareUnreadableText(): void {
    files
      .shareJson('ichinomichi-recovery.json', unreadableText)
      .catch(() => showToast('書き出せませんでした。\n空き容量を確認してください。'));
  }

  async function startNewNotebook(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: '新しい記録帳で始めますか？',
      message: '開けないデータは消さずに端末へ保管します。バックアップがあれば、同期すると記録が戻ります。',
      confirmLabel: '始める',
    });
    const failure = isConfirmed && notebookStore.getState().archiveUnreadableText();
    if (failure) showToast(describeSaveFailure(failure));
  }

  return (
    <FailureLayout
      icon={FileExclamationPoint}
      title="記録帳を開けません"
      message={'データは消さずに残してあります。\nアプリを最新版にすると\n開ける場合があります。'}
    >
      <TextButton label="データを書き出して保管" onPress={shareUnreadableText} />
      <TextButton variant="secondary" label="新しい記録帳で始める" onPress={() => void startNewNotebook()} />
    </FailureLayout>
  );
}
