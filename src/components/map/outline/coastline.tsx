import coastline from '@assets/map/coastline.json';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { getViewportPoint, type Camera, type Size } from '@/lib/map/map-camera';

const SHALLOWS_WIDTH = 9;
const SHORE_WIDTH = 0.7;

/** The land around Japan, from Natural Earth. The path is one string, so it is not parsed until it is drawn. */
export function Coastline({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const palette = usePalette();
  const origin = getViewportPoint({ lat: 0, lng: 0 }, camera, size);
  const factor = camera.scale / coastline.scale;
  return (
    <Svg aria-hidden {...size}>
      <G transform={`translate(${origin.x} ${origin.y}) scale(${factor})`} strokeLinejoin="round">
        <Path
          d={coastline.path}
          fill="none"
          stroke={palette.mapLand}
          strokeOpacity={0.35}
          strokeWidth={SHALLOWS_WIDTH / factor}
        />
        <Path
          d={coastline.path}
          fill={palette.mapLand}
          stroke={palette.unmarked}
          strokeOpacity={0.45}
          strokeWidth={SHORE_WIDTH / factor}
        />
      </G>
    </Svg>
  );
}
