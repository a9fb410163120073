import { useRef } from 'react';
import type { CurrentPosition } from '@/hooks/use-current-position';
import { isSimilarCamera, type Camera } from '@/lib/map/map-camera';

/** In points per degree. */
const CURRENT_POSITION_SCALE = 400;

type LocateCamera = {
  /** Moves to the known position at once, then to the new fix unless the user has moved the camera since. */
  showCurrentPosition: () => Promise<void>;
  /** Must be called whenever the camera comes to rest. */
  trackCamera: (camera: Camera) => void;
};

export function useLocateCamera(
  { position, requestPosition }: CurrentPosition,
  currentScale: number,
  moveCamera: (camera: Camera) => void,
): LocateCamera {
  // The camera of the known position, until the map comes to rest elsewhere.
  const locatedCameraRef = useRef<Camera>(undefined);

  async function showCurrentPosition(): Promise<void> {
    const scale = Math.max(currentScale, CURRENT_POSITION_SCALE);
    if (position) {
      locatedCameraRef.current = { center: position, scale };
      moveCamera(locatedCameraRef.current);
    }
    const latestPosition = await requestPosition();
    const hasUserMovedCamera = position !== undefined && locatedCameraRef.current === undefined;
    if (latestPosition && !hasUserMovedCamera) moveCamera({ center: latestPosition, scale });
  }

  function trackCamera(camera: Camera): void {
    const locatedCamera = locatedCameraRef.current;
    if (locatedCamera && !isSimilarCamera(camera, locatedCamera)) locatedCameraRef.current = undefined;
  }

  return { showCurrentPosition, trackCamera };
}
