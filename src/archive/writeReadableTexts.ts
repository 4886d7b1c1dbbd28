import type { AppDatabase } from '../database/AppDatabase';
import {
  conversationsTable,
  listSourceLines,
  type Message,
  queryMessages,
} from '../database/conversations';
import { documentContentsTable, documentsTable, getDocumentDirectory } from '../database/documents';
import { formatDateTime, toCalendarDate } from '../domain/calendarDate';
import { createFileName } from '../domain/fileTypes';
import type { ZipWriter } from '../formats/zip/ZipWriter';
import { getDocumentIdOfPath } from './documentPaths';

/** In the UI language. */
export interface TranscriptLabels {
  user: string;
  assistant: string;
  /** Returns the warnings and notes that accompany message. */
  listNotices: (message: Message) => string[];
}

interface ReadableTextOptions {
  database: AppDatabase;
  writer: ZipWriter;
  labels: TranscriptLabels;
  filePaths: readonly string[];
  /** Runs after each text file. */
  onTextWritten: () => void;
}

interface TitledItem {
  title: string;
  createdAt: number;
}

/** Adds a text file for each conversation and document, for people. Import ignores these files. */
export async function writeReadableTexts(options: ReadableTextOptions): Promise<void> {
  const { database, writer, labels, filePaths, onTextWritten } = options;
  const createEntryName = createEntryNamer();
  const documentIdsWithFiles = new Set(filePaths.map(getDocumentIdOfPath));

  async function writeText(directory: string, item: TitledItem, paragraphs: string[]) {
    const text = [item.title, ...paragraphs].filter(paragraph => paragraph !== '').join('\n\n');
    await writer.addText(createEntryName(directory, item), `${text}\n`);
    onTextWritten();
  }

  for (const conversation of await database.findRows(conversationsTable)) {
    const messages = await queryMessages(database, conversation.id, Number.MAX_SAFE_INTEGER);
    const paragraphs = messages.map(message => formatMessage(message, labels));
    await writeText('chats', conversation, paragraphs);
  }
  for (const summary of await database.findRows(documentsTable)) {
    const content = await database.findRow(documentContentsTable, summary.id);
    const hasFiles = documentIdsWithFiles.has(summary.id);
    const directoryReference = hasFiles ? `→ ${getDocumentDirectory(summary.id)}/` : '';
    await writeText('texts', summary, [directoryReference, content?.body ?? '']);
  }
}

/** Returns a function whose names are unique on case-insensitive file systems too. */
function createEntryNamer(): (directory: string, item: TitledItem) => string {
  const usedNames = new Set<string>();
  const foldName = (name: string) => name.normalize('NFC').toLowerCase();
  return (directory, { title, createdAt }) => {
    const preferredName = `${directory}/${createFileName(`${toCalendarDate(createdAt)} ${title}`, 'txt')}`;
    let name = preferredName;
    // Numbering from the count of names, instead of from 2, keeps many equal titles linear.
    for (let suffix = usedNames.size + 1; usedNames.has(foldName(name)); suffix += 1) {
      name = preferredName.replace(/\.txt$/, ` (${suffix}).txt`);
    }
    usedNames.add(foldName(name));
    return name;
  };
}

function formatMessage(message: Message, labels: TranscriptLabels): string {
  const { role, createdAt, text } = message;
  const heading = `${labels[role]}, ${formatDateTime(createdAt)}`;
  return [heading, text, ...labels.listNotices(message), ...listSourceLines(message)].join('\n');
}
