import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CardSegment } from './card';
import { CONTENT_COLUMN_STYLE, useContentPadding } from './screen-layout';

/** Rows of one `type` are recycled together. */
type ListRow = { id: string; type?: string };

export type CardGroup<Row> = { key: string; heading?: ReactElement; rows: readonly Row[] };

export type CardListHandle = { scrollToRow: (rowId: string) => void };

type Item<Row> = { key: string } & ({ heading: ReactElement } | { row: Row; isFirst: boolean; isLast: boolean });

type Props<Row> = {
  ref?: Ref<CardListHandle>;
  groups: readonly CardGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The list returns to its top when this changes. */
  filterKey?: string;
  hasTabBar?: boolean;
  hasDividers?: boolean;
};

function flattenGroup<Row extends ListRow>({ key, heading, rows }: CardGroup<Row>): Item<Row>[] {
  const rowItems = rows.map((row, index) => ({
    key: row.id,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return heading ? [{ key, heading }, ...rowItems] : rowItems;
}

/** A virtualised list of cards, each under an optional heading. */
export function CardList<Row extends ListRow>({ ref, ...props }: Props<Row>): ReactElement {
  const { groups, renderRow, header, emptyState, filterKey, hasTabBar, hasDividers } = props;
  const padding = useContentPadding({ hasTabBar });
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item<Row>>>(null);
  const items = groups.flatMap(flattenGroup);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);
  useImperativeHandle(ref, () => ({
    scrollToRow(rowId) {
      const index = items.findIndex((item) => item.key === rowId);
      if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    },
  }));

  function renderItem({ item }: { item: Item<Row> }): ReactElement {
    if ('heading' in item) return item.heading;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast} hasDivider={hasDividers}>
        {renderRow(item.row)}
      </CardSegment>
    );
  }

  return (
    <View style={[CONTENT_COLUMN_STYLE, { flex: 1 }]}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => ('heading' in item ? 'heading' : (item.row.type ?? 'row'))}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={padding}
        // A new filter starts at its first row, not at a row that the previous filter also listed.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
