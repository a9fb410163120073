import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

type ResolvedConfig = {
  extra: { hasAndroidMapsKey: boolean; router: { sitemap?: boolean } };
  ios: { infoPlist: Record<string, unknown> };
  _internal: {
    modResults: {
      android: {
        manifest: {
          manifest: {
            'uses-permission': ManifestElement[];
            application: [ManifestElement & { 'meta-data': ManifestElement[] }];
          };
        };
      };
    };
  };
};

/** Runs the config plugins as `expo prebuild` does, without writing a native project. */
function resolveConfig(environment: Record<string, string>) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: '', GOOGLE_MAPS_ANDROID_API_KEY: '', ...environment },
      stdio: 'pipe',
    },
  );
  const { extra, ios, _internal } = JSON.parse(output.toString()) as ResolvedConfig;
  return { extra, infoPlist: ios.infoPlist, manifest: _internal.modResults.android.manifest.manifest };
}

const { extra, infoPlist, manifest } = resolveConfig({});

// The development launcher's local-network text is removed from release builds by its own build phase.
const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
  /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
);

test('iOS asks only for the camera, photos and location while in use', () => {
  expect(usageDescriptions.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(usageDescriptions)('%s is Japanese', (_, text) => {
  expect(text).toMatch(/^[^A-Za-z]+。$/);
});

test('Japanese is the only iOS locale', () => {
  expect(infoPlist).toMatchObject({ CFBundleDevelopmentRegion: 'ja', CFBundleLocalizations: ['ja'] });
});

test('the Android manifest requests no unused permission', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  // The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android uses the app's own backup rules", () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test("the router's English sitemap is off", () => {
  expect(extra.router.sitemap).toBe(false);
});

test('a build without a Maps key says so', () => {
  expect(extra.hasAndroidMapsKey).toBe(false);
});

test('the Maps key comes from the environment', () => {
  const config = resolveConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key' });

  expect(config.extra.hasAndroidMapsKey).toBe(true);
  expect(config.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('a server address without TLS is refused', () => {
  expect(() => resolveConfig({ EXPO_PUBLIC_API_URL: 'http://example.com' })).toThrow('must start with https://');
});
