import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { openShrine } from '@/components/shrine/open-shrine';
import { useCurrentPosition } from '@/hooks/use-current-position';
import { useTileStatus } from '@/hooks/use-tile-status';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { fitCamera, isSimilarCamera, type Camera, type ScreenPoint, type Size } from '@/lib/map/map-camera';
import { quantizeScale } from '@/lib/map/pin-layout';
import { CROWDED_PIN_SCALE, findIntendedPin } from '@/lib/map/pin-press';
import type { MapHandle } from '@/services/map/map-service';
import { CONTROL_SIZE, SCREEN_PADDING } from '@/tamagui.config';
import { CameraButtons, getCameraButtonsArea } from './camera-buttons';
import { LocationHint } from './location-hint';
import { MapSurface } from './map-surface';
import { CONTROL_GAP, MapTopBar, useTopBarHeight } from './map-top-bar';
import { TILE_NOTICE_HEIGHT, TileNotice } from './tile-notice';
import { useLocateCamera } from './use-locate-camera';
import { useShrinePins } from './use-shrine-pins';

/** The space around the outermost shrines, in points. It holds half a target, and a name or a displacement. */
const FIT_MARGINS = { top: 26, bottom: 42, left: 34 };

type Props = {
  viewport: Size;
  /** The camera is fitted to these, so that a change of filter does not move it. */
  shrines: readonly Shrine[];
  filteredShrines: readonly Shrine[];
};

/** The map area: pins, floating controls and notices. */
export function ShrineMap({ viewport, shrines, filteredShrines }: Props): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const touchPointRef = useRef<ScreenPoint>(undefined);
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const tileStatus = useTileStatus();
  const currentPosition = useCurrentPosition();
  const { position, failure, isLocating, dismissFailure } = currentPosition;

  const coveredHeight = useTopBarHeight() + (tileStatus.isOutlineVisible ? CONTROL_GAP + TILE_NOTICE_HEIGHT : 0);
  const fittedCamera = fitCamera(shrines, viewport, {
    ...FIT_MARGINS,
    top: coveredHeight + FIT_MARGINS.top,
    right: SCREEN_PADDING + CONTROL_SIZE + CONTROL_GAP,
  });
  const camera = movedCamera ?? fittedCamera;
  const isFitted = isSimilarCamera(camera, fittedCamera);
  const pins = useShrinePins(filteredShrines, quantizeScale(camera.scale));
  const { showCurrentPosition, trackCamera } = useLocateCamera(currentPosition, camera.scale, (target) =>
    mapRef.current?.moveCamera(target),
  );

  function handleCameraChange(nextCamera: Camera): void {
    trackCamera(nextCamera);
    setMovedCamera(nextCamera);
  }

  /** Observes a touch without claiming it, because a native marker does not report where it was pressed. */
  function recordTouchPoint({ nativeEvent }: GestureResponderEvent): boolean {
    // The map starts at the top left corner of the screen.
    touchPointRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function handlePinPress(shrineId: string): void {
    const reportedPin = pins.find(({ id }) => id === shrineId);
    if (!reportedPin) return;
    const { isCrowded, site } = findIntendedPin(
      { reportedPin, touchPoint: touchPointRef.current },
      pins,
      camera,
      viewport,
    );
    if (isCrowded) mapRef.current?.moveCamera({ center: site, scale: CROWDED_PIN_SCALE });
    else openShrine(site.id);
  }

  return (
    <View style={viewport} onStartShouldSetResponderCapture={recordTouchPoint}>
      <MapSurface
        ref={mapRef}
        tileStatus={tileStatus}
        viewport={viewport}
        coveredAreas={[
          { x: 0, y: 0, width: viewport.width, height: coveredHeight },
          getCameraButtonsArea(viewport, isFitted ? 1 : 2),
        ]}
        camera={camera}
        pins={pins}
        currentPosition={position}
        onPinPress={handlePinPress}
        onCameraChange={handleCameraChange}
      />
      <CameraButtons
        isLocating={isLocating}
        hasPosition={position !== undefined}
        onLocate={() => void showCurrentPosition()}
        onFit={isFitted ? undefined : () => mapRef.current?.moveCamera(fittedCamera)}
      />
      <MapTopBar>
        {tileStatus.isUnavailable && <TileNotice />}
        {failure && (
          <LocationHint failure={failure} onRetry={() => void showCurrentPosition()} onDismiss={dismissFailure} />
        )}
      </MapTopBar>
    </View>
  );
}
