import type { VoicePorts } from '../../ports/VoicePorts';
import { nativeAudioPlayer } from './nativeAudioPlayer';
import { nativeAudioRecorder } from './nativeAudioRecorder';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';
import { nativeSpeechSynthesizer } from './nativeSpeechSynthesizer';

export const nativeVoicePorts: VoicePorts = {
  audioPlayer: nativeAudioPlayer,
  audioRecorder: nativeAudioRecorder,
  speechRecognizer: nativeSpeechRecognizer,
  speechSynthesizer: nativeSpeechSynthesizer,
};
