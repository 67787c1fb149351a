import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { generateNativeProjects } from './generateNativeProjects';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const REGISTER_RULES = {
  include: [
    { $: { domain: 'file', path: 'SQLite/register.db' } },
    { $: { domain: 'file', path: 'SQLite/register.db-wal' } },
  ],
};

let outputDirectory: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;
let application: AndroidConfig.Manifest.ManifestApplication;
let infoPlist: Record<string, unknown>;

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readReferencedXml(attribute: string, sourceSet = 'main') {
  const resourcePath = application.$[attribute]?.replace('@', '');
  return XML.parseXMLAsync(readOutput(`android/app/src/${sourceSet}/res/${resourcePath}.xml`));
}

beforeAll(async () => {
  outputDirectory = generateNativeProjects();
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  infoPlist = plist.parse(readOutput('ios/Tanafuda/Info.plist'));
}, 120_000);

afterAll(() => {
  if (outputDirectory) rmSync(outputDirectory, { recursive: true });
});

describe('the generated Android project', () => {
  it('requests only the camera, the network and vibration', () => {
    const requestedNames = manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(requestedNames).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'ACCESS_WIFI_STATE'])(
    'keeps libraries from adding %s',
    (permission) => {
      expect(manifest.manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
      });
    },
  );

  it.each([
    ['service', `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`],
    ['service', `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`],
    [
      'receiver',
      `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    ],
    ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
  ] as const)('removes the ML Kit %s %s', (element, name) => {
    expect(application[element]).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  it('allows backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });

  it('backs up only the register on Android 11 and earlier', async () => {
    expect(await readReferencedXml('android:fullBackupContent')).toEqual({
      'full-backup-content': REGISTER_RULES,
    });
  });

  it('backs up and transfers only the register on Android 12 and later', async () => {
    expect(await readReferencedXml('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [REGISTER_RULES],
        'device-transfer': [REGISTER_RULES],
      },
    });
  });

  it('permits cleartext only to loopback in a release build', async () => {
    expect(await readReferencedXml('android:networkSecurityConfig')).toMatchObject({
      'network-security-config': {
        'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
        'domain-config': [{ domain: [{ _: 'localhost' }, { _: '127.0.0.1' }, { _: '::1' }] }],
      },
    });
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (sourceSet) => {
    expect(await readReferencedXml('android:networkSecurityConfig', sourceSet)).toEqual({
      'network-security-config': { 'base-config': [{ $: { cleartextTrafficPermitted: 'true' } }] },
    });
  });

  it('disables over-the-air updates', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        manifest,
        'expo.modules.updates.ENABLED',
      ),
    ).toBe('false');
  });

  it.each([
    ['android:screenOrientation', 'portrait'],
    ['android:windowSoftInputMode', 'adjustResize'],
  ])('sets %s to %s', (attribute, expectedValue) => {
    expect(AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$[attribute]).toBe(
      expectedValue,
    );
  });

  it('names the app in Japanese', () => {
    expect(readOutput('android/app/src/main/res/values-b+ja/strings.xml')).toContain('棚札');
  });
});

describe('the generated iOS project', () => {
  const USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

  it('asks only for the camera and the local network', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      USAGE_KEYS,
    );
  });

  it.each(['CFBundleDisplayName', ...USAGE_KEYS])('translates %s into Japanese', (key) => {
    expect(readOutput('ios/Tanafuda/Supporting/ja.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`^${key} = "\\p{Script=Han}`, 'mu'),
    );
  });

  it('permits no cleartext to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares the background task', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('does not expose the photos in the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('has no landscape orientation', () => {
    expect(String(infoPlist.UISupportedInterfaceOrientations)).not.toContain('Landscape');
  });
});
