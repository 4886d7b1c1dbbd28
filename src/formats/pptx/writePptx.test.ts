import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { createPptx, FIRST_SLIDE_PATH } from '../../../test/support/createPptx';
import type { Slide } from '../../domain/presentation/Presentation';
import { parseXml } from '../officeXml/xml';
import { readPptx } from './readPptx';
import { readShapes } from './readShapes';

const IMAGE = { fileName: 'a.jpg', aspectRatio: 1 };

async function writeSlideXml(fields: Partial<Slide>): Promise<string> {
  return strFromU8(unzipSync(await createPptx(fields))[FIRST_SLIDE_PATH]);
}

test('the title and the bullets are placeholders', async () => {
  const shapes = readShapes(parseXml(await writeSlideXml({ title: 'Costs', text: 'Rent' })));
  expect(shapes.slice(0, 2)).toEqual([
    { placeholderType: 'title', text: 'Costs' },
    { placeholderType: 'body', text: 'Rent' },
  ]);
});

test('an image keeps its aspect ratio', async () => {
  expect(await writeSlideXml({ layout: 'image', image: IMAGE })).toMatch(
    /<p:pic>[^]*<a:ext cx="(\d+)" cy="\1"/,
  );
});

test('each image part holds the content of its file', async () => {
  const bytes = await createPptx(
    { layout: 'image', image: IMAGE },
    { layout: 'image', image: { ...IMAGE, fileName: 'b.jpg' } },
  );
  const parts = unzipSync(bytes, { filter: entry => /\.jpe?g$/.test(entry.name) });
  expect(Object.values(parts).map(part => strFromU8(part))).toEqual(['JPEG a.jpg', 'JPEG b.jpg']);
});

test('an image that the layout hides is not exported', async () => {
  const paths = Object.keys(unzipSync(await createPptx({ layout: 'bullets', image: IMAGE })));
  expect(paths.filter(path => /\.jpe?g$/.test(path))).toEqual([]);
});

test('control characters that XML forbids are removed', async () => {
  expect(await writeSlideXml({ title: 'Re\u0001nt' })).toContain('<a:t>Rent</a:t>');
});

test('the text and the notes survive an export and an import', async () => {
  const line = fc.string({
    unit: fc.constantFrom(...'aZüĐж’<>&"\'$😀', '&amp;', ']]>'),
    minLength: 1,
  });
  const lines = fc.array(line, { minLength: 1, maxLength: 3 }).map(items => items.join('\n'));
  const slide = fc.record({
    layout: fc.constant('twoColumns' as const),
    title: line,
    text: lines,
    rightText: lines,
    notes: lines,
  });
  await fc.assert(
    fc.asyncProperty(slide, async fields => {
      expect(await readPptx(await createPptx(fields))).toMatchObject({
        slides: [fields],
        omissions: [],
      });
    }),
    { numRuns: 20 },
  );
});
