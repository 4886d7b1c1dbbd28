import { FakeAudioPlayer } from '../../dev/voice/FakeAudioPlayer';
import { FakeAudioRecorder } from '../../dev/voice/FakeAudioRecorder';
import { FakeSpeechRecognizer } from '../../dev/voice/FakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from '../../dev/voice/FakeSpeechSynthesizer';
import type { CorePorts } from '../../src/ports/CorePorts';

export function createTestVoicePorts({ fileSystem }: Pick<CorePorts, 'fileSystem'>) {
  return {
    audioPlayer: new FakeAudioPlayer(fileSystem),
    audioRecorder: new FakeAudioRecorder(fileSystem),
    speechRecognizer: new FakeSpeechRecognizer(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
  };
}
