export type RecorderRoute = { name: 'recorder' } | { name: 'recording'; documentId: string };
