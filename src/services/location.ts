import { sendIntent } from 'expo-linking';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import type { LatLng } from '@/lib/catalog/catalog-types';

/** The while-using permission. The app never asks for another. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type LocationService = {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt, unless the system has stopped offering it. */
  requestPermission: () => Promise<LocationPermission>;
  /** Whether location services are on for the whole device. */
  isEnabled: () => Promise<boolean>;
  /** Has no timeout, and rejects when the device cannot get a fix. */
  getPosition: () => Promise<LatLng>;
  /** Opens the device-wide location switch. Null on iOS, which has no link to it. */
  openDeviceSettings: (() => Promise<unknown>) | null;
};

export const nativeLocation: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  isEnabled: () => hasServicesEnabledAsync(),
  async getPosition() {
    // Below `High`, Android relies on the network, which a mountain road lacks.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openDeviceSettings: Platform.OS === 'android' ? () => sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : null,
};
