import type { ReactElement } from 'react';
import { GroupedList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { getInnerShrines } from '@/lib/catalog/catalog';
import { InnerShrineRow } from './inner-shrine-row';

export function InnerShrineSection({ shrineId }: { shrineId: string }): ReactElement | null {
  const innerShrines = getInnerShrines(shrineId);
  if (innerShrines.length === 0) return null;
  return (
    <Section title="奥宮・聖地">
      <GroupedList>
        {innerShrines.map((innerShrine) => (
          <InnerShrineRow key={innerShrine.id} innerShrine={innerShrine} />
        ))}
      </GroupedList>
    </Section>
  );
}
