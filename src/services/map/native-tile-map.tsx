import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { transformCamera, type Camera, type Size } from '@/lib/map/map-camera';
import { PALETTES } from '@/tamagui.config';
import type { TileMapProps } from './map-service';
import { NativeMarker } from './native-marker';
import { LEADER_LINE_WIDTH } from './pin-drawing';

export const TILE_TIMEOUT_MS = 10_000;
const MOVE_DURATION_MS = 500;

function convertCameraToRegion(camera: Camera, viewport: Size): Region {
  const north = transformCamera(camera, { x: 0, y: viewport.height / 2 }, 1).center.lat;
  const south = transformCamera(camera, { x: 0, y: -viewport.height / 2 }, 1).center.lat;
  return {
    latitude: camera.center.lat,
    longitude: camera.center.lng,
    latitudeDelta: north - south,
    longitudeDelta: viewport.width / camera.scale,
  };
}

function convertRegionToCamera(region: Region, viewport: Size): Camera {
  return { center: { lat: region.latitude, lng: region.longitude }, scale: viewport.width / region.longitudeDelta };
}

/**
 * Apple Maps on iOS, Google Maps on Android. Neither reports a tile error. Google Maps reports success, so a timeout
 * stands for the error there. Apple Maps reports only that it has started to render.
 */
export function NativeTileMap({ ref, onTilesLoad, onTilesError, ...props }: TileMapProps): ReactElement {
  const { viewport, initialCamera, pins, currentPosition, colorScheme, onPinPress, onCameraChange } = props;
  const isAndroid = Platform.OS === 'android';
  const isInteractive = onPinPress !== undefined;
  const mapRef = useRef<MapView>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => mapRef.current?.animateToRegion(convertCameraToRegion(camera, viewport), moveDurationMs),
  }));

  const reportTimeout = useEffectEvent(onTilesError);
  useEffect(() => {
    if (!isAndroid || hasLoaded) return undefined;
    const timer = setTimeout(() => reportTimeout(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAndroid, hasLoaded]);

  function handleLoad(): void {
    setHasLoaded(true);
    onTilesLoad();
  }

  function handleRegionChange(region: Region): void {
    // Before its first layout a map reports an empty region.
    if (region.longitudeDelta > 0) onCameraChange?.(convertRegionToCamera(region, viewport));
  }

  // `Marker` does not pass `accessibilityLabel` to the native marker, and `title` opens a callout on each press.
  // Screen readers use the list of the same shrines instead.
  return (
    <View aria-hidden>
      <MapView
        // Google Maps reads `userInterfaceStyle` only when it is created.
        key={isAndroid ? colorScheme : undefined}
        ref={mapRef}
        style={viewport}
        userInterfaceStyle={colorScheme}
        mapType={isAndroid ? 'standard' : 'mutedStandard'}
        initialRegion={convertCameraToRegion(initialCamera, viewport)}
        // On iOS this prop prompts for permission by itself, so it must stay false until permission is granted.
        showsUserLocation={currentPosition !== undefined}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={isAndroid ? undefined : handleLoad}
        onMapLoaded={isAndroid ? handleLoad : undefined}
        onRegionChangeComplete={handleRegionChange}
      >
        {pins
          .filter((pin) => pin.isDisplaced)
          .map(({ id, position, site }) => (
            <Polyline
              key={id}
              coordinates={[position, site].map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
              strokeColor={PALETTES[colorScheme].unmarked}
              strokeWidth={LEADER_LINE_WIDTH}
            />
          ))}
        {pins.map((pin) => (
          // A new key replaces the marker, so that it cannot keep a stale image.
          <NativeMarker
            key={`${pin.id}-${pin.kind}-${pin.size}`}
            pin={pin}
            colorScheme={colorScheme}
            onPress={onPinPress}
          />
        ))}
      </MapView>
    </View>
  );
}
