import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import packageJson from '../../package.json';
import { EXPO_CLI_PATH, OFFLINE_VARIABLES } from '../../scripts/expoCli';

type ManifestElement = { $: Record<string, string> };

function introspectConfig(appVariant: string) {
  const json = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...OFFLINE_VARIABLES, APP_VARIANT: appVariant }, encoding: 'utf8' },
  );
  const config = JSON.parse(json);
  const { android, ios } = config._internal.modResults;
  const permissions: ManifestElement[] = android.manifest.manifest['uses-permission'];
  return {
    ios,
    privacyManifest: config.ios.privacyManifests,
    application: android.manifest.manifest.application[0],
    grantedPermissions: permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']),
    blockedPermissions: permissions
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']),
  };
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

describe('a release build', () => {
  const config = introspectConfig('production');

  test('has no Android permission, so it cannot open a network connection', () => {
    expect(config.grantedPermissions).toEqual([]);
  });

  test('blocks each Android permission that a library declares', () => {
    expect(config.blockedPermissions).toEqual(expect.arrayContaining(listLibraryPermissions()));
  });

  test('is excluded from Android cloud backup', () => {
    expect(config.application.$['android:allowBackup']).toBe('false');
  });

  test('has predictive back switched off', () => {
    expect(config.application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('asks for no iOS permission', () => {
    const keys = Object.keys(config.ios.infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('has no iOS entitlement, such as iCloud or push notifications', () => {
    expect(config.ios.entitlements).toEqual({});
  });

  test('has no exception to App Transport Security', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('does not check for updates', () => {
    expect(config.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('declares no tracking and no collected data', () => {
    expect(config.privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['NSPrivacyAccessedAPICategoryFileTimestamp', 'C617.1'],
    ['NSPrivacyAccessedAPICategoryUserDefaults', 'CA92.1'],
    ['NSPrivacyAccessedAPICategorySystemBootTime', '35F9.1'],
    ['NSPrivacyAccessedAPICategoryDiskSpace', 'E174.1'],
  ])('declares %s with reason %s', (type, reason) => {
    expect(config.privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: type,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });

  test('lists English and Norwegian as its languages', () => {
    expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'nb']);
  });
});

test('a development build has only the Android permission that Metro needs', () => {
  expect(introspectConfig('development').grantedPermissions).toEqual([
    'android.permission.INTERNET',
  ]);
});
