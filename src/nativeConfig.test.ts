import { spawnSync } from 'node:child_process';

import elPrompts from '@assets/permissions/el.json';
import enPrompts from '@assets/permissions/en.json';
import nlPrompts from '@assets/permissions/nl.json';

import { withRequiredSettings } from '../scripts/withRequiredSettings';

function runExpo(command: string, settings: Record<string, string> = {}) {
  return spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...command.split(' ')], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...settings },
  });
}

describe('the resolved configuration', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const { stdout } = runExpo('config --type introspect --json', {
      GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
    });
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('adopts the scene life cycle', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain(
      'EXExpoAppSceneDelegate',
    );
  });

  test.each([
    'NSMotionUsageDescription',
    'NSRemindersUsageDescription',
    'NSRemindersFullAccessUsageDescription',
    'NSCalendarsFullAccessUsageDescription',
  ])('has %s, whose API a library links', (key) => {
    expect(infoPlist[key]).toContain('Koupé');
  });

  test.each([
    ['English', enPrompts],
    ['Greek', elPrompts],
    ['Dutch', nlPrompts],
  ])('has every purpose string in %s', (_language, prompts) => {
    // expo-dev-launcher removes its local network string from a release build.
    const keys = Object.keys(infoPlist).filter((key) => /^NS(?!LocalNetwork).*Usage/.test(key));

    expect(Object.keys(prompts.ios).sort()).toEqual(keys.sort());
  });

  test('passes the Maps key to Android', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});

test.each([
  ['', 'A release build requires KOUPE_API_URL'],
  ['http://api.example.com', 'KOUPE_API_URL must use https'],
])('a release build fails with the API URL "%s"', (apiUrl, expectedMessage) => {
  const { status, stderr } = runExpo(
    'export:embed --platform ios --dev false --entry-file index.tsx --bundle-output dist/unused.js',
    { KOUPE_API_URL: apiUrl },
  );

  expect([status, stderr]).toEqual([1, expect.stringContaining(expectedMessage)]);
});

test('generating the Android project fails without the Maps key', async () => {
  const { mods } = withRequiredSettings({ name: 'Koupé', slug: 'koupe' });

  await expect(mods.android.dangerous({ modRequest: {} })).rejects.toThrow(
    'An Android build requires GOOGLE_MAPS_ANDROID_API_KEY',
  );
});
