import type { ReactElement } from 'react';
import { GroupedList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { findNearbyShrines, formatDistance } from '@/lib/catalog/nearby-shrines';
import { ShrineRow } from './shrine-row';

export function NearbySection({ shrine }: { shrine: Shrine }): ReactElement {
  return (
    <Section title="近くの一の宮">
      <GroupedList>
        {findNearbyShrines(shrine).map(({ shrine: nearbyShrine, distanceKm }) => (
          <ShrineRow
            key={nearbyShrine.id}
            shrine={nearbyShrine}
            subtitle={`直線で${formatDistance(distanceKm)}・${nearbyShrine.prefecture}`}
          />
        ))}
      </GroupedList>
    </Section>
  );
}
