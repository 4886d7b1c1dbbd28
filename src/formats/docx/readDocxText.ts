import { decode } from 'html-entities';
import mammoth from 'mammoth';
import { readZipEntries } from '../zip/readZipEntries';

/** Parsing holds the XML in memory many times over. */
const MAX_XML_BYTE_COUNT = 20_000_000;

/** Returns the text of a DOCX file's body, tables and footnotes, without headers and footers. */
export async function readDocxText(
  bytes: Uint8Array,
): Promise<{ text: string } | { error: 'damaged' | 'too-large' }> {
  try {
    if ((await countXmlBytes(bytes)) > MAX_XML_BYTE_COUNT) return { error: 'too-large' };
    const arrayBuffer = new Uint8Array(bytes).buffer;
    // mammoth's Node.js build reads `buffer`, and the build that Metro selects reads `arrayBuffer`.
    const input = { arrayBuffer, buffer: arrayBuffer };
    // extractRawText drops line breaks, which joins the lines of an address into one word.
    const { value: html } = await mammoth.convertToHtml(input, {
      includeEmbeddedStyleMap: false,
      convertImage: mammoth.images.imgElement(async () => ({ src: '' })),
    });
    return { text: convertHtmlToText(html) };
  } catch {
    // These steps work in memory, so only the file's structure makes them fail.
    return { error: 'damaged' };
  }
}

async function countXmlBytes(bytes: Uint8Array): Promise<number> {
  const entries = await readZipEntries({
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  });
  return entries
    .filter(entry => entry.name.endsWith('.xml'))
    .reduce((sum, entry) => sum + entry.byteCount, 0);
}

/** html is mammoth's output, which escapes every angle bracket of the text. */
function convertHtmlToText(html: string): string {
  const text = html
    .replace(/(<\/p>)?<\/t[dh]>/g, '\t')
    .replace(/\t?<\/tr>|<br \/>/g, '\n')
    .replace(/<li[^>]*>/g, '\n- ')
    .replace(/<\/(p|h\d|ul|ol|table)>/g, '\n\n')
    .replace(/<[^>]*>/g, '')
    .replace(/\n{3,}/g, '\n\n');
  return decode(text).trim();
}
