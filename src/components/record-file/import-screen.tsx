import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-layout';
import { Section } from '@/components/ui/section';
import { StatusBanner } from '@/components/ui/status-banner';
import { BodyText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { ImportSummary } from '@/lib/record-file/import-summary';
import { AddedShrineList } from './added-shrine-list';
import { CountCard } from './count-card';
import { useRecordImport } from './use-record-import';

export function ImportScreen(): ReactElement {
  const { state, isReading, chooseFile, confirmImport } = useRecordImport();
  const pickerProps = { icon: FolderOpen, disabled: isReading, onPress: chooseFile };

  if (state.step === 'preview') {
    return (
      <ScreenScrollView key={state.step}>
        <SummarySection title="追加される記録" fileName={state.fileName} summary={state.summary} />
        <YStack gap="$cardGap">
          <TextButton
            label="この内容を読み込む"
            icon={Download}
            disabled={isReading}
            onPress={() => confirmImport(state)}
          />
          {state.errorMessage !== undefined && (
            <StatusBanner
              title="読み込めませんでした"
              message={`${state.errorMessage}\nこの端末の記録は変わっていません。`}
            />
          )}
          <TextButton variant="secondary" label="別のファイルを選ぶ" {...pickerProps} />
        </YStack>
        {state.summary.shrines.length > 0 && <AddedShrineList shrines={state.summary.shrines} />}
      </ScreenScrollView>
    );
  }

  if (state.step === 'imported') {
    return (
      <ScreenScrollView key={state.step}>
        <StatusBanner tone="positive" icon={CircleCheck} title="記録を読み込みました" />
        <SummarySection title="追加した記録" fileName={state.fileName} summary={state.summary} />
        <YStack gap="$cardGap">
          <TextButton label="記録を見る" onPress={() => router.dismissTo('/records')} />
          <TextButton variant="secondary" label="別のファイルを選ぶ" {...pickerProps} />
        </YStack>
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView>
      {state.step === 'refused' && (
        <StatusBanner {...state.refusal}>
          <BodyText size="footnote">この端末の記録は変わっていません。</BodyText>
        </StatusBanner>
      )}
      {state.step === 'unchanged' && (
        <StatusBanner
          tone="positive"
          icon={CircleCheck}
          title="追加する記録はありません"
          message="ファイルの内容は、すべてこの端末にあります。"
        />
      )}
      <EmptyState
        icon={Download}
        title="ファイルから記録を戻す"
        message={'この端末にない記録を追加します。\n追加する前に、内容を確認できます。'}
      >
        <TextButton label="ファイルを選ぶ" {...pickerProps} />
      </EmptyState>
    </ScreenScrollView>
  );
}

type SummarySectionProps = { title: string; fileName: string; summary: ImportSummary };

function SummarySection({ title, fileName, summary }: SummarySectionProps): ReactElement {
  return (
    <Section title={title}>
      <CountCard fileName={fileName} counts={summary.totals} />
      {summary.unknownRowCount > 0 && (
        <BodyText size="footnote" secondary px={4}>
          {`ほかに、このバージョンに載っていない神社の記録が${summary.unknownRowCount}件あります。表示はされませんが、そのまま保管します。`}
        </BodyText>
      )}
    </Section>
  );
}
