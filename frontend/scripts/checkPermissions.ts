/** Fails when the introspected native configuration differs from the permissions that the app uses. */
import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

/** docs/DEVICE_BUILDS.md gives the reason for each. */
const EXPECTED_PERMISSIONS = {
  android: [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ],
  ios: [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const output = execFileSync(process.execPath, cliArguments, { encoding: 'utf8' });
const { android, ios } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;

const permissions = {
  android: (android.manifest.manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort(),
  ios: Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes')
    .sort(),
};

deepStrictEqual(permissions, EXPECTED_PERMISSIONS);
console.log('The native configuration requests only the expected permissions.');
