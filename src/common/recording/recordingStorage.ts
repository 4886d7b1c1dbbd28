import { z } from 'zod';
import type { AppDatabase } from '../../database/AppDatabase';
import { saveRows, updateRow } from '../../database/changes';
import {
  createDocument,
  type DocumentStorage,
  getDocumentDirectory,
  queryDocuments,
  updateDocument,
} from '../../database/documents';
import { recordingsTable } from '../../database/recordings';
import type { Language } from '../../domain/language';
import {
  formatRecordingMarkdown,
  type RecordingContent,
  type RecordingLabels,
} from '../../domain/recording/formatRecording';
import {
  createSegments,
  getTranscriptText,
  segmentSchema,
} from '../../domain/recording/transcript';
import { type AudioIndex, getDurationSec, readAudioIndex } from '../../formats/audio/audioIndex';
import { writeAudioClips } from '../../formats/audio/writeAudioClips';
import { type FileSystem, TEMPORARY_DIRECTORY } from '../../ports/FileSystem';

const formDataSchema = z.object({ segments: z.array(segmentSchema) }).nullable();

export interface OpenedRecording {
  /** Null if the recording ended before its first frame. */
  audio: AudioIndex | null;
  content: RecordingContent;
}

/** Stores the rows before any audio exists, so that a recording is listed after a kill. */
export function createRecording(
  storage: DocumentStorage,
  { id, title, language }: { id: string; title: string; language: Language },
): Promise<void> {
  return createDocument(
    storage,
    { id, kind: 'transcript', title },
    saveRows(recordingsTable, [
      { id, language, filePath: '', durationSec: 0, transcript: '', notes: '' },
    ]),
  );
}

/** Returns the spoken language of the first recording in the list, or null without one. */
export async function getRecentLanguage(database: AppDatabase): Promise<Language | null> {
  const [document] = await queryDocuments(database, { kinds: ['transcript'], limit: 1 });
  const recording = document && (await database.findRow(recordingsTable, document.id));
  return recording?.language ?? null;
}

/** The audio between two pauses is one part. The paths sort in recording order. */
export function getPartPath(documentId: string, partIndex: number): string {
  return `${getPartsDirectory(documentId)}/${String(partIndex).padStart(5, '0')}.aac`;
}

function getPartsDirectory(documentId: string): string {
  return `${getDocumentDirectory(documentId)}/parts`;
}

/** Loads a recording and joins its parts first. Each step can be repeated after a kill. */
export async function openRecording(
  storage: DocumentStorage,
  documentId: string,
  formData: unknown,
): Promise<OpenedRecording> {
  const recording = await storage.database.findRow(recordingsTable, documentId);
  if (!recording) throw new Error(`No recording row has id=${documentId}`);
  const audio = await openAudio(storage.fileSystem, documentId);
  const durationSec = audio ? getDurationSec(audio) : 0;
  if (audio && recording.filePath === '') {
    const fields = { filePath: audio.path };
    await updateDocument(
      storage,
      documentId,
      fields,
      updateRow(recordingsTable, documentId, { ...fields, durationSec: Math.round(durationSec) }),
    );
  }
  const segments = formDataSchema.parse(formData)?.segments ?? createSegments(durationSec);
  return {
    audio: durationSec > 0 ? audio : null,
    content: { language: recording.language, notes: recording.notes, segments },
  };
}

async function openAudio(fileSystem: FileSystem, documentId: string): Promise<AudioIndex | null> {
  const audioPath = `${getDocumentDirectory(documentId)}/audio.aac`;
  const partsDirectory = getPartsDirectory(documentId);
  if ((await fileSystem.getFileSize(audioPath)) === null) {
    const partPaths = (await fileSystem.listFiles(partsDirectory)).sort();
    if (partPaths.length === 0) return null;
    await joinParts(fileSystem, partPaths, audioPath);
  }
  await fileSystem.removePath(partsDirectory);
  return readAudioIndex(fileSystem, audioPath);
}

async function joinParts(
  fileSystem: FileSystem,
  partPaths: string[],
  outputPath: string,
): Promise<void> {
  const [firstPath] = partPaths;
  // A rename also succeeds on a full disk.
  if (firstPath && partPaths.length === 1) return fileSystem.moveFile(firstPath, outputPath);
  const parts = await Promise.all(partPaths.map(path => readAudioIndex(fileSystem, path)));
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${outputPath}`;
  try {
    await writeAudioClips(
      fileSystem,
      parts.map(audio => ({ audio })),
      temporaryPath,
    );
    await fileSystem.moveFile(temporaryPath, outputPath);
  } finally {
    await fileSystem.removePath(temporaryPath);
  }
}

export function saveRecordingContent(
  storage: DocumentStorage,
  documentId: string,
  content: RecordingContent,
  labels: RecordingLabels,
): Promise<void> {
  const { language, notes, segments } = content;
  return updateDocument(
    storage,
    documentId,
    { formData: { segments }, body: formatRecordingMarkdown(content, labels) },
    updateRow(recordingsTable, documentId, {
      language,
      notes,
      transcript: getTranscriptText(segments),
    }),
  );
}
