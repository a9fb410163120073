import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { useEffect, useRef, type Dispatch, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { CardSegment } from '@/components/ui/card';
import { ListHeading } from '@/components/ui/section';
import { useToday } from '@/hooks/use-today';
import { findPreviousDate, type BulkDraft, type DraftAction } from '@/lib/bulk-draft';
import type { BulkListItem } from '@/lib/bulk-list';
import { SCREEN_PADDING } from '@/tamagui.config';
import { BulkRow } from './bulk-row';

type Props = {
  items: BulkListItem[];
  /** The list scrolls to the top when this changes. */
  filterKey: string;
  draft: BulkDraft;
  dispatch: Dispatch<DraftAction>;
  header: ReactElement | null;
  emptyState: ReactElement;
  onSubmitDate: (() => void) | undefined;
};

const getItemKey = (item: BulkListItem): string => (item.kind === 'region' ? item.region.id : item.shrine.id);

export function BulkList({ items, filterKey, draft, dispatch, header, emptyState, onSubmitDate }: Props): ReactElement {
  const today = useToday();
  const listRef = useRef<FlashListRef<BulkListItem>>(null);
  const scrollTargetRef = useRef<string>(undefined);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  // The opening keyboard shrinks the list, which can leave the focused row below its bottom edge.
  function setScrollTarget(shrineId: string): void {
    if (!Keyboard.isVisible()) scrollTargetRef.current = shrineId;
  }

  function scrollToTarget(): void {
    const index = items.findIndex((item) => getItemKey(item) === scrollTargetRef.current);
    scrollTargetRef.current = undefined;
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }

  function renderItem({ item }: { item: BulkListItem }): ReactElement {
    if (item.kind === 'region') {
      const checkedCount = item.shrines.filter((shrine) => draft.rows.get(shrine.id)?.isChecked).length;
      return (
        <ListHeading title={item.region.nameJa} detail={checkedCount > 0 ? `${checkedCount}社を選択` : undefined} />
      );
    }
    const row = draft.rows.get(item.shrine.id);
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <BulkRow
          shrine={item.shrine}
          row={row}
          defaultSeal={draft.defaultSeal}
          previousDate={row?.isChecked ? findPreviousDate(draft, item.shrine.id, today) : undefined}
          dispatch={dispatch}
          onFocus={setScrollTarget}
          onSubmit={onSubmitDate}
        />
      </CardSegment>
    );
  }

  return (
    <YStack flex={1} onLayout={scrollToTarget}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 12 }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </YStack>
  );
}
