import { createFileName } from './fileTypes';

test('keeps Cyrillic letters and diacritics', () => {
  expect(createFileName('Договор Marjanović', 'pdf')).toBe('Договор Marjanović.pdf');
});

test('removes path separators', () => {
  expect(createFileName('../Miete 1/2027', 'pdf')).toBe('Miete 1 2027.pdf');
});

test('names a file with an empty title', () => {
  expect(createFileName(' ', 'docx')).toBe('document.docx');
});

test('keeps a long name within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('😀'.repeat(300), 'docx'))).toBeLessThanOrEqual(255);
});
