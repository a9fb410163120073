import { View } from '@tamagui/core';
import { useRef, useState, type ReactElement } from 'react';
import { openShrine } from '@/components/shrine/open-shrine';
import { useCurrentPosition } from '@/hooks/use-current-position';
import { useTileStatus } from '@/hooks/use-tile-status';
import type { LatLng, Shrine } from '@/lib/catalog/catalog-types';
import { fitCamera, isSimilarCamera, type Camera, type Size } from '@/lib/map/map-camera';
import { quantizeScale } from '@/lib/map/pin-layout';
import type { MapHandle } from '@/services/map/map-service';
import { CONTROL_SIZE, SCREEN_PADDING } from '@/tamagui.config';
import { CameraButtons, getCameraButtonsArea } from './camera-buttons';
import { LocationHint } from './location-hint';
import { MapSurface } from './map-surface';
import { CONTROL_GAP, MapTopBar, useTopBarHeight } from './map-top-bar';
import { TILE_NOTICE_HEIGHT, TileNotice } from './tile-notice';
import { useShrinePins } from './use-shrine-pins';

/** The space around the outermost shrines, in points. It holds half a pin and a name. */
const FIT_MARGIN = 34;

// In points per degree.
const CROWDED_PIN_SCALE = 140;
const CURRENT_POSITION_SCALE = 400;

type Props = {
  viewport: Size;
  /** The camera is fitted to these, so that a change of filter does not move it. */
  shrines: readonly Shrine[];
  filteredShrines: readonly Shrine[];
};

/** The map area: pins, floating controls and notices. */
export function ShrineMap({ viewport, shrines, filteredShrines }: Props): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const tileStatus = useTileStatus();
  const { position, failure, isLocating, requestPosition, dismissFailure } = useCurrentPosition();

  const coveredHeight = useTopBarHeight() + (tileStatus.isOutlineVisible ? CONTROL_GAP + TILE_NOTICE_HEIGHT : 0);
  const fittedCamera = fitCamera(shrines, viewport, {
    top: coveredHeight + FIT_MARGIN,
    right: SCREEN_PADDING + CONTROL_SIZE + CONTROL_GAP,
    bottom: FIT_MARGIN,
    left: FIT_MARGIN,
  });
  const camera = movedCamera ?? fittedCamera;
  const isFitted = isSimilarCamera(camera, fittedCamera);
  const pins = useShrinePins(filteredShrines, quantizeScale(camera.scale));

  function zoomTo(center: LatLng, minimumScale: number): void {
    mapRef.current?.moveCamera({ center, scale: Math.max(camera.scale, minimumScale) });
  }

  function handlePinPress(shrineId: string): void {
    const pin = pins.find(({ id }) => id === shrineId);
    if (pin?.isCrowded) zoomTo(pin.position, CROWDED_PIN_SCALE);
    else openShrine(shrineId);
  }

  async function showCurrentPosition(): Promise<void> {
    const currentPosition = await requestPosition();
    if (currentPosition) zoomTo(currentPosition, CURRENT_POSITION_SCALE);
  }

  return (
    <View position="relative" {...viewport}>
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
        onCameraChange={setMovedCamera}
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
