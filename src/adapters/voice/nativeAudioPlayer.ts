import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer } from '../../ports/VoicePorts';
import { getNativeFileUri } from '../nativeFileSystem';
import { setPlaybackMode } from './setPlaybackMode';

const UPDATE_INTERVAL_MS = 250;

export const nativeAudioPlayer: AudioPlayer = {
  async playFile({ path, signal, onPosition }) {
    await setPlaybackMode();
    if (signal.aborted) return;
    // Without keepAudioSessionActive, a pause deactivates iOS's session under the next player.
    const player = createAudioPlayer(
      { uri: getNativeFileUri(path) },
      { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
    );
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', status => {
          if (status.error) reject(new Error(`Playback failed: ${status.error}`));
          else if (status.didJustFinish) resolve();
          else onPosition(status.currentTime);
        });
        player.play();
      });
    } finally {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    }
  },
};
