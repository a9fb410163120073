import type { ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

const VIEW_BOX = { width: 200, height: 80 };
const WAVE_RADIUS = 22;
const RING_RADII = [WAVE_RADIUS, 15.5, 9];
const ROW_COUNT = 6;
const COLUMN_COUNT = 5;

// Each row is shifted by half a wave and covers the lower part of the row behind it.
const WAVE_CENTERS = Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => {
  const row = Math.floor(index / COLUMN_COUNT);
  return { cx: (2 * (index % COLUMN_COUNT) + (row % 2)) * WAVE_RADIUS, cy: 26 + row * 13 };
});

/** 青海波, the traditional pattern for the sea, fading out towards its edges. */
export function WavePattern({ width }: { width: number }): ReactElement {
  const { screenBackground, divider } = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        <RadialGradient id="wave-fade">
          <Stop offset={0.45} stopColor={screenBackground} stopOpacity={0} />
          <Stop offset={1} stopColor={screenBackground} stopOpacity={1} />
        </RadialGradient>
      </Defs>
      {WAVE_CENTERS.flatMap((center, index) =>
        RING_RADII.map((radius) => (
          <Circle
            key={`${index}-${radius}`}
            {...center}
            r={radius}
            fill={screenBackground}
            stroke={divider}
            strokeWidth={1.2}
          />
        )),
      )}
      <Rect x={-1} y={-1} width={VIEW_BOX.width + 2} height={VIEW_BOX.height + 2} fill="url(#wave-fade)" />
    </Svg>
  );
}
