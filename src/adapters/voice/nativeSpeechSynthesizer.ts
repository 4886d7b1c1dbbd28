import { requireNativeModule } from 'expo';
import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';
import type { SpeechSynthesizer } from '../../ports/VoicePorts';
import { setPlaybackMode } from './setPlaybackMode';

/** Implemented in modules/device-services, for Android only: every iOS voice runs on the device. */
interface VoicesModule {
  listOfflineVoiceIds(): Promise<string[]>;
}

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    return (await listOfflineVoices()).map(voice => ({
      id: voice.identifier,
      locale: voice.language,
      qualityRank: getQualityRank(voice),
    }));
  },
  async speakText(text, voice, signal) {
    await setPlaybackMode();
    if (signal.aborted) return;
    let stopSpeaking = () => {};
    await new Promise<void>((resolve, reject) => {
      stopSpeaking = () => resolve(Speech.stop());
      signal.addEventListener('abort', stopSpeaking);
      Speech.speak(text, { voice: voice.id, onDone: resolve, onStopped: resolve, onError: reject });
    }).finally(() => signal.removeEventListener('abort', stopSpeaking));
  },
  openVoiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('com.android.settings.TTS_SETTINGS')
      : Linking.openSettings(),
};

async function listOfflineVoices(): Promise<Speech.Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  if (Platform.OS !== 'android') return voices;
  const offlineIds = await requireNativeModule<VoicesModule>('DeviceVoices').listOfflineVoiceIds();
  return voices.filter(voice => offlineIds.includes(voice.identifier));
}

/** expo-speech reports iOS's novelty, Eloquence and premium voices all as `Default`. */
function getQualityRank({ identifier, quality }: Speech.Voice): number {
  if (/^com\.apple\.(speech\.synthesis|eloquence)\./.test(identifier)) return 0;
  return quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.') ? 2 : 1;
}
