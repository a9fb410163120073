import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { ShrineRow } from '@/components/shrine/shrine-row';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListHeading } from '@/components/ui/list-heading';
import { useFlaggedShrines } from '@/hooks/use-notebook';
import { groupByRegion } from '@/lib/catalog/catalog';

export function WantedListScreen(): ReactElement {
  const shrines = useFlaggedShrines('wanted');
  const groups = groupByRegion(shrines).map(({ region, rows }) => ({
    key: region.id,
    heading: <ListHeading title={region.nameJa} detail={`${rows.length}社`} />,
    rows,
  }));
  return (
    <CardList
      groups={groups}
      renderRow={(shrine) => <ShrineRow shrine={shrine} />}
      emptyState={
        <EmptyState
          icon={Bookmark}
          title="行きたい一の宮はありません"
          message={'気になる一の宮に「行きたい」を付けると、\nここに並びます。'}
        />
      }
    />
  );
}
