import { YStack } from '@tamagui/stacks';
import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CappedText } from '@/components/ui/capped-text';
import { MinchoText } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { describeProgress, type Progress } from '@/lib/notebook/progress';

const SIZE = 108;
const OUTER_RADIUS = SIZE / 2 - 1;
const INNER_RADIUS = OUTER_RADIUS - 9;

/** Returns the path of the ticks at `indexes`, counted clockwise from the top of a ring of `tickCount`. */
function buildTickPath(indexes: number[], tickCount: number): string {
  return indexes
    .map((index) => {
      const angle = (2 * Math.PI * index) / tickCount;
      const formatPoint = (radius: number): string =>
        `${(SIZE / 2 + radius * Math.sin(angle)).toFixed(2)} ${(SIZE / 2 - radius * Math.cos(angle)).toFixed(2)}`;
      return `M${formatPoint(INNER_RADIUS)}L${formatPoint(OUTER_RADIUS)}`;
    })
    .join('');
}

/** One tick per shrine. */
export function ProgressRing({ progress }: { progress: Progress }): ReactElement {
  const palette = usePalette();
  const { visited, total } = progress;
  return (
    <YStack accessible role="img" aria-label={describeProgress(progress)} position="relative">
      <Svg width={SIZE} height={SIZE}>
        <Path d={buildTickPath(range(visited, total), total)} stroke={palette.divider} strokeWidth={1.7} />
        <Path d={buildTickPath(range(visited), total)} stroke={palette.visited} strokeWidth={1.7} />
      </Svg>
      <YStack position="absolute" inset={0} items="center" justify="center">
        <MinchoText size="display" lineHeight={40} allowFontScaling={false}>
          {visited}
        </MinchoText>
        <CappedText size="metadata" lineHeight={15} secondary maxFontScale={1.3}>
          / {total}
        </CappedText>
      </YStack>
    </YStack>
  );
}
