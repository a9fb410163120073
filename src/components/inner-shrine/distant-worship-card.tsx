import { XStack } from '@tamagui/stacks';
import Eye from 'lucide-react-native/icons/eye';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useMapApps } from '@/components/map/use-map-apps';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { DistantWorship, Shrine } from '@/lib/catalog/catalog-types';

type Props = { distantWorship: DistantWorship; parent: Shrine };

export function DistantWorshipCard({ distantWorship, parent }: Props): ReactElement {
  // An approximate position is the parent shrine's.
  const mapName = distantWorship.isApproximate ? parent.nameJa : distantWorship.name;
  const { openPlatformMaps } = useMapApps(mapName, distantWorship);
  return (
    <Card padded gap={4}>
      <XStack items="center" gap={6}>
        <Icon icon={Eye} color="textSecondary" size={16} />
        <BodyText role="heading" size="footnote" secondary bold>
          遥拝する場所
        </BodyText>
      </XStack>
      <MinchoText size="rowTitle" fontSize={19} lineHeight={28}>
        {distantWorship.name}
      </MinchoText>
      <BodyText size="footnote" lineHeight={20} secondary>
        {distantWorship.note}
      </BodyText>
      <TextButton
        variant="plain"
        icon={Navigation}
        label={distantWorship.isApproximate ? `${mapName}を地図で開く` : '地図で開く'}
        style={{ alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -10 }}
        onPress={openPlatformMaps}
      />
    </Card>
  );
}
