import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';

async function readNativeConfig(environment) {
  const env = {
    ...process.env,
    ...parseEnv(readFileSync('.env.example', 'utf8')),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...environment,
  };
  const { stdout } = await promisify(execFile)(
    'node_modules/.bin/expo',
    ['config', '--type', 'introspect', '--json'],
    { env },
  );
  return JSON.parse(stdout)._internal.modResults;
}

test('the native configuration asks only for permissions in use and raises the storage cap', async () => {
  const { android, ios } = await readNativeConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key' });
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const requestedNames = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(requestedNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
    // Never requested, but the App Store requires it because expo-location links Core Motion.
    'NSMotionUsageDescription',
  ]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('pipitpoint');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
  expect(application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('a missing setting fails and is named', async () => {
  await expect(readNativeConfig({ FIREBASE_PROJECT_ID: '' })).rejects.toThrow(
    'Missing environment variable FIREBASE_PROJECT_ID',
  );
});
