import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LatLng } from '@/lib/catalog/catalog-types';
import type { LocationService } from '@/services/location';
import { useServices } from './use-app-context';

export const POSITION_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'servicesOff' | 'noFix';

export type CurrentPosition = {
  /** Defined only while permission is granted. It is held in memory for as long as the screen. */
  position: LatLng | undefined;
  /** Never `noFix` while `position` is defined. */
  failure: LocationFailure | undefined;
  /** True while `requestPosition` is pending and `position` is undefined. */
  isLocating: boolean;
  /** Asks for permission if needed. Resolves to a new fix, or to undefined when there is none. */
  requestPosition: () => Promise<LatLng | undefined>;
  dismissFailure: () => void;
};

/** Resolves to undefined when there is no fix within `POSITION_TIMEOUT_MS`. */
function getPositionWithTimeout(location: LocationService): Promise<LatLng | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS);
    void location
      .getPosition()
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}

async function promptForPosition(location: LocationService): Promise<LatLng | LocationFailure> {
  // iOS reports `denied` while location services are off, so the switch is checked first.
  if (!(await location.isEnabled())) return 'servicesOff';
  if ((await location.requestPermission()) !== 'granted') return 'denied';
  return (await getPositionWithTimeout(location)) ?? 'noFix';
}

/** Never prompts by itself. With permission, it reads the position whenever its screen becomes visible. */
export function useCurrentPosition(): CurrentPosition {
  const { location, lifecycle } = useServices();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<LatLng>();
  const [failure, setFailure] = useState<LocationFailure>();
  const [isRequesting, setIsRequesting] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    let wasForeground = false;
    async function refreshPosition(): Promise<void> {
      // iOS also notifies on changes between `active` and `inactive`, which are both the foreground.
      const hasEnteredForeground = lifecycle.isForeground() && !wasForeground;
      wasForeground = lifecycle.isForeground();
      if (!hasEnteredForeground) return;
      const isGranted = (await location.getPermission()) === 'granted';
      const latestPosition = isGranted ? await getPositionWithTimeout(location) : undefined;
      if (latestPosition) setFailure(undefined);
      if (latestPosition || !isGranted) setPosition(latestPosition);
    }
    void refreshPosition();
    return lifecycle.subscribe(() => void refreshPosition());
  }, [location, lifecycle, isFocused]);

  async function requestPosition(): Promise<LatLng | undefined> {
    setFailure(undefined);
    setIsRequesting(true);
    const result = await promptForPosition(location);
    setIsRequesting(false);
    if (typeof result === 'string') {
      setFailure(result);
      if (result !== 'noFix') setPosition(undefined);
      return undefined;
    }
    setPosition(result);
    return result;
  }

  return {
    position,
    failure: position && failure === 'noFix' ? undefined : failure,
    isLocating: isRequesting && !position,
    requestPosition,
    dismissFailure: () => setFailure(undefined),
  };
}
