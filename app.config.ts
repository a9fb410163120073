import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json what comes from the environment. */
export default function resolveConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${serverUrl}".`);
  }

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    // Mounting the Android map without a key crashes the app, so the map service reads this first.
    extra: { ...config.extra, hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined },
  };
}
