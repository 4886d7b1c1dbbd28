import { strFromU8 } from 'fflate';
import {
  createDocument,
  type DocumentStorage,
  getDocumentDirectory,
} from '../../database/documents';
import { writeFileAtomically } from '../../database/writeFileAtomically';
import { removeExtension } from '../../domain/fileTypes';
import type { PickedFile } from '../../ports/SystemActions';
import type { Services } from '../../services/Services';

export const MAX_TEXT_FILE_BYTE_COUNT = 20_000_000;
/** About 300 pages. */
const MAX_TEXT_LENGTH = 900_000;

export interface TextImportFailure {
  error: 'damaged' | 'too-large' | 'no-text' | 'not-utf8' | 'unsupported-format';
}

type ImportServices = DocumentStorage & Pick<Services, 'cryptography'>;

/** Stores a picked DOCX file in Files with its text as the body, or a UTF-8 text file as a note. */
export async function importTextDocument(
  services: ImportServices,
  file: PickedFile,
): Promise<{ documentId: string } | TextImportFailure> {
  const isDocx = /\.docx$/i.test(file.name);
  if (!isDocx && !/\.(txt|text|md)$/i.test(file.name)) return { error: 'unsupported-format' };
  if (file.byteCount > MAX_TEXT_FILE_BYTE_COUNT) return { error: 'too-large' };

  const bytes = await services.fileSystem.readBytes(file.path);
  const content = isDocx
    ? await (await import('../../formats/docx/readDocxText')).readDocxText(bytes)
    : readPlainText(bytes);
  if ('error' in content) return content;
  if (content.text === '') return { error: 'no-text' };
  if (content.text.length > MAX_TEXT_LENGTH) return { error: 'too-large' };

  const id = services.cryptography.createUuid();
  const filePath = isDocx ? `${getDocumentDirectory(id)}/document.docx` : '';
  try {
    if (isDocx) await writeFileAtomically(services.fileSystem, filePath, bytes);
    await createDocument(services, {
      id,
      kind: isDocx ? 'docx' : 'note',
      title: removeExtension(file.name),
      filePath,
      body: /\.te?xt$/i.test(file.name) ? await escapePlainText(content.text) : content.text,
    });
    return { documentId: id };
  } catch (error) {
    await services.fileSystem.removePath(getDocumentDirectory(id));
    throw error;
  }
}

function readPlainText(bytes: Uint8Array): { text: string } | TextImportFailure {
  // trim also removes a byte order mark.
  const text = strFromU8(bytes).replace(/\r\n?/g, '\n').trim();
  return text.includes('\ufffd') || text.includes('\0') ? { error: 'not-utf8' } : { text };
}

/** A note's body is Markdown, in which an unescaped "2*3*4" would read as "234". */
async function escapePlainText(text: string): Promise<string> {
  const { convertTextToNoteBody } = await import('../../domain/notes/noteLines');
  return convertTextToNoteBody(text);
}
