import {
  createDocument,
  type DocumentStorage,
  getDocument,
  getDocumentDirectory,
  updateDocument,
} from '../../database/documents';
import { removeExtension } from '../../domain/fileTypes';
import {
  createPresentation,
  getPresentationText,
  getSlide,
  type Presentation,
  presentationSchema,
  type Slide,
} from '../../domain/presentation/Presentation';
import {
  MAX_PPTX_BYTE_COUNT,
  type PptxContent,
  type PptxFailure,
  readPptx,
} from '../../formats/pptx/readPptx';
import type { Cryptography } from '../../ports/Cryptography';
import type { FileSystem } from '../../ports/FileSystem';
import type { PickedFile } from '../../ports/SystemActions';

interface PresentationStorage extends DocumentStorage {
  cryptography: Cryptography;
}

export interface ImportedPresentation extends Pick<PptxContent, 'omissions'> {
  documentId: string;
}

/** Adds a presentation to Files and returns its id. */
export async function storeNewPresentation(
  storage: PresentationStorage,
  title: string,
  slides: Slide[],
): Promise<string> {
  const id = storage.cryptography.createUuid();
  await createDocument(storage, {
    id,
    kind: 'pptx',
    title,
    ...createContent(createPresentation(slides)),
  });
  return id;
}

/** The document's title follows the first slide's title for as long as the two are equal. */
export async function savePresentation(
  storage: DocumentStorage,
  documentId: string,
  presentation: Presentation,
): Promise<void> {
  const document = await getDocument(storage.database, documentId);
  // The editor also saves when it closes after its document was deleted.
  if (!document) return;
  const storedSlides = presentationSchema.parse(document.formData).slides;
  const hasOwnTitle = document.title !== getSlide(storedSlides, 0).title;
  const { title } = hasOwnTitle ? document : getSlide(presentation.slides, 0);
  await updateDocument(storage, documentId, { title, ...createContent(presentation) });
}

function createContent(presentation: Presentation) {
  return { formData: presentation, body: getPresentationText(presentation) };
}

export async function importPresentation(
  storage: PresentationStorage,
  file: PickedFile,
): Promise<ImportedPresentation | PptxFailure> {
  if (file.byteCount > MAX_PPTX_BYTE_COUNT) return { error: 'too-large' };
  const content = await readPptx(await storage.fileSystem.readBytes(file.path));
  if ('error' in content) return content;
  const documentId = await storeNewPresentation(
    storage,
    removeExtension(file.name),
    content.slides,
  );
  return { documentId, omissions: content.omissions };
}

export function getImagePath(documentId: string, fileName: string): string {
  return `${getDocumentDirectory(documentId)}/${fileName}`;
}

/** Call it only while no undo history exists, because undo can restore a removed image. */
export async function removeUnusedImages(
  fileSystem: FileSystem,
  documentId: string,
  { slides }: Presentation,
): Promise<void> {
  const usedPaths = slides.flatMap(({ image }) =>
    image ? getImagePath(documentId, image.fileName) : [],
  );
  for (const path of await fileSystem.listFiles(getDocumentDirectory(documentId))) {
    if (!usedPaths.includes(path)) await fileSystem.removePath(path);
  }
}
