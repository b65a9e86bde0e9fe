import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '../../..');
const require = createRequire(import.meta.url);
const packageFolder = (name) => dirname(require.resolve(`${name}/package.json`));
const UNSET = { SERVER_URL: undefined, GOOGLE_MAPS_API_KEY: undefined, WEB_BASE_PATH: undefined };

async function expo(script, args) {
  const env = { ...process.env, ...UNSET, EXPO_OFFLINE: '1' };
  const command = [join(packageFolder('expo'), 'bin', script), ...args, '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, command, { cwd: APP, env })).stdout);
}

let config, android, ios;
beforeAll(async () => {
  config = await expo('cli', ['config', '--type', 'introspect']);
  ({ android, ios } = config._internal.modResults);
}, 120_000);

test('Android asks for the camera, location and the network, counting what the libraries declare', async () => {
  const { dependencies } = require(join(APP, 'package.json'));
  const manifests = await Promise.all(
    Object.keys(dependencies).map((name) =>
      readFile(join(packageFolder('expo'), '..', name, 'android/src/main/AndroidManifest.xml'), 'utf8').catch(
        () => '',
      ),
    ),
  );
  const asked = new Set(
    [...manifests.join('').matchAll(/<uses-permission[^>]+name="([^"]+)"/g)].map(([, name]) => name),
  );
  for (const { $: permission } of android.manifest.manifest['uses-permission']) {
    if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);
    else asked.add(permission['android:name']);
  }
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
  ]);
});

test('Android has no backup, no map key and no barcode kit', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(JSON.stringify(application)).not.toContain('geo.API_KEY');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
});

test('iOS asks for the camera, chosen photos and location in use, with reasons in both languages', () => {
  // The development launcher adds this reason, and takes it out of a release build as long as it is its own.
  const { NSLocalNetworkUsageDescription, ...release } = ios.infoPlist;
  expect(NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  const reasons = Object.keys(release).filter((key) => key.endsWith('UsageDescription'));
  const used = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  expect(reasons.sort()).toEqual(used);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  const { en, es } = config.locales;
  for (const key of used) {
    expect(en.ios[key]).toBe(ios.infoPlist[key]);
    expect(es.ios[key]).toMatch(/avance/);
  }
});

test("Android compiles the camera without its barcode kit, and the upload without a time limit of the library's", async () => {
  const task = 'android/src/main/java/expo/modules/filesystem/FileSystemUploadTask.kt';
  expect(await readFile(join(packageFolder('expo-file-system'), task), 'utf8')).toContain('.readTimeout(0,');
  const { configuration } = await expo('autolinking', ['resolve', '--platform', 'android']);
  expect(configuration.buildFromSource).toEqual(['expo-camera', 'expo-file-system']);
}, 120_000);

test('iOS builds expo-location from the source that reports simulated positions', async () => {
  const source = await readFile(join(packageFolder('expo-location'), 'ios/LocationUtils.swift'), 'utf8');
  expect(source).toMatch(/"mocked": .*isSimulatedBySoftware/);
  const { configuration } = await expo('autolinking', ['resolve', '--platform', 'apple']);
  expect(configuration.buildFromSource).toContain('expo-location');
}, 120_000);
