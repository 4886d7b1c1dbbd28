import { useState } from 'react';
import { useTask } from '../../../common/useTask';
import { useStopWhenHidden } from '../../../common/voice/useStopWhenHidden';
import { type AudioIndex, getDurationSec } from '../../../formats/audio/audioIndex';
import { useServices } from '../../../services/useServices';
import { runWithClipFile } from '../runWithClipFile';

/** 2.4 MB, which is copied without a noticeable delay. */
const CLIP_DURATION_SEC = 600;
const END_TOLERANCE_SEC = 0.25;

export interface Playback {
  isPlaying: boolean;
  /** Whole seconds. */
  positionSec: number;
  durationSec: number;
  startPlayback: (startSec: number) => void;
  pausePlayback: () => void;
  seekPosition: (positionSec: number) => void;
}

/** Seeks by playing a clip that starts at the position, since ExoPlayer cannot seek in ADTS. */
export function usePlayback(audio: AudioIndex | null): Playback {
  const services = useServices();
  const { isRunning, runTask, cancelTask } = useTask();
  const [positionSec, setPositionSec] = useState(0);
  const durationSec = audio ? getDurationSec(audio) : 0;
  useStopWhenHidden(isRunning, cancelTask);

  function startPlayback(firstStartSec: number) {
    if (!audio) return;
    setPositionSec(firstStartSec);
    void runTask(async signal => {
      for (
        let startSec = firstStartSec;
        startSec < durationSec - END_TOLERANCE_SEC;
        startSec += CLIP_DURATION_SEC
      ) {
        const onPosition = (clipPositionSec: number) =>
          setPositionSec(Math.floor(startSec + clipPositionSec));
        await runWithClipFile(
          services,
          { audio, startSec, endSec: startSec + CLIP_DURATION_SEC },
          path => services.audioPlayer.playFile({ path, signal, onPosition }),
        );
        if (signal.aborted) return;
      }
      setPositionSec(0);
    });
  }

  return {
    isPlaying: isRunning,
    positionSec,
    durationSec,
    startPlayback,
    pausePlayback: cancelTask,
    seekPosition: isRunning ? startPlayback : setPositionSec,
  };
}
