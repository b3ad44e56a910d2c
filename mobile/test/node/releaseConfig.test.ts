import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { EXPO_ENV, ROOT } from '../../../scripts/lib/run.js';

const evaluate = (...args) =>
  JSON.parse(
    execFileSync('npx', [...args, '--json'], {
      cwd: join(ROOT, 'mobile'),
      env: { ...process.env, ...EXPO_ENV, NODE_ENV: 'production' },
    }),
  );

test('a release build asks only for the permissions that it uses, and allows no clear text', () => {
  const { ios, android } = evaluate('expo', 'config', '--type', 'introspect')._internal.modResults;
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);

  const {
    'uses-permission': permissions,
    application: [{ $: application }],
  } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  expect([application['android:usesCleartextTraffic'], application['android:allowBackup']]).toEqual([
    undefined,
    'false',
  ]);
});

test.each(['ios', 'android'])('without Firebase files, Crashlytics is not linked on %s', (platform) => {
  const linked = Object.keys(
    evaluate('expo-modules-autolinking', 'react-native-config', '--platform', platform).dependencies,
  );
  expect(linked).toContain('react-native-webview');
  expect(linked.join()).not.toContain('firebase');
});
