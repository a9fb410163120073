import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { ProvinceSeal } from '@/components/shrine/province-seal';
import { CappedText } from '@/components/ui/capped-text';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { FloatingSurface } from '@/components/ui/floating-surface';
import { Icon } from '@/components/ui/icon';
import { TopSafeArea } from '@/components/ui/screen-layout';
import { ScreenTitle } from '@/components/ui/screen-title';
import { SegmentedControl, type Choice } from '@/components/ui/segmented-control';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { useNotebook } from '@/hooks/use-notebook';
import { SHRINES } from '@/lib/catalog/catalog';
import { getLiveRows } from '@/lib/notebook/notebook';
import { countProgress, isComplete } from '@/lib/notebook/progress';
import { CompletionCard } from './completion-card';
import { renderRecordsRow, useRecordGroups, type RecordsView } from './record-groups';
import { RegionProgressCard } from './region-progress-card';
import { SummaryCard } from './summary-card';

const VIEW_CHOICES: Choice<RecordsView>[] = [
  { value: 'regions', label: '地方別' },
  { value: 'timeline', label: '年表' },
  { value: 'sealBook', label: '御朱印帳' },
];

const openBulkEntry = (): void => router.navigate('/bulk-entry');

export function RecordsScreen(): ReactElement {
  const [view, setView] = useState<RecordsView>('regions');
  const groups = useRecordGroups(view);
  const { hasRecords, isCompleted } = useNotebook(({ records, photos }) => {
    const progress = countProgress(records, SHRINES);
    return {
      hasRecords: progress.visited + progress.wanted + getLiveRows(photos).length > 0,
      isCompleted: isComplete(progress),
    };
  });

  const header = (
    <YStack gap="$cardGap">
      <SummaryCard />
      {hasRecords && <SegmentedControl label="記録の表示" choices={VIEW_CHOICES} value={view} onChange={setView} />}
      {isCompleted && view !== 'timeline' && <CompletionCard />}
      {hasRecords && view === 'regions' && <RegionProgressCard />}
    </YStack>
  );

  function renderEmptyState(): ReactElement | undefined {
    if (!hasRecords) return <NoRecords title="まだ記録がありません" />;
    return view === 'timeline' ? <NoRecords title="まだ参拝の記録がありません" /> : undefined;
  }

  return (
    <TopSafeArea>
      <ScreenTitle title="記録">{hasRecords && <BulkEntryButton />}</ScreenTitle>
      <CardList
        hasTabBar
        hasDividers={view !== 'sealBook'}
        groups={hasRecords ? groups : []}
        renderRow={renderRecordsRow}
        header={header}
        emptyState={renderEmptyState()}
      />
    </TopSafeArea>
  );
}

function BulkEntryButton(): ReactElement {
  return (
    <Touchable label="まとめて入力" onPress={openBulkEntry}>
      <FloatingSurface gap={7} minH={40} px={16}>
        <Icon icon={ListChecks} color="accent" size={17} />
        <CappedText size="footnote" bold color="$accent" maxFontScale={1.5}>
          まとめて入力
        </CappedText>
      </FloatingSurface>
    </Touchable>
  );
}

function NoRecords({ title }: { title: string }): ReactElement {
  const illustration = (
    <YStack rotate="-4deg" opacity={0.7}>
      <ProvinceSeal provinceStem="諸国" state="unmarked" size={96} />
    </YStack>
  );
  return (
    <EmptyState title={title} illustration={illustration}>
      <TextButton label="一の宮を探す" onPress={() => router.navigate('/')} />
      <TextButton variant="secondary" label="まとめて入力" onPress={openBulkEntry} />
      <TextButton variant="plain" label="前の端末から引き継ぐ" onPress={() => router.navigate('/settings')} />
    </EmptyState>
  );
}
