import { toByteArray } from 'base64-js';

/** Liberation Sans, which covers Latin and Cyrillic. `npm run generate` writes these modules. */
const FONT_IMPORTS = {
  regular: () => import('../../../generated/fonts/LiberationSans-Regular.json'),
  bold: () => import('../../../generated/fonts/LiberationSans-Bold.json'),
  italic: () => import('../../../generated/fonts/LiberationSans-Italic.json'),
  boldItalic: () => import('../../../generated/fonts/LiberationSans-BoldItalic.json'),
};

export type FontFace = keyof typeof FONT_IMPORTS;

const bytesByFace = new Map<FontFace, Uint8Array>();

/** Returns the TrueType file of face. The bytes are cached and must not be modified. */
export async function loadFontBytes(face: FontFace): Promise<Uint8Array> {
  const bytes = bytesByFace.get(face) ?? toByteArray((await FONT_IMPORTS[face]()).default.base64);
  bytesByFace.set(face, bytes);
  return bytes;
}
