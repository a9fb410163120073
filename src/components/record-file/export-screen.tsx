import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedRow } from '@/components/ui/grouped-row';
import { ScreenScrollView } from '@/components/ui/screen-layout';
import { Section } from '@/components/ui/section';
import { StatusBanner } from '@/components/ui/status-banner';
import { TextButton } from '@/components/ui/text-button';
import { useServices } from '@/hooks/use-app-context';
import { useNotebook } from '@/hooks/use-notebook';
import { getToday } from '@/lib/dates/visit-date';
import { EMPTY_NOTEBOOK } from '@/lib/notebook/notebook';
import { formatExportFileName, selectExportedRows, serializeExport } from '@/lib/record-file/export-file';
import { isEmptySummary, summarizeImport } from '@/lib/record-file/import-summary';
import { CountCard } from './count-card';

type ExportStatus = 'idle' | 'sharing' | 'shared' | 'failed';

export function ExportScreen(): ReactElement {
  const { files } = useServices();
  const notebook = useNotebook((current) => current);
  const [status, setStatus] = useState<ExportStatus>('idle');
  const [today, setToday] = useState(getToday);
  // The content of the file is what it would add to an empty notebook.
  const summary = summarizeImport(EMPTY_NOTEBOOK, selectExportedRows(notebook));

  function shareExport(): void {
    const exportDate = getToday();
    setToday(exportDate);
    setStatus('sharing');
    files.shareJson(formatExportFileName(exportDate), serializeExport(notebook, Date.now())).then(
      () => setStatus('shared'),
      () => setStatus('failed'),
    );
  }

  if (isEmptySummary(summary)) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={BookOpen}
          title="書き出す記録がありません"
          message={'参拝を記録すると、\nファイルにして保管できます。'}
        >
          <TextButton label="まとめて入力" onPress={() => router.navigate('/bulk-entry')} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView>
      <Section title="書き出す内容">
        <YStack gap="$cardGap">
          <CountCard fileName={formatExportFileName(today)} counts={summary.totals} />
          <Card>
            <GroupedRow icon={ImageOff} title="御朱印の写真は含まれません" />
          </Card>
        </YStack>
      </Section>
      <TextButton label="ファイルに書き出す" icon={Share} disabled={status === 'sharing'} onPress={shareExport} />
      {/* The share sheet does not report whether the user sent the file, so this does not say that it was saved. */}
      {status === 'shared' && (
        <StatusBanner
          tone="positive"
          icon={CircleCheck}
          title="ファイルを作成しました"
          message="保存先や送り先を選ばずに閉じた場合は、もう一度書き出してください。"
        />
      )}
      {status === 'failed' && (
        <StatusBanner title="書き出せませんでした" message="端末の空き容量を確認してください。" />
      )}
    </ScreenScrollView>
  );
}
