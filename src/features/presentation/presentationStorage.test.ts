import { createTestStorage } from '../../../test/support/createTestStorage';
import {
  deleteDocument,
  DOCUMENTS_DIRECTORY,
  getDocument,
  queryDocuments,
} from '../../database/documents';
import { createPresentation, createSlide } from '../../domain/presentation/Presentation';
import { MAX_PPTX_BYTE_COUNT } from '../../formats/pptx/readPptx';
import {
  getImagePath,
  importPresentation,
  removeUnusedImages,
  savePresentation,
  storeNewPresentation,
} from './presentationStorage';

test('Files search finds a word of the speaker notes', async () => {
  const storage = await createTestStorage();
  await storeNewPresentation(storage, 'Meeting', [createSlide({ notes: 'Nebenkosten' })]);
  expect(await queryDocuments(storage.database, { searchText: 'kosten', limit: 5 })).toHaveLength(
    1,
  );
});

test.each([
  ['', 'Offer'],
  ['Meeting', 'Meeting'],
])('typing a first slide title turns the document title %j into %j', async (title, expected) => {
  const storage = await createTestStorage();
  const documentId = await storeNewPresentation(storage, title, [createSlide()]);
  await savePresentation(
    storage,
    documentId,
    createPresentation([createSlide({ title: 'Offer' })]),
  );
  expect(await getDocument(storage.database, documentId)).toMatchObject({ title: expected });
});

test('a save after deletion does not restore the document', async () => {
  const storage = await createTestStorage();
  const documentId = await storeNewPresentation(storage, 'Meeting', [createSlide()]);
  await deleteDocument(storage, documentId);
  await savePresentation(storage, documentId, createPresentation([createSlide()]));
  expect(await getDocument(storage.database, documentId)).toBeNull();
});

test('a file over MAX_PPTX_BYTE_COUNT is refused without being read', async () => {
  const file = { path: 'missing', name: 'a.pptx', byteCount: MAX_PPTX_BYTE_COUNT + 1 };
  expect(await importPresentation(await createTestStorage(), file)).toEqual({ error: 'too-large' });
});

test('removeUnusedImages removes only the image that a kill before autosave left', async () => {
  const { fileSystem } = await createTestStorage();
  await fileSystem.writeFile(getImagePath('id', 'used.jpg'), 'JPEG');
  await fileSystem.writeFile(getImagePath('id', 'unused.jpg'), 'JPEG');
  const slide = createSlide({ image: { fileName: 'used.jpg', aspectRatio: 1 } });
  await removeUnusedImages(fileSystem, 'id', createPresentation([slide]));
  expect(await fileSystem.listFiles(DOCUMENTS_DIRECTORY)).toEqual([getImagePath('id', 'used.jpg')]);
});
