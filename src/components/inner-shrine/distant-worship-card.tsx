import { XStack } from '@tamagui/stacks';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';
import type { DistantWorship } from '@/lib/catalog/catalog-types';

export function DistantWorshipCard({ distantWorship }: { distantWorship: DistantWorship }): ReactElement {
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
    </Card>
  );
}
