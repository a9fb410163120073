import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { FilterChips } from '@/components/ui/filter-chips';
import type { Choice } from '@/components/ui/segmented-control';
import { BodyText, MinchoText } from '@/components/ui/text';
import { useProgress } from '@/hooks/use-notebook';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { describeProgress } from '@/lib/notebook/progress';
import type { ShrineFilter } from '@/lib/notebook/shrine-filter';

const FILTER_CHOICES: Choice<ShrineFilter>[] = [
  { value: 'all', label: 'すべて' },
  { value: 'unvisited', label: '未参拝' },
  { value: 'wanted', label: '行きたい' },
  { value: 'visited', label: '参拝済み' },
  { value: 'sealMissing', label: '御朱印まだ' },
];

type Props = {
  title: string;
  shrines: readonly Shrine[];
  filter: ShrineFilter;
  onFilterChange: (filter: ShrineFilter) => void;
};

export function ShrineSheetHeader({ title, shrines, filter, onFilterChange }: Props): ReactElement {
  const progress = useProgress(shrines);
  return (
    <YStack pt={22} pb={2} gap={2}>
      <XStack items="baseline" justify="space-between" gap={12} px="$screenPadding">
        <MinchoText role="heading" size="title" shrink={1}>
          {title}
        </MinchoText>
        <BodyText aria-label={describeProgress(progress)} size="footnote" secondary>
          <MinchoText size="title" color={progress.visited > 0 ? '$visited' : '$textSecondary'}>
            {progress.visited}
          </MinchoText>
          {` / ${progress.total}`}
        </BodyText>
      </XStack>
      <FilterChips choices={FILTER_CHOICES} value={filter} onChange={onFilterChange} chipColor="screenBackground" />
    </YStack>
  );
}
