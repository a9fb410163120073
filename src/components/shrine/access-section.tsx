import { YStack } from '@tamagui/stacks';
import Footprints from 'lucide-react-native/icons/footprints';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stamp from 'lucide-react-native/icons/stamp';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { ExternalMapLinks } from '@/components/map/external-map-links';
import { GroupedList } from '@/components/ui/card';
import { FactRow } from '@/components/ui/fact-row';
import { Section } from '@/components/ui/section';
import type { Shrine } from '@/lib/catalog/catalog-types';

const WALK_IN_CAVEAT = '地図は社殿の位置です。車では行けないため、カーナビの目的地にはしないでください。';

/** The verified access facts, then the links to map apps. An unverified shrine has only the links. */
export function AccessSection({ shrine }: { shrine: Shrine }): ReactElement {
  const { verified, transport, parking, approach, sealGuidance } = shrine.access;
  return (
    <Section title={verified ? '行き方' : '地図'}>
      <YStack gap="$cardGap">
        {verified && (
          <GroupedList>
            {transport && <FactRow icon={TrainFront} label="交通" text={transport} />}
            {parking && <FactRow icon={SquareParking} label="駐車場" text={parking} />}
            {approach && <FactRow icon={Footprints} label="参道" text={approach} />}
            {sealGuidance && <FactRow icon={Stamp} iconColor="accent" label="御朱印の受付" text={sealGuidance} />}
          </GroupedList>
        )}
        <ExternalMapLinks
          name={shrine.nameJa}
          position={shrine}
          caveat={shrine.isWalkInOnly ? WALK_IN_CAVEAT : undefined}
        />
      </YStack>
    </Section>
  );
}
