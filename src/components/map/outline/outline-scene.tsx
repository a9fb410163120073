import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { MinchoText } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { isInside, LABEL_FONT_SIZE, layOutLabels, type Label } from '@/lib/label-layout';
import { getViewportPoint, type Camera, type Insets } from '@/lib/map-camera';
import { PIN_DIAMETERS } from '@/lib/pin-layout';
import type { MapViewProps } from '@/services/map/map-service';
import { Coastline } from './coastline';
import { OutlinePin, PositionDot } from './outline-pin';

/** How far the scene extends past each edge of the viewport, in points, so that a pan reveals land. */
const OVERSCAN = 120;
const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

type Props = Omit<MapViewProps, 'ref' | 'initialCamera' | 'onCameraChange'> & { camera: Camera };

/** The coastline, pins and names, drawn for one camera. */
export function OutlineScene(props: Props): ReactElement {
  const { camera, viewport, coveredInsets = NO_INSETS, pins, currentPosition, onPinPress } = props;
  const size = { width: viewport.width + 2 * OVERSCAN, height: viewport.height + 2 * OVERSCAN };
  const drawnPins = pins
    .map((pin) => ({ pin, ...getViewportPoint(pin.position, camera, size) }))
    .filter(({ x, y }) => isInside({ x, y, width: 0, height: 0 }, { x: 0, y: 0, ...size }))
    // From north to south, so that no pin covers the seal badge of another.
    .sort((first, second) => first.y - second.y);
  const labels = layOutLabels(
    drawnPins
      .filter(({ pin }) => pin.size === 'large')
      .map(({ pin, x, y }) => ({ id: pin.id, text: pin.name, x, y, radius: PIN_DIAMETERS.large / 2 })),
    {
      x: OVERSCAN + coveredInsets.left,
      y: OVERSCAN + coveredInsets.top,
      width: viewport.width - coveredInsets.left - coveredInsets.right,
      height: viewport.height - coveredInsets.top - coveredInsets.bottom,
    },
  );

  return (
    <View position="absolute" l={-OVERSCAN} t={-OVERSCAN} {...size}>
      <Coastline camera={camera} size={size} />
      {labels.map((label) => (
        <PinLabel key={label.id} label={label} />
      ))}
      {drawnPins.map(({ pin, x, y }) => (
        <OutlinePin key={pin.id} pin={pin} x={x} y={y} onPress={onPinPress} />
      ))}
      {currentPosition && <PositionDot {...getViewportPoint(currentPosition, camera, size)} />}
    </View>
  );
}

/** Part of the picture, so it keeps its size. The list has the same names at the user's text size. */
function PinLabel({ label: { x, y, width, height, text } }: { label: Label }): ReactElement {
  const haloColor = usePalette().mapLand;
  return (
    <MinchoText
      aria-hidden
      secondary
      allowFontScaling={false}
      position="absolute"
      // The spare em on each side keeps rounding from wrapping the last character.
      l={x - LABEL_FONT_SIZE}
      t={y}
      width={width + 2 * LABEL_FONT_SIZE}
      fontSize={LABEL_FONT_SIZE}
      lineHeight={height}
      text="center"
      pointerEvents="none"
      select="none"
      textShadowColor={haloColor}
      textShadowRadius={3}
    >
      {text}
    </MinchoText>
  );
}
