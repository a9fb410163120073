import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { CardList } from '@/components/ui/card-list';
import { FilterChips } from '@/components/ui/filter-chips';
import { ListHeading } from '@/components/ui/list-heading';
import { CONTENT_COLUMN_STYLE } from '@/components/ui/screen-layout';
import { findShrine, groupByRegion, INNER_SHRINES } from '@/lib/catalog/catalog';
import type { InnerShrine } from '@/lib/catalog/catalog-types';
import { InnerShrineRow } from './inner-shrine-row';
import { getReachabilityAppearance, REACHABILITY_APPEARANCES } from './reachability';

const ALL_LABEL = 'すべて';

const getStatusLabel = (innerShrine: InnerShrine): string => getReachabilityAppearance(innerShrine).label;

// One chip for each status that the catalogue has, from the easiest to reach to the hardest.
const STATUS_LABELS = Object.keys(REACHABILITY_APPEARANCES).flatMap((reachability) =>
  INNER_SHRINES.filter((innerShrine) => innerShrine.reachability === reachability)
    .sort((first, second) => Number(first.isMountainRoute) - Number(second.isMountainRoute))
    .map(getStatusLabel),
);
const FILTER_CHOICES = [ALL_LABEL, ...new Set(STATUS_LABELS)].map((label) => ({ value: label, label }));

export function InnerShrineListScreen(): ReactElement {
  const [filter, setFilter] = useState(ALL_LABEL);
  const innerShrines = INNER_SHRINES.filter(
    (innerShrine) => filter === ALL_LABEL || getStatusLabel(innerShrine) === filter,
  );
  const groups = groupByRegion(innerShrines).map(({ region, rows }) => ({
    key: region.id,
    heading: <ListHeading title={region.nameJa} detail={`${rows.length}か所`} />,
    rows,
  }));
  return (
    <YStack flex={1}>
      <YStack style={CONTENT_COLUMN_STYLE} pb={4}>
        <FilterChips choices={FILTER_CHOICES} value={filter} onChange={setFilter} />
      </YStack>
      <CardList
        filterKey={filter}
        groups={groups}
        renderRow={(innerShrine) => (
          <InnerShrineRow innerShrine={innerShrine} overline={findShrine(innerShrine.shrineId)?.nameJa} />
        )}
      />
    </YStack>
  );
}
