import { existsSync, readFileSync } from 'node:fs';
import { filter, parse, type TNode } from 'txml';
import { dependencies } from '../../package.json';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function findElements(path: string, tagName: string): TNode[] {
  return filter(parse(readFileSync(path, 'utf8')), node => node.tagName === tagName);
}

function getPermissionName({ attributes }: TNode): string {
  return String(attributes['android:name']).replace('android.permission.', '');
}

const permissions = findElements(MANIFEST_PATH, 'uses-permission');
const applicationAttributes = findElements(MANIFEST_PATH, 'application')[0]?.attributes;
const activityAttributes = findElements(MANIFEST_PATH, 'activity')[0]?.attributes;

test('requests only the permissions that a feature needs', () => {
  const requestedPermissions = permissions.filter(
    node => node.attributes['tools:node'] !== 'remove',
  );
  expect(requestedPermissions.map(getPermissionName).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});

test('declares or removes every permission that a dependency merges in', () => {
  const mergedNames = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .flatMap(path => findElements(path, 'uses-permission').map(getPermissionName));
  expect(mergedNames).toContain('INTERNET');
  expect(permissions.map(getPermissionName)).toEqual(expect.arrayContaining(mergedNames));
});

test('disables backups', () => {
  expect(applicationAttributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', tagName => {
  const rules = findElements('android/app/src/main/res/xml/data_extraction_rules.xml', tagName);
  const domains = filter(rules, node => node.tagName === 'exclude').map(
    node => node.attributes.domain,
  );
  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('leaves predictive back off, with which Back would close the app', () => {
  expect(applicationAttributes?.['android:enableOnBackInvokedCallback']).toBe('false');
});

test.each(['fontScale', 'locale', 'orientation', 'uiMode'])(
  'keeps the activity when %s changes',
  name => {
    expect(activityAttributes?.['android:configChanges']?.split('|')).toContain(name);
  },
);

test('uses a launch mode that keeps a payment sheet open', () => {
  expect(activityAttributes?.['android:launchMode']).toBe('singleTop');
});

test('can see the speech recognition services', () => {
  const actionNames = findElements(MANIFEST_PATH, 'action').map(
    node => node.attributes['android:name'],
  );
  expect(actionNames).toContain('android.speech.RecognitionService');
});

test('builds the patched llama.rn from source', () => {
  expect(readFileSync('android/gradle.properties', 'utf8')).toMatch(
    /^rnllamaBuildFromSource=true$/m,
  );
});

test('builds only 64-bit code', () => {
  expect(readFileSync('android/gradle.properties', 'utf8')).toMatch(
    /^reactNativeArchitectures=arm64-v8a,x86_64$/m,
  );
});

test('calls the check of publisher.json', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(
    'scripts/release/checkPublisherConfig.ts',
  );
});

test('no dependency links ML Kit, which sends usage data', () => {
  const gradlePaths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/build.gradle`)
    .filter(existsSync);
  expect(gradlePaths.filter(path => readFileSync(path, 'utf8').includes('mlkit'))).toEqual([]);
});
