import type { LatLng } from '@/lib/catalog/catalog-types';
import type { LocationPermission, LocationService } from '@/services/location';
import { getPreviewParameter } from '../preview-parameters';
import type { Scenario } from '../scenarios';

const TOKYO_STATION: LatLng = { lat: 35.68124, lng: 139.76713 };

export type FakeLocationState = {
  permission: LocationPermission;
  /** What the user answers while `permission` is undetermined. */
  promptAnswer: LocationPermission;
  isEnabled: boolean;
  /** Null makes `getPosition` reject. */
  position: LatLng | null;
};

export type FakeLocation = LocationService & { state: FakeLocationState };

export function createFakeLocation(overrides: Partial<FakeLocationState> = {}): FakeLocation {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isEnabled: true,
    position: TOKYO_STATION,
    ...overrides,
  };
  return {
    state,
    getPermission: () => Promise.resolve(state.permission),
    requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return Promise.resolve(state.permission);
    },
    isEnabled: () => Promise.resolve(state.isEnabled),
    getPosition: () =>
      state.position ? Promise.resolve(state.position) : Promise.reject(new Error('state.position is null.')),
    openDeviceSettings: () => Promise.resolve(),
  };
}

const PREVIEW_STATES: Record<string, Partial<FakeLocationState>> = {
  granted: { permission: 'granted' },
  'services-off': { isEnabled: false },
  'no-fix': { position: null },
};

/** `?location=` takes a key of `PREVIEW_STATES`. */
export function createPreviewLocation(scenario: Scenario | undefined): LocationService {
  if (scenario === 'location-denied') return createFakeLocation({ permission: 'denied' });
  return createFakeLocation(PREVIEW_STATES[getPreviewParameter('location') ?? '']);
}
