import { XStack, YStack } from '@tamagui/stacks';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { FittedTitle } from '@/components/ui/fitted-title';
import { Icon } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/screen-layout';
import { BodyText } from '@/components/ui/text';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatAddress, formatDesignation, formatReading, splitNameIntoLines } from '@/lib/catalog/shrine-labels';
import { FONT_SIZES } from '@/tamagui.config';
import { AnimatedSeal } from './animated-seal';

const SIDE_PADDING = 4;
const COLUMN_GAP = 12;
const SHORT_READING_LENGTH = 12;

export function ShrineHeading({ shrine }: { shrine: Shrine }): ReactElement {
  const contentWidth = useContentWidth();
  const sealSize = Math.min(92, Math.round(contentWidth * 0.26));
  const isReadingShort = shrine.reading.length <= SHORT_READING_LENGTH;
  return (
    <XStack items="center" gap={COLUMN_GAP} px={SIDE_PADDING}>
      <YStack flex={1} items="flex-start">
        <Badge tone="accent" label={formatDesignation(shrine)} />
        <BodyText
          mt={8}
          size={isReadingShort ? 'footnote' : 'caption'}
          letterSpacing={isReadingShort ? 2 : 0}
          secondary
        >
          {formatReading(shrine)}
        </BodyText>
        <FittedTitle
          lines={splitNameIntoLines(shrine.nameJa)}
          width={contentWidth - sealSize - COLUMN_GAP - 2 * SIDE_PADDING}
          maxFontSize={FONT_SIZES.display}
        />
        <XStack items="center" gap={4} mt={2}>
          <Icon icon={MapPin} color="textSecondary" size={14} />
          <BodyText shrink={1} size="footnote" secondary>
            {formatAddress(shrine)}
          </BodyText>
        </XStack>
      </YStack>
      <AnimatedSeal shrine={shrine} size={sealSize} />
    </XStack>
  );
}
