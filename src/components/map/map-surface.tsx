import { View } from '@tamagui/core';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useServices } from '@/hooks/use-app-context';
import { useColorSchemeName } from '@/hooks/use-palette';
import type { TileStatus } from '@/hooks/use-tile-status';
import type { Camera } from '@/lib/map/map-camera';
import type { MapHandle, MapViewProps } from '@/services/map/map-service';
import { OutlineMap } from './outline/outline-map';

type Props = Omit<MapViewProps, 'initialCamera'> & {
  tileStatus: TileStatus;
  /** Where a view starts when it replaces the other. */
  camera: Camera;
};

/** Shows the tile map, or the outline with the same pins. */
export function MapSurface({ ref, tileStatus, camera, ...viewProps }: Props): ReactElement {
  const { TileMap } = useServices().map;
  const colorScheme = useColorSchemeName();
  const tileMapRef = useRef<MapHandle>(null);
  const outlineRef = useRef<MapHandle>(null);
  const { isTileMapMounted, isOutlineVisible } = tileStatus;

  useImperativeHandle(ref, () => ({
    moveCamera: (target) => (isOutlineVisible ? outlineRef : tileMapRef).current?.moveCamera(target),
  }));

  function handleTilesLoad(): void {
    if (isOutlineVisible) tileMapRef.current?.moveCamera(camera);
    tileStatus.onTilesLoad();
  }

  return (
    <View position="relative" {...viewProps.viewport}>
      {TileMap && isTileMapMounted && (
        <View aria-hidden={isOutlineVisible}>
          <TileMap
            {...viewProps}
            ref={tileMapRef}
            initialCamera={camera}
            colorScheme={colorScheme}
            onCameraChange={isOutlineVisible ? undefined : viewProps.onCameraChange}
            onTilesLoad={handleTilesLoad}
            onTilesError={tileStatus.onTilesError}
          />
        </View>
      )}
      {isOutlineVisible && (
        <View position="absolute" t={0} l={0}>
          <OutlineMap {...viewProps} ref={outlineRef} initialCamera={camera} />
        </View>
      )}
    </View>
  );
}
