import type { CorePorts } from '../../src/ports/CorePorts';
import type { VoicePorts } from '../../src/ports/VoicePorts';
import { FakeAudioPlayer } from '../voice/FakeAudioPlayer';
import { FakeAudioRecorder } from '../voice/FakeAudioRecorder';
import { FakeSpeechRecognizer } from '../voice/FakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from '../voice/FakeSpeechSynthesizer';

const WORD_DELAY_MS = 250;
const IS_REAL_TIME = true;

/** The browser's own speech APIs are not used, because they send audio and text to a server. */
export function createBrowserVoicePorts({ fileSystem }: Pick<CorePorts, 'fileSystem'>): VoicePorts {
  return {
    audioPlayer: new FakeAudioPlayer(fileSystem, IS_REAL_TIME),
    audioRecorder: new FakeAudioRecorder(fileSystem, IS_REAL_TIME),
    speechRecognizer: new FakeSpeechRecognizer(WORD_DELAY_MS),
    speechSynthesizer: new FakeSpeechSynthesizer(WORD_DELAY_MS),
  };
}
