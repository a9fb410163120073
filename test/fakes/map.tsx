import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import type { TileMapProps } from '@/services/map/map-service';
import { createFakeTileSource } from './tile-source';

/** The map renders a button for each pin. Its `testID` is `pin-<id>-<kind>-<size>`. */
export function createFakeMapService() {
  const tileSource = createFakeTileSource();

  function FakeTileMap({ ref, initialCamera, pins, currentPosition, ...callbacks }: TileMapProps) {
    const { response } = useStore(tileSource);
    const [camera, setCamera] = useState(initialCamera);

    const reportResponse = useEffectEvent(response === 'blank' ? callbacks.onTilesLoad : callbacks.onTilesError);
    useEffect(() => reportResponse(), [response]);

    useImperativeHandle(ref, () => ({
      moveCamera(target) {
        setCamera(target);
        callbacks.onCameraChange?.(target);
      },
    }));

    return (
      <View testID="tile-map" aria-valuetext={`${camera.center.lat.toFixed(2)},${camera.center.lng.toFixed(2)}`}>
        {pins.map(({ id, kind, size, accessibilityLabel }) => (
          <Pressable
            key={id}
            testID={`pin-${id}-${kind}-${size}`}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => callbacks.onPinPress?.(id)}
          />
        ))}
        {currentPosition && <View accessible role="img" aria-label="現在地" />}
      </View>
    );
  }

  return { TileMap: FakeTileMap, tileSource };
}
