import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { LANGUAGES } from '../../src/domain/language';

const APP_DIRECTORY = 'ios/SwissLegalAI';

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readFileSync(`${APP_DIRECTORY}/${fileName}`, 'utf8'));
}

const infoPlist = readPlist('Info.plist');
const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
const projectText = readFileSync('ios/SwissLegalAI.xcodeproj/project.pbxproj', 'utf8');

test.each(['Calendars', 'Camera', 'FaceID', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'])(
  'explains the %s permission',
  name => {
    expect(usageKeys).toContain(`NS${name}UsageDescription`);
  },
);

test.each(LANGUAGES)('has every permission text in %s', language => {
  const strings = readFileSync(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`, 'utf8');
  expect([...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(match => match[1])).toEqual(usageKeys);
});

test.each(LANGUAGES)('includes the permission texts for %s in the Xcode project', language => {
  expect(projectText).toContain(`SwissLegalAI/${language}.lproj/InfoPlist.strings`);
});

test('defines every object that the Xcode project refers to', () => {
  const definedIds = projectText.match(/(?<=^\t\t)[0-9A-F]{24}/gm);
  expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(definedIds));
});

test('allows cleartext connections only on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('runs in the background only for audio', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('adopts the scene life cycle', () => {
  expect(infoPlist.UIApplicationSceneManifest).toHaveProperty(
    'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    'EXExpoAppSceneDelegate',
  );
});

test('has the memory entitlements and no others', () => {
  expect(readPlist('SwissLegalAI.entitlements')).toEqual({
    'com.apple.developer.kernel.extended-virtual-addressing': true,
    'com.apple.developer.kernel.increased-memory-limit': true,
  });
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('builds the patched llama.rn from source', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
    /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$/m,
  );
});

test('bundles the development entry only in the Debug configuration', () => {
  const matches = [...projectText.matchAll(/ENTRY_FILE = (\S+);.*?\tname = (\w+);/gs)];
  expect(Object.fromEntries(matches.map(([, entryFile, name]) => [name, entryFile]))).toEqual({
    Debug: 'dev/index.ts',
    Release: 'index.ts',
  });
});

test('calls the check of publisher.json', () => {
  expect(projectText).toContain('scripts/release/checkPublisherConfig.ts');
});

test('has an icon without an alpha channel', () => {
  const icon = readFileSync(`${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/icon.png`);
  expect(PNG.sync.read(icon).alpha).toBe(false);
});
