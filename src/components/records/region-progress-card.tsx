import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { openRegion } from '@/components/explore/open-region';
import { GroupedList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useProgress } from '@/hooks/use-notebook';
import { getRegionShrines, REGIONS } from '@/lib/catalog/catalog';
import type { Region } from '@/lib/catalog/catalog-types';
import { describeProgress } from '@/lib/notebook/progress';

export function RegionProgressCard(): ReactElement {
  return (
    <GroupedList>
      {REGIONS.map((region) => (
        <RegionProgressRow key={region.id} region={region} />
      ))}
    </GroupedList>
  );
}

function RegionProgressRow({ region }: { region: Region }): ReactElement {
  const progress = useProgress(getRegionShrines(region.id));
  // The text columns grow with the text size, so that the bars stay aligned.
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable label={`${region.nameJa}、${describeProgress(progress)}`} onPress={() => openRegion(region.id)}>
      <XStack items="center" gap={10} px="$cardPadding" py={12}>
        <MinchoText minW={52 * fontScale} fontSize={16}>
          {region.nameJa}
        </MinchoText>
        <YStack flex={1} height={6} rounded="$pill" bg="$divider">
          <YStack width={`${(100 * progress.visited) / progress.total}%`} height="100%" rounded="$pill" bg="$visited" />
        </YStack>
        <BodyText minW={42 * fontScale} size="footnote" secondary text="right">
          <BodyText size="footnote" bold>
            {progress.visited}
          </BodyText>
          /{progress.total}
        </BodyText>
        <Icon icon={ChevronRight} color="unmarked" size={16} />
      </XStack>
    </Touchable>
  );
}
