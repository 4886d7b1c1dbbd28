import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  createPresentation,
  createSlide,
  type Slide,
} from '../../src/domain/presentation/Presentation';
import { writePptx } from '../../src/formats/pptx/writePptx';

export const FIRST_SLIDE_PATH = 'ppt/slides/slide1.xml';

export function createPptx(...slideFields: Partial<Slide>[]): Promise<Uint8Array> {
  const presentation = createPresentation(slideFields.map(fields => createSlide(fields)));
  return writePptx(presentation, {
    title: 'Test',
    readImage: async fileName => strToU8(`JPEG ${fileName}`),
  });
}

export function replaceInPart(
  bytes: Uint8Array,
  path: string,
  pattern: string | RegExp,
  replacement: string,
): Uint8Array {
  const parts = unzipSync(bytes);
  const xml = strFromU8(parts[path]).replace(pattern, replacement);
  return zipSync({ ...parts, [path]: strToU8(xml) }, { level: 0 });
}

/** Returns a PPTX of one slide that also holds shapeXml. */
export async function createPptxWithShape(shapeXml: string): Promise<Uint8Array> {
  const bytes = await createPptx({ title: 'Costs', notes: 'Speak slowly' });
  return replaceInPart(bytes, FIRST_SLIDE_PATH, '</p:spTree>', `${shapeXml}</p:spTree>`);
}
