import { YStack } from '@tamagui/stacks';
import { useRef, type Dispatch, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { CardList, type CardGroup, type CardListHandle } from '@/components/ui/card-list';
import { ListHeading } from '@/components/ui/list-heading';
import { useToday } from '@/hooks/use-today';
import { findPreviousDate, type BulkDraft, type DraftAction } from '@/lib/bulk-entry/bulk-draft';
import { groupByRegion } from '@/lib/catalog/catalog';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { BulkRow } from './bulk-row';

type Props = {
  shrines: readonly Shrine[];
  isGroupedByRegion: boolean;
  /** The list scrolls to the top when this changes. */
  filterKey: string;
  draft: BulkDraft;
  dispatch: Dispatch<DraftAction>;
  header: ReactElement;
  emptyState: ReactElement;
  onSubmitDate: (() => void) | undefined;
};

function buildRegionGroups(shrines: readonly Shrine[], draft: BulkDraft): CardGroup<Shrine>[] {
  return groupByRegion(shrines).map(({ region, rows }) => {
    const checkedCount = rows.filter((shrine) => draft.rows.get(shrine.id)?.isChecked).length;
    const detail = checkedCount > 0 ? `${checkedCount}社を選択` : undefined;
    return { key: region.id, heading: <ListHeading title={region.nameJa} detail={detail} />, rows };
  });
}

export function BulkList({
  shrines,
  isGroupedByRegion,
  draft,
  dispatch,
  onSubmitDate,
  ...listProps
}: Props): ReactElement {
  const today = useToday();
  const listRef = useRef<CardListHandle>(null);
  const scrollTargetRef = useRef<string>(undefined);

  // The opening keyboard shrinks the list, which can leave the focused row below its bottom edge.
  function setScrollTarget(shrineId: string): void {
    if (!Keyboard.isVisible()) scrollTargetRef.current = shrineId;
  }

  function scrollToTarget(): void {
    if (scrollTargetRef.current !== undefined) listRef.current?.scrollToRow(scrollTargetRef.current);
    scrollTargetRef.current = undefined;
  }

  function renderRow(shrine: Shrine): ReactElement {
    const row = draft.rows.get(shrine.id);
    return (
      <BulkRow
        shrine={shrine}
        row={row}
        defaultSeal={draft.defaultSeal}
        previousDate={row?.isChecked ? findPreviousDate(draft, shrine.id, today) : undefined}
        dispatch={dispatch}
        onFocus={setScrollTarget}
        onSubmit={onSubmitDate}
      />
    );
  }

  const groups = isGroupedByRegion ? buildRegionGroups(shrines, draft) : [{ key: 'matches', rows: shrines }];
  return (
    <YStack flex={1} onLayout={scrollToTarget}>
      <CardList ref={listRef} groups={groups} renderRow={renderRow} {...listProps} />
    </YStack>
  );
}
