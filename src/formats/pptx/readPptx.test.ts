import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { createBudgetXlsx } from '../../../test/support/createBudgetXlsx';
import {
  createPptx,
  createPptxWithShape,
  FIRST_SLIDE_PATH,
  replaceInPart,
} from '../../../test/support/createPptx';
import { MAX_SLIDE_COUNT } from '../../domain/presentation/Presentation';
import { MAX_XML_BYTE_COUNT, readPptx } from './readPptx';

const MAIN_PATH = 'ppt/presentation.xml';
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const createParagraph = (text: string, properties = '') =>
  `<a:p>${properties}<a:r><a:t>${text}</a:t></a:r></a:p>`;
const createShape = (paragraphs: string) => `<p:sp><p:txBody>${paragraphs}</p:txBody></p:sp>`;
const readShape = async (shapeXml: string) => readPptx(await createPptxWithShape(shapeXml));

test('slides follow the order of the slide list, not of the file names', async () => {
  const bytes = await createPptx({ title: 'A' }, { title: 'B' });
  const swapped = replaceInPart(bytes, MAIN_PATH, /(<p:sldId [^>]+>)(<p:sldId [^>]+>)/, '$2$1');
  expect(await readPptx(swapped)).toMatchObject({ slides: [{ title: 'B' }, { title: 'A' }] });
});

test('keeps the title layout', async () => {
  expect(await readPptx(await createPptx({ layout: 'title' }))).toMatchObject({
    slides: [{ layout: 'title' }],
  });
});

test('keeps list levels', async () => {
  const text = 'Costs\n  Heating\n    Oil';
  expect(await readPptx(await createPptx({ text }))).toMatchObject({ slides: [{ text }] });
});

test('writes automatic numbers as text', async () => {
  const numbering = '<a:pPr><a:buAutoNum type="arabicPeriod" startAt="3"/></a:pPr>';
  const shape = createShape(createParagraph('A', numbering) + createParagraph('B', numbering));
  expect(await readShape(shape)).toMatchObject({ slides: [{ text: '3. A\n4. B' }] });
});

test('reads the text of grouped shapes', async () => {
  const group = `<p:grpSp>${createShape(createParagraph('Grouped'))}</p:grpSp>`;
  expect(await readShape(group)).toMatchObject({ slides: [{ text: 'Grouped' }] });
});

test('reads a table row as one line', async () => {
  const cells = ['Rent', '1800'].map(
    text => `<a:tc><a:txBody>${createParagraph(text)}</a:txBody></a:tc>`,
  );
  const table = `<p:graphicFrame><a:tbl><a:tr>${cells.join('')}</a:tr></a:tbl></p:graphicFrame>`;
  expect(await readShape(table)).toMatchObject({ slides: [{ text: 'Rent | 1800' }] });
});

test.each([
  ['images', '<p:pic><a:blip/></p:pic>'],
  ['charts', '<p:graphicFrame><c:chart/></p:graphicFrame>'],
  ['shapes', '<p:sp/>'],
  ['media', '<p:pic><a:videoFile/></p:pic>'],
])('reports omitted %s with the slide number', async (kind, shapeXml) => {
  expect(await readShape(shapeXml)).toMatchObject({ omissions: [{ kind, slideNumbers: [1] }] });
});

test('an empty transition is no omission', async () => {
  expect(await readShape('<p:transition spd="slow"/>')).toMatchObject({ omissions: [] });
});

test('omits and reports a hidden slide', async () => {
  const bytes = await createPptx({ title: 'Internal' }, { title: 'Public' });
  expect(
    await readPptx(replaceInPart(bytes, FIRST_SLIDE_PATH, '<p:sld ', '<p:sld show="0" ')),
  ).toMatchObject({
    slides: [{ title: 'Public' }],
    omissions: [{ kind: 'hiddenSlides', slideNumbers: [1] }],
  });
});

test.each([
  [
    'an encrypted file',
    'password-protected',
    Uint8Array.from([...COMPOUND_FILE_SIGNATURE, ...Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  ['a PPT file', 'unsupported-format', Uint8Array.from(COMPOUND_FILE_SIGNATURE)],
  ['an XLSX file', 'unsupported-format', createBudgetXlsx()],
  ['an empty file', 'damaged', new Uint8Array()],
  ['a text file', 'damaged', strToU8('Slides')],
])('refuses %s as %s', async (_, error, bytes) => {
  expect(await readPptx(bytes)).toEqual({ error });
});

test('refuses a truncated file', async () => {
  expect(await readPptx((await createPptx({})).slice(0, -100))).toEqual({ error: 'damaged' });
});

test('refuses a file that lacks a listed slide', async () => {
  const entries = Object.entries(unzipSync(await createPptx({}, {})));
  const bytes = zipSync(Object.fromEntries(entries.filter(([path]) => path !== FIRST_SLIDE_PATH)));
  expect(await readPptx(bytes)).toEqual({ error: 'damaged' });
});

test('refuses more than MAX_SLIDE_COUNT slides', async () => {
  const bytes = replaceInPart(
    await createPptx({}),
    MAIN_PATH,
    /<p:sldId [^>]+>/,
    '$&'.repeat(MAX_SLIDE_COUNT + 1),
  );
  expect(await readPptx(bytes)).toEqual({ error: 'too-many-slides' });
});

test('refuses more than MAX_XML_BYTE_COUNT bytes of XML', async () => {
  const bytes = zipSync(
    { [FIRST_SLIDE_PATH]: new Uint8Array(MAX_XML_BYTE_COUNT + 1) },
    { level: 0 },
  );
  expect(await readPptx(bytes)).toEqual({ error: 'too-large' });
});

test('a slide with any changed byte is either read or refused as damaged', async () => {
  const parts = unzipSync(await createPptx({ title: 'Costs', text: 'Rent\n Heating' }));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(parts[FIRST_SLIDE_PATH].length - 1),
      fc.nat(255),
      async (offset, byte) => {
        const slideBytes = parts[FIRST_SLIDE_PATH].slice().fill(byte, offset, offset + 1);
        const result = await readPptx(
          zipSync({ ...parts, [FIRST_SLIDE_PATH]: slideBytes }, { level: 0 }),
        );
        expect(['damaged', 1]).toContain('error' in result ? result.error : result.slides.length);
      },
    ),
  );
});
