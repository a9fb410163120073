import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { getViewportPoint, type Camera, type Size } from '@/lib/map/map-camera';
import type { MapPin } from '@/services/map/map-service';
import { LEADER_LINE_WIDTH } from '@/services/map/pin-drawing';

const SITE_DOT_RADIUS = 2.2;

type Props = { pins: readonly MapPin[]; camera: Camera; size: Size };

/** Joins each displaced pin to a dot at its true position. */
export function LeaderLines({ pins, camera, size }: Props): ReactElement {
  const color = usePalette().unmarked;
  return (
    <Svg aria-hidden {...size} style={{ position: 'absolute' }}>
      {pins
        .filter((pin) => pin.isDisplaced)
        .map((pin) => {
          const start = getViewportPoint(pin.position, camera, size);
          const end = getViewportPoint(pin.site, camera, size);
          return (
            <Fragment key={pin.id}>
              <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={color} strokeWidth={LEADER_LINE_WIDTH} />
              <Circle cx={end.x} cy={end.y} r={SITE_DOT_RADIUS} fill={color} />
            </Fragment>
          );
        })}
    </Svg>
  );
}
