import { useCallback, useEffect, useRef, useState } from 'react';
import { useTask } from '../../../common/useTask';
import { useServices } from '../../../services/useServices';
import { getPartPath } from '../../../common/recording/recordingStorage';

const LEVEL_COUNT = 40;

export interface RecordingSession {
  isRecording: boolean;
  /** The system ended the last part, not the user. */
  isInterrupted: boolean;
  durationSec: number;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
  resumeRecording: () => void;
  /** Resolves once the current part's file is closed. */
  pauseRecording: () => Promise<void>;
}

/**
 * Records from mount to unmount. A pause closes the file and the microphone, because expo-audio
 * resumes a paused recorder on its own after a phone call.
 */
export function useRecordingSession(
  documentId: string,
  continuesInBackground: boolean,
): RecordingSession {
  const { audioRecorder, device } = useServices();
  const { isRunning, runTask, cancelTask } = useTask();
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [meter, setMeter] = useState({
    durationSec: 0,
    levels: Array<number>(LEVEL_COUNT).fill(0),
  });
  const partTasksRef = useRef<Promise<void>[]>([]);

  const recordPart = useCallback(
    (startSec: number) => {
      const path = getPartPath(documentId, partTasksRef.current.length);
      const task = runTask(async signal => {
        setIsInterrupted(false);
        await audioRecorder.recordFile({
          path,
          continuesInBackground,
          signal,
          onProgress: ({ durationSec, level }) =>
            setMeter(({ levels }) => ({
              durationSec: startSec + durationSec,
              levels: [...levels.slice(1), level],
            })),
        });
        setIsInterrupted(!signal.aborted);
      });
      partTasksRef.current.push(task);
    },
    [audioRecorder, continuesInBackground, documentId, runTask],
  );

  useEffect(() => recordPart(0), [recordPart]);
  useEffect(
    () => (isRunning && !continuesInBackground ? device.keepScreenAwake() : undefined),
    [continuesInBackground, device, isRunning],
  );

  return {
    ...meter,
    isRecording: isRunning,
    isInterrupted,
    resumeRecording: () => recordPart(meter.durationSec),
    async pauseRecording() {
      cancelTask();
      await Promise.all(partTasksRef.current);
    },
  };
}
