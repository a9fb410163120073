import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { MinchoText } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { isInside, LABEL_FONT_SIZE, layOutLabels, type Label, type Rectangle } from '@/lib/map/label-layout';
import { getViewportPoint, type Camera, type ScreenPoint, type Size } from '@/lib/map/map-camera';
import { PIN_DIAMETERS } from '@/lib/map/pin-layout';
import type { MapViewProps } from '@/services/map/map-service';
import { Coastline } from './coastline';
import { LeaderLines } from './leader-lines';
import { OutlinePin, PositionDot } from './outline-pin';

/** How far the scene extends past each edge of the viewport, in points, so that a pan reveals land. */
const OVERSCAN = 120;
const LABEL_MARGIN = 4;

type Props = Omit<MapViewProps, 'ref' | 'initialCamera' | 'onCameraChange'> & { camera: Camera };

/** The coastline, pins and names, drawn for one camera. */
export function OutlineScene(props: Props): ReactElement {
  const { camera, viewport, coveredAreas = [], pins, currentPosition, onPinPress } = props;
  const sceneSize = { width: viewport.width + 2 * OVERSCAN, height: viewport.height + 2 * OVERSCAN };
  const drawnPins = pins
    .map((pin) => ({ pin, ...getViewportPoint(pin.position, camera, viewport) }))
    .filter((point) => isWithinViewport(point, viewport, OVERSCAN))
    // From north to south, so that no pin covers the seal badge of another.
    .sort((first, second) => first.y - second.y);
  const labelAnchors = drawnPins
    .filter(({ pin }) => pin.size !== 'small')
    .map(({ pin, x, y }) => ({ id: pin.id, text: pin.name, x, y, radius: PIN_DIAMETERS[pin.size] / 2 }));
  const siteDots = pins
    .filter((pin) => pin.isDisplaced)
    .map((pin) => ({ ...getViewportPoint(pin.site, camera, viewport), width: 0, height: 0 }));
  const labels = layOutLabels(labelAnchors, expandViewport(viewport, -LABEL_MARGIN), [...coveredAreas, ...siteDots]);

  return (
    <View position="relative" {...viewport}>
      <View position="absolute" l={-OVERSCAN} t={-OVERSCAN} pointerEvents="none">
        <Coastline camera={camera} size={sceneSize} />
        <LeaderLines pins={pins} camera={camera} size={sceneSize} />
      </View>
      {labels.map((label) => (
        <PinLabel key={label.id} label={label} />
      ))}
      {drawnPins.map(({ pin, ...point }) => {
        // A pin that is out of sight takes no screen reader focus.
        const isVisible = isWithinViewport(point, viewport, PIN_DIAMETERS[pin.size] / 2);
        return <OutlinePin key={pin.id} pin={pin} {...point} onPress={isVisible ? onPinPress : undefined} />;
      })}
      {currentPosition && <PositionDot {...getViewportPoint(currentPosition, camera, viewport)} />}
    </View>
  );
}

function expandViewport({ width, height }: Size, margin: number): Rectangle {
  return { x: -margin, y: -margin, width: width + 2 * margin, height: height + 2 * margin };
}

function isWithinViewport({ x, y }: ScreenPoint, viewport: Size, margin: number): boolean {
  return isInside({ x, y, width: 0, height: 0 }, expandViewport(viewport, margin));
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
      textShadowColor={haloColor}
      textShadowRadius={3}
    >
      {text}
    </MinchoText>
  );
}
