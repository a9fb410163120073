import { sendIntent } from 'expo-linking';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { nativeLocation } from '@/services/location';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: () => Promise.resolve({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(() => Promise.resolve({ status: 'granted' })),
  hasServicesEnabledAsync: () => Promise.resolve(false),
  getCurrentPositionAsync: jest.fn(() => Promise.resolve({ coords: { latitude: 35, longitude: 135, altitude: 10 } })),
}));

beforeEach(() => jest.clearAllMocks());

test('getPermission reads the status without a prompt', async () => {
  expect(await nativeLocation.getPermission()).toBe('undetermined');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission asks for the while-using permission', async () => {
  expect(await nativeLocation.requestPermission()).toBe('granted');
});

test('isEnabled reports the device-wide switch', async () => {
  expect(await nativeLocation.isEnabled()).toBe(false);
});

test('getPosition returns only the coordinates', async () => {
  expect(await nativeLocation.getPosition()).toEqual({ lat: 35, lng: 135 });
});

test('getPosition shows no system dialog', async () => {
  await nativeLocation.getPosition();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(expect.objectContaining({ mayShowUserSettingsDialog: false }));
});

test('only Android opens the device-wide switch', async () => {
  await nativeLocation.openDeviceSettings?.();

  const expectedCalls = Platform.OS === 'android' ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [];
  expect(jest.mocked(sendIntent).mock.calls).toEqual(expectedCalls);
});
