import { setAudioModeAsync } from 'expo-audio';

/** Recognition leaves iOS's audio session in the `measurement` mode, whose output is very quiet. */
export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
}
