import { screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createSilentAudio } from '../../dev/voice/createSilentAudio';
import {
  createSampleDocument,
  createSampleInputs,
  SAMPLE_DATE,
} from '../../scripts/templates/loadSamples';
import { createSampleInvoice } from '../../scripts/templates/sampleInvoice';
import { getPagePath } from '../../src/common/pdf/scanStorage';
import {
  createRecording,
  getPartPath,
  openRecording,
} from '../../src/common/recording/recordingStorage';
import {
  createDocument,
  type NewDocument,
  queryDocuments,
  updateDocument,
} from '../../src/database/documents';
import { loadInvoice, saveInvoice } from '../../src/database/invoices';
import type { FormInputs } from '../../src/domain/forms/FormDefinition';
import { createPresentation, createSlide } from '../../src/domain/presentation/Presentation';
import { EMPTY_SCAN } from '../../src/domain/scanning/scan';
import { createWorkbook } from '../../src/domain/spreadsheet/Workbook';
import { loadTemplate } from '../../src/domain/templates/catalog';
import { createSpreadsheet } from '../../src/features/spreadsheet/spreadsheetStorage';
import { renderDocx } from '../../src/formats/docx/renderDocx';
import { createTestStorage } from '../support/createTestStorage';
import { drawPageImage } from '../support/drawPageImage';
import { openFiles, readSharedText, waitForSharedFile } from '../support/files';
import { readPdfText } from '../support/readPdfText';
import { fillField, pressButton } from '../support/renderApp';

const NOTE: NewDocument = {
  id: 'note',
  kind: 'note',
  title: 'Flat',
  body: 'Änderung im Mietvertrag',
};
const SCAN: NewDocument = { id: 'scan', kind: 'scan', title: 'Letter' };

const queryRows = () => screen.queryAllByRole('button', { name: /^Actions for/ });

async function shareOnlyFile() {
  await pressButton(/^Actions for/);
  await pressButton('Share');
}

async function createTemplateDocument(
  templateId: string,
  changes?: FormInputs,
): Promise<NewDocument> {
  const template = await loadTemplate(templateId);
  const inputs = createSampleInputs(template, changes);
  const { blocks, language } = createSampleDocument(template, inputs, 'en');
  const output = { inputs, blocks, language, generatedDate: SAMPLE_DATE, isEdited: false };
  return { id: 'draft', kind: 'pdf', title: 'Draft', templateId, formData: { inputs, output } };
}

