import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment } from './card';
import { CONTENT_COLUMN_STYLE, useContentPadding } from './screen-layout';
import { ListHeading } from './section';

export type CardGroup<Row> = { key: string; heading?: ComponentProps<typeof ListHeading>; rows: readonly Row[] };

type Item<Row> = { key: string } & (
  | { type: 'heading'; heading: ComponentProps<typeof ListHeading> }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean }
);

type Props<Row> = {
  groups: readonly CardGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  hasTabBar?: boolean;
  hasDividers?: boolean;
};

/** A virtualised list of headed cards. A group without rows is left out. Rows of one `type` are recycled together. */
export function CardList<Row extends { id: string; type?: string }>(props: Props<Row>): ReactElement {
  const { groups, renderRow, header, emptyState, hasTabBar, hasDividers } = props;
  const padding = useContentPadding({ hasTabBar });
  const items = groups
    .filter((group) => group.rows.length > 0)
    .flatMap((group): Item<Row>[] => [
      ...(group.heading ? [{ type: 'heading' as const, key: group.key, heading: group.heading }] : []),
      ...group.rows.map((row, index) => ({
        type: 'row' as const,
        key: row.id,
        row,
        isFirst: index === 0,
        isLast: index === group.rows.length - 1,
      })),
    ]);
  return (
    <View style={[CONTENT_COLUMN_STYLE, { flex: 1 }]}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'row' ? (item.row.type ?? item.type) : item.type)}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <ListHeading {...item.heading} />
          ) : (
            <CardSegment isFirst={item.isFirst} isLast={item.isLast} hasDivider={hasDividers}>
              {renderRow(item.row)}
            </CardSegment>
          )
        }
      />
    </View>
  );
}
