import { convertToHtml } from 'mammoth';
import { readDocxXml } from '../../../test/support/readDocxXml';
import type { Block } from '../../domain/document/DocumentModel';
import { renderDocx } from './renderDocx';

async function renderAsHtml(block: Block): Promise<string> {
  const bytes = await renderDocx({ title: 'Test', language: 'en', blocks: [block] });
  return (await convertToHtml({ buffer: Buffer.from(bytes) })).value;
}

test('uses a heading style', async () => {
  expect(await renderAsHtml({ type: 'heading', level: 2, text: 'Договор' })).toBe(
    '<h2>Договор</h2>',
  );
});

test('uses Word’s numbering for a list', async () => {
  expect(await renderAsHtml({ type: 'list', style: 'numbered', items: [{ text: 'First' }] })).toBe(
    '<ol><li>First</li></ol>',
  );
});

test('marks the first row of a table as its repeated header', async () => {
  expect(
    await renderAsHtml({ type: 'table', columns: [{ header: 'Name' }], rows: [['Marjanović']] }),
  ).toMatch(/<thead>.*Name.*<\/thead>.*Marjanović/);
});

test('escapes markup and drops control characters', async () => {
  expect(await renderAsHtml({ type: 'paragraph', text: '=A1 <w:p> &\u0000\u000b\ud800' })).toBe(
    '<p>=A1 &lt;w:p&gt; &amp;</p>',
  );
});

test('embeds an image with its description', async () => {
  const html = await renderAsHtml({
    type: 'image',
    jpegBase64: '/9j/2Q==',
    widthMm: 35,
    heightMm: 45,
    description: 'Photo',
  });
  expect(html).toContain('<img alt="Photo" src="data:image/jpeg;base64,/9j/2Q==" />');
});

test('uses proportional line spacing, so that an image is not clipped', async () => {
  const bytes = await renderDocx({ title: 'Test', language: 'en', blocks: [] });
  expect(readDocxXml(bytes, 'word/styles.xml')).toMatch(/w:lineRule="auto".*<\/w:pPrDefault>/);
});

test('numbers the pages with fields', async () => {
  const bytes = await renderDocx({ title: 'Test', language: 'en', blocks: [] });
  expect(readDocxXml(bytes, 'word/footer1.xml')).toMatch(/PAGE.*NUMPAGES/);
});