describe('the list', () => {
  test('finds a part of a word in the text, without diacritics', async () => {
    await openFiles([NOTE, SCAN]);
    await fillField('Search files', 'anderung vertrag');
    await waitFor(() => expect(queryRows()).toHaveLength(1));
    expect(screen.getByText('Flat')).toBeOnTheScreen();
  });

  test('finds a document far below the first pages', async () => {
    const storage = await createTestStorage();
    await createDocument(storage, NOTE);
    storage.clock.advanceTime(1000);
    for (let index = 0; index < 20; index++)
      await createDocument(storage, { ...SCAN, id: `scan-${index}` });
    expect(
      await queryDocuments(storage.database, { searchText: 'vertrag', limit: 1 }),
    ).toMatchObject([{ id: 'note' }]);
  });

  test('filters by kind', async () => {
    await openFiles([NOTE, SCAN]);
    await pressButton('Scans');
    await waitFor(() => expect(queryRows()).toHaveLength(1));
    expect(screen.getByText('Letter')).toBeOnTheScreen();
  });

  test('renames a file', async () => {
    await openFiles([NOTE]);
    await pressButton('Actions for Flat');
    await pressButton('Rename');
    await fillField('Title', 'Lease');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Actions for Lease' })).toBeOnTheScreen();
  });

  test('deletes a file after a confirmation', async () => {
    await openFiles([NOTE]);
    await pressButton('Actions for Flat');
    await pressButton('Delete');
    await screen.findByText('Delete “Flat”?');
    await pressButton('Delete');
    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  test('offers no translation for a file without text', async () => {
    await openFiles([SCAN]);
    await pressButton('Actions for Letter');
    await screen.findByRole('button', { name: 'Share' });
    expect(screen.queryByRole('button', { name: 'Translate' })).toBeNull();
  });
});

describe('import', () => {
  async function importFile(name: string, bytes: Uint8Array) {
    const { systemActions } = await openFiles([]);
    systemActions.fileToPick = { name, bytes };
    await pressButton('Import a file');
    await pressButton('PDF, Word or text file');
  }

  test('shows the text of a DOCX file', async () => {
    const blocks = [{ type: 'paragraph', text: 'The rent is due monthly.' }] as const;
    await importFile('Lease.docx', await renderDocx({ title: 'Lease', language: 'en', blocks }));
    expect(await screen.findByText('The rent is due monthly.')).toBeOnTheScreen();
  });

  test('explains a damaged file', async () => {
    await importFile('Lease.docx', strToU8('no archive'));
    expect(await screen.findByText(/damaged/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test.each([
    ['pdf', 'File.pdf'],
    ['docx', 'File.docx'],
    ['transcript', 'File.aac'],
  ] as const)('sends the stored file of kind %s as %s', async (kind, expectedName) => {
    const filePath = 'documents/file/content';
    const { systemActions } = await openFiles(
      [{ id: 'file', kind, title: 'File', filePath }],
      ({ fileSystem }) => fileSystem.writeFile(filePath, Uint8Array.of(1, 2)),
    );
    await shareOnlyFile();
    const { name, bytes } = await waitForSharedFile(systemActions);
    expect([name, ...bytes]).toEqual([expectedName, 1, 2]);
  });

  test('sends a will as a PDF with its header, without offering DOCX', async () => {
    const { systemActions } = await openFiles([await createTemplateDocument('will-draft')]);
    await shareOnlyFile();
    await pressButton('Share anyway');
    expect(await readSharedText(systemActions, readPdfText)).toContain(
      'DRAFT – must be copied by hand, dated and signed',
    );
  });

  test("says that a landlord's notice is only a checklist", async () => {
    await openFiles([
      await createTemplateDocument('termination-notice', { noticeGivenBy: 'landlord' }),
    ]);
    await shareOnlyFile();
    expect(await screen.findByText(/not a letter to send/)).toBeOnTheScreen();
  });

  test('opens the form of an unfinished draft', async () => {
    await openFiles([{ id: 'draft', kind: 'pdf', title: 'Draft', templateId: 'will-draft' }]);
    await shareOnlyFile();
    await pressButton('Open document');
    expect(await screen.findByRole('button', { name: 'Show preview' })).toBeOnTheScreen();
  });

  test('sends a corrected scan as a PDF with the correction', async () => {
    const page = {
      fileName: 'page.jpg',
      width: 1240,
      height: 1754,
      lines: [],
      correctedText: 'CHF 430.00',
    };
    const { systemActions } = await openFiles(
      [{ ...SCAN, formData: { ...EMPTY_SCAN, pages: [page] } }],
      async ({ fileSystem }) =>
        fileSystem.writeFile(getPagePath('scan', page), await drawPageImage('')),
    );
    await shareOnlyFile();
    expect(await readSharedText(systemActions, readPdfText)).toBe('CHF 430.00');
  });

  test('marks a shared draft invoice as open', async () => {
    const invoice = { ...createSampleInvoice(), status: 'draft' as const };
    const { database } = await openFiles([], services =>
      saveInvoice(services, { invoice, storedInvoice: null, uiLanguage: 'en' }),
    );
    await shareOnlyFile();
    await pressButton(/^PDF,/);
    await waitFor(async () =>
      expect(await loadInvoice(database, invoice.id)).toMatchObject({ status: 'open' }),
    );
  });

  test('sends a spreadsheet as XLSX', async () => {
    const { systemActions } = await openFiles([], services =>
      createSpreadsheet(services, 'Budget', createWorkbook('Sheet1')),
    );
    await shareOnlyFile();
    expect((await waitForSharedFile(systemActions)).name).toBe('Budget.xlsx');
  });

  test('sends a presentation as PPTX', async () => {
    const formData = createPresentation([createSlide({ title: 'Agenda' })]);
    const { systemActions } = await openFiles([
      { id: 'talk', kind: 'pptx', title: 'Talk', formData },
    ]);
    await shareOnlyFile();
    expect((await waitForSharedFile(systemActions)).name).toBe('Talk.pptx');
  });

  test('sends the transcript of a recording', async () => {
    const { systemActions } = await openFiles([], async services => {
      await createRecording(services, { id: 'meeting', title: 'Meeting', language: 'en' });
      await services.fileSystem.writeFile(getPartPath('meeting', 0), createSilentAudio(2));
      const { content } = await openRecording(services, 'meeting', null);
      const segments = content.segments.map(segment => ({ ...segment, text: 'We agree.' }));
      await updateDocument(services, 'meeting', { formData: { segments }, body: 'We agree.' });
    });
    await shareOnlyFile();
    await pressButton('Export as PDF or Word');
    await pressButton(/^PDF,/);
    expect(await readSharedText(systemActions, readPdfText)).toContain('We agree.');
  });
});
