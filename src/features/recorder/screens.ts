import type { RecorderRoute } from '../../navigation/routes/recorder';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const recorderScreens: ScreenRegistry<RecorderRoute> = {
  recorder: createLazyScreen(() => import('./RecorderScreen'), 'RecorderScreen'),
  recordingSession: createLazyScreen(
    () => import('./session/RecordingSessionScreen'),
    'RecordingSessionScreen',
  ),
  recording: createLazyScreen(() => import('./editor/RecordingScreen'), 'RecordingScreen'),
};
