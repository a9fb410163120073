import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { FlagIcon } from '@/components/shrine/flag-icons';
import { Badge } from '@/components/ui/badge';
import { CappedText } from '@/components/ui/capped-text';
import { Icon } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/screen-layout';
import { MinchoText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useProgress } from '@/hooks/use-notebook';
import { REGIONS, SHRINES } from '@/lib/catalog/catalog';
import { describeProgress, isComplete } from '@/lib/notebook/progress';
import { TILE_SHADOW } from '@/tamagui.config';
import { RegionTile, TILE_GAP } from './region-tile';
import { WavePattern } from './wave-pattern';

const GRID_COLUMN_COUNT = 40;
const GRID_ROW_COUNT = 48;
const GRID_WIDTH_LIMIT = 460;
// At a larger font scale, the total would overlap the tiles.
const TOTAL_MAX_FONT_SCALE = 1.15;

/** The nine region tiles, with the national total and the link to the inner shrines in the empty corners. */
export function RegionTileGrid(): ReactElement {
  const gridWidth = Math.min(useContentWidth(), GRID_WIDTH_LIMIT);
  const cellSize = (gridWidth + TILE_GAP) / GRID_COLUMN_COUNT;
  return (
    <YStack position="relative" self="center" width={gridWidth} height={GRID_ROW_COUNT * cellSize}>
      <NationalTotal />
      <YStack position="absolute" r={0} b={TILE_GAP + 34}>
        <WavePattern width={22 * cellSize} />
      </YStack>
      {REGIONS.map((region) => (
        <RegionTile key={region.id} region={region} cellSize={cellSize} />
      ))}
      <InnerShrineLink />
    </YStack>
  );
}

function NationalTotal(): ReactElement {
  const progress = useProgress(SHRINES);
  const isCompleted = isComplete(progress);
  return (
    <YStack self="flex-start" pl={4}>
      <CappedText
        fontFamily="$mincho"
        role="heading"
        size="title"
        fontSize={24}
        letterSpacing={2}
        maxFontScale={TOTAL_MAX_FONT_SCALE}
      >
        諸国一の宮
      </CappedText>
      <YStack
        accessible
        role="img"
        aria-label={`${isCompleted ? '満願、' : ''}${describeProgress(progress)}、御朱印${progress.seal}社、行きたい${progress.wanted}社`}
      >
        <XStack items="baseline" gap={6}>
          <MinchoText fontSize={60} lineHeight={72} allowFontScaling={false}>
            {progress.visited}
          </MinchoText>
          <CappedText fontFamily="$mincho" size="title" fontSize={20} secondary maxFontScale={TOTAL_MAX_FONT_SCALE}>
            / {progress.total}
          </CappedText>
        </XStack>
        <XStack items="center" gap={16}>
          {isCompleted && <Badge tone="accent" label="満願" />}
          {(['seal', 'wanted'] as const).map((flag) => (
            <XStack key={flag} items="center" gap={5}>
              <FlagIcon flag={flag} size={15} />
              <CappedText size="footnote" secondary maxFontScale={TOTAL_MAX_FONT_SCALE}>
                {progress[flag]}
              </CappedText>
            </XStack>
          ))}
        </XStack>
      </YStack>
    </YStack>
  );
}

function InnerShrineLink(): ReactElement {
  return (
    <Touchable
      label="奥宮・聖地の一覧"
      style={{ position: 'absolute', right: 0, bottom: TILE_GAP }}
      onPress={() => router.navigate('/inner-shrines')}
    >
      <XStack
        items="center"
        gap={8}
        minH="$touchTarget"
        pl={16}
        pr={10}
        rounded="$pill"
        bg="$surface"
        boxShadow={TILE_SHADOW}
      >
        <Icon icon={Mountain} color="accent" size={18} />
        <CappedText fontFamily="$mincho" maxFontScale={1.5}>
          奥宮・聖地
        </CappedText>
        <Icon icon={ChevronRight} color="unmarked" size={16} />
      </XStack>
    </Touchable>
  );
}
