import { z } from 'zod';
import { keyDetailsSchema } from './keyDetails';
import { joinLines, RECOGNITION_SCRIPTS } from './recognizedText';

/** At about 1 MB a photo, the PDF stays within the size that the PDF tools accept. */
export const MAX_SCAN_PAGE_COUNT = 50;

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const scanPageSchema = z.object({
  /** A JPEG in the document's directory. */
  fileName: z.string().regex(/^[\w-]+\.jpg$/),
  width: z.number(),
  height: z.number(),
  /** Null until the page has been recognized. */
  lines: z.array(z.array(z.object({ text: z.string(), box: boxSchema }))).nullable(),
  /** Overrides the recognized text: the user's correction, or the text of an imported PDF. */
  correctedText: z.string().nullable(),
});

/** The formData of a document of kind `scan`. */
export const scanSchema = z.object({
  script: z.enum(RECOGNITION_SCRIPTS),
  pages: z.array(scanPageSchema),
  keyDetails: keyDetailsSchema.nullable(),
});

export type ScanPage = z.infer<typeof scanPageSchema>;
export type Scan = z.infer<typeof scanSchema>;

export const EMPTY_SCAN: Scan = { script: 'latin', pages: [], keyDetails: null };

export function getPageText(page: ScanPage): string {
  return page.correctedText ?? joinLines(page.lines ?? []);
}

export function isRecognized(scan: Scan): boolean {
  return scan.pages.every(page => page.lines !== null);
}

export function updatePage(scan: Scan, fileName: string, fields: Partial<ScanPage>): Scan {
  return {
    ...scan,
    pages: scan.pages.map(page => (page.fileName === fileName ? { ...page, ...fields } : page)),
  };
}
