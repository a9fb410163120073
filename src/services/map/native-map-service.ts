import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapService } from './map-service';
import { NativeTileMap } from './native-tile-map';

export function createNativeMapService(): MapService {
  // Mounting Google Maps without an API key crashes the app.
  const isAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return { TileMap: isAvailable ? NativeTileMap : null };
}
