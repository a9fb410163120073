import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';
import type { Camera } from '@/lib/map/map-camera';
import type { MapViewProps } from '@/services/map/map-service';
import { OutlineScene } from './outline-scene';
import { PanZoomLayer } from './pan-zoom-layer';

/** The map that needs no network. It draws past its viewport, so an ancestor must clip it. */
export function OutlineMap({ ref, initialCamera, onCameraChange, ...sceneProps }: MapViewProps): ReactElement {
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const [revision, setRevision] = useState(0);
  const camera = movedCamera ?? initialCamera;
  const { viewport, onPinPress } = sceneProps;

  function handleSettle(nextCamera: Camera): void {
    setMovedCamera(nextCamera);
    setRevision(revision + 1);
    onCameraChange?.(nextCamera);
  }

  const scene = <OutlineScene {...sceneProps} camera={camera} />;
  return (
    <View position="relative" {...viewport} bg="$mapSea">
      {onPinPress ? (
        <PanZoomLayer key={revision} ref={ref} camera={camera} viewport={viewport} onSettle={handleSettle}>
          {scene}
        </PanZoomLayer>
      ) : (
        scene
      )}
    </View>
  );
}
