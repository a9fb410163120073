import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, Ref } from 'react';
import { ShrineRow } from '@/components/shrine/shrine-row';
import { Divider } from '@/components/ui/card';
import { useFloatingBottomOffset } from '@/components/ui/screen-layout';
import { BodyText, MinchoText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useProgress } from '@/hooks/use-notebook';
import { getRegionShrines, groupByRegion } from '@/lib/catalog/catalog';
import type { Region, Shrine } from '@/lib/catalog/catalog-types';
import { describeProgress } from '@/lib/notebook/progress';
import type { ShrineFilter } from '@/lib/notebook/shrine-filter';

type Item = Region | Shrine;

export type ShrineSheetListHandle = FlashListRef<Item>;

const EMPTY_MESSAGES: Record<Exclude<ShrineFilter, 'all'>, string> = {
  unvisited: 'すべて参拝済みです',
  wanted: '行きたい一の宮はまだありません',
  visited: '参拝済みの一の宮はまだありません',
  sealMissing: '御朱印はすべてそろっています',
};

function isShrine(item: Item): item is Shrine {
  return 'regionId' in item;
}

function insertRegionHeadings(shrines: readonly Shrine[]): Item[] {
  return groupByRegion(shrines).flatMap(({ region, rows }) => [region, ...rows]);
}

function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
  return isShrine(item) ? <ShrineRow shrine={item} /> : <RegionHeading region={item} />;
}

type Props = {
  ref: Ref<ShrineSheetListHandle>;
  shrines: readonly Shrine[];
  isGroupedByRegion: boolean;
  filter: ShrineFilter;
  onClearFilter: () => void;
};

export function ShrineSheetList({ ref, shrines, isGroupedByRegion, filter, onClearFilter }: Props): ReactElement {
  const paddingBottom = useFloatingBottomOffset();
  return (
    <FlashList
      ref={ref}
      nestedScrollEnabled
      data={isGroupedByRegion ? insertRegionHeadings(shrines) : shrines}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (isShrine(item) ? 'shrine' : 'region')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 2, paddingBottom }}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={
        filter === 'all' ? null : (
          <YStack items="center" pt={24} px="$screenPadding">
            <BodyText secondary text="center">
              {EMPTY_MESSAGES[filter]}
            </BodyText>
            <TextButton variant="plain" label="すべて表示" onPress={onClearFilter} />
          </YStack>
        )
      }
    />
  );
}

function ItemSeparator(): ReactElement {
  return <Divider />;
}

function RegionHeading({ region }: { region: Region }): ReactElement {
  const progress = useProgress(getRegionShrines(region.id));
  return (
    <XStack items="baseline" justify="space-between" px="$cardPadding" pt={14} pb={6}>
      <MinchoText role="heading" color="$accent">
        {region.nameJa}
      </MinchoText>
      <BodyText aria-label={describeProgress(progress)} size="footnote" secondary>
        {`${progress.visited} / ${progress.total}`}
      </BodyText>
    </XStack>
  );
}
