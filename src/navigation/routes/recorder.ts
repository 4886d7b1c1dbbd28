export type RecorderRoute =
  | { name: 'recorder' }
  | { name: 'recordingSession'; documentId: string; continuesInBackground: boolean }
  | { name: 'recording'; documentId: string; startsTranscription?: boolean };
