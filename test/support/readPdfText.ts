import type * as Pdfjs from 'pdfjs-dist';

// pdfjs-dist is an ES module, which Jest's sandbox cannot load.
const requireOutsideSandbox = process.getBuiltinModule('module').createRequire(__filename);

/** Returns the text of each page as PDF.js extracts it, with each run of white space as one space. */
export async function readPdfPageTexts(bytes: Uint8Array): Promise<string[]> {
  const pdfjs = requireOutsideSandbox('pdfjs-dist/legacy/build/pdf.mjs') as typeof Pdfjs;
  const pdf = await pdfjs.getDocument({ data: Array.from(bytes), verbosity: 0 }).promise;
  try {
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
      const texts = items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
      pageTexts.push(texts.join('').replace(/\s+/g, ' ').trim());
    }
    return pageTexts;
  } finally {
    await pdf.destroy();
  }
}

export async function readPdfText(bytes: Uint8Array): Promise<string> {
  return (await readPdfPageTexts(bytes)).join('\n');
}
