import type { DocumentModel } from '../../../src/domain/document/DocumentModel';
import sampleFiles from './sampleFiles.json';

export const SAMPLE_TEXT = 'Kündigung Đorđević Договор';

export const SAMPLE_DOCUMENT: DocumentModel = {
  title: SAMPLE_TEXT,
  language: 'de',
  blocks: [
    { type: 'paragraph', text: SAMPLE_TEXT },
    { type: 'image', jpegBase64: sampleFiles.jpeg, widthMm: 20, heightMm: 20, description: '' },
  ],
};
