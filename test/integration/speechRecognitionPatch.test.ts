import { readFileSync } from 'node:fs';

function readLibrarySource(path: string): string {
  return readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8');
}

test('the installed expo-speech-recognition logs no transcript on Android', () => {
  const source = readLibrarySource(
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  );
  expect(source.match(/log\(.*\$(resultsList|nonEmptyStrings)/g)).toBeNull();
});

test('the installed expo-speech-recognition lists only on-device locales as installed on iOS', () => {
  const source = readLibrarySource('ios/ExpoSpeechRecognitionModule.swift');
  expect(/let installedLocales = [^}]*supportsOnDeviceRecognition == true/.test(source)).toBe(true);
});
