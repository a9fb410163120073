import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import Svg, { ClipPath, Defs, Rect } from 'react-native-svg';
import { CappedText } from '@/components/ui/capped-text';
import { Touchable } from '@/components/ui/touchable';
import { useProgress } from '@/hooks/use-notebook';
import { usePalette } from '@/hooks/use-palette';
import { getRegionShrines } from '@/lib/catalog/catalog';
import type { Region } from '@/lib/catalog/catalog-types';
import { describeProgress, isComplete } from '@/lib/notebook/progress';
import { TILE_SHADOW } from '@/tamagui.config';
import { openRegion } from './open-region';

export const TILE_GAP = 4;
const TILE_RADIUS = 13;
// A tile's size is fixed by the grid, so its text cannot follow the largest system sizes.
const MAX_FONT_SCALE = 1.15;

type Props = { region: Region; cellSize: number };

export function RegionTile({ region, cellSize }: Props): ReactElement {
  const palette = usePalette();
  const progress = useProgress(getRegionShrines(region.id));
  const isRegionComplete = isComplete(progress);
  const width = region.tileColSpan * cellSize - TILE_GAP;
  const height = region.tileRowSpan * cellSize - TILE_GAP;
  const fillHeight = (height * progress.visited) / progress.total;
  const clipId = `tile-${region.id}`;

  return (
    <Touchable
      label={`${region.nameJa}、${describeProgress(progress)}`}
      style={{ position: 'absolute', left: region.tileCol * cellSize, top: region.tileRow * cellSize }}
      onPress={() => openRegion(region.id)}
    >
      <YStack width={width} height={height} rounded={TILE_RADIUS} boxShadow={TILE_SHADOW}>
        <Svg aria-hidden width={width} height={height}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect width={width} height={height} rx={TILE_RADIUS} />
            </ClipPath>
          </Defs>
          <Rect width={width} height={height} rx={TILE_RADIUS} fill={palette.surface} />
          <Rect
            y={height - fillHeight}
            width={width}
            height={fillHeight}
            fill={isRegionComplete ? palette.visited : palette.visitedTint}
            clipPath={`url(#${clipId})`}
          />
        </Svg>
      </YStack>
      <YStack position="absolute" inset={0} items="center" justify="center">
        <CappedText
          fontFamily="$mincho"
          lineHeight={20}
          color={isRegionComplete ? '$onFilled' : '$textPrimary'}
          maxFontScale={MAX_FONT_SCALE}
        >
          {region.nameJa}
        </CappedText>
        <CappedText
          size="metadata"
          lineHeight={16}
          color={isRegionComplete ? '$onFilled' : '$textSecondary'}
          maxFontScale={MAX_FONT_SCALE}
        >
          <CappedText
            size="metadata"
            lineHeight={16}
            maxFontScale={MAX_FONT_SCALE}
            bold
            color={isRegionComplete ? '$onFilled' : '$visited'}
          >
            {progress.visited}
          </CappedText>
          /{progress.total}
        </CappedText>
      </YStack>
    </Touchable>
  );
}
