import fc from 'fast-check';
import { createNoteDocument } from './createNoteDocument';
import { changeLineText, deleteBeforeLine, toggleLineCheck, toggleLineStyle } from './editNote';
import { formatNote, type Note, parseNote } from './note';
import { convertNoteBodyToText, convertTextToNoteBody, getLineText } from './noteLines';

const FRAGMENTS = [
  'a',
  'Ж',
  '😀',
  ' ',
  '\t',
  '*',
  '**',
  '_',
  '`',
  '```',
  '\\',
  '# ',
  '- ',
  '[x] ',
  '1. ',
  '> ',
  '|',
  '---',
  '<b>',
  '[a](b)',
  '&amp;',
];
const lineArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS) });
const bodyArbitrary = fc.string({
  unit: fc.constantFrom(...FRAGMENTS, '\n'),
  maxLength: 40,
  size: 'max',
});

const openNote = (body: string) => parseNote({ title: 'Title', body });
const getBody = (note: Note) => formatNote(note).body;
const typeText = (body: string, lineId: number, text: string) =>
  getBody(changeLineText(openNote(body), lineId, text));

describe('storage', () => {
  test('opening and saving keeps any body unchanged', () => {
    fc.assert(
      fc.property(bodyArbitrary, body => expect(getBody(openNote(body))).toBe(body)),
      { numRuns: 2000 },
    );
  });

  test('reads Windows line endings as line feeds', () => {
    expect(getBody(openNote('*a*\r\nb'))).toBe('*a*\nb');
  });

  test('typed text reads the same after reopening', () => {
    const initialBodyArbitrary = fc.constantFrom('x', '- x', '- [ ] x', '## x', 'a **a** *a*');
    fc.assert(
      fc.property(initialBodyArbitrary, lineArbitrary, (body, text) => {
        expect(
          openNote(typeText(body, 0, text))
            .lines.map(getLineText)[0]
            ?.trim(),
        ).toBe(text.trim());
      }),
      { numRuns: 3000 },
    );
  });

  test('plain text survives its conversion to a body', () => {
    fc.assert(
      fc.property(bodyArbitrary, text =>
        expect(convertNoteBodyToText(convertTextToNoteBody(text))).toBe(text),
      ),
      { numRuns: 2000 },
    );
  });

  test('a note without a title is named after its first line', () => {
    expect(formatNote(parseNote({ title: '', body: '\n- [ ] Call **Anna**' })).title).toBe(
      'Call Anna',
    );
  });

  test('a title that was taken from the first line follows that line', () => {
    const note = parseNote({ title: 'Call', body: 'Call' });
    expect(formatNote(changeLineText(note, 0, 'Call Anna')).title).toBe('Call Anna');
  });
});

describe('typing', () => {
  test.each([
    ['keeps the emphasis of an edited line', 'In **30 days**.', 'In 300 days.', 'In **300 days**.'],
    [
      'keeps the address of a link',
      '[Law](https://a.ch)',
      '[Law](https://a.ch)!',
      '[Law](https://a.ch)!',
    ],
    ['leaves a German date a paragraph', '31', '31. März', '31\\. März'],
    ['starts a list with a hyphen and a space', '-', '- ', '- '],
    ['continues a checklist with an open item', '- [x] a', 'a\n', '- [x] a\n- [ ] '],
    ['continues a heading with a paragraph', '## ab', 'a\nb', '## a\nb'],
    ['ends a list at an empty item', '- ', '\n', ''],
    ['moves a tick down with its text', '- [x] a', '\na', '- [ ] \n- [x] a'],
    ['renumbers the following items', '1. a\n2. b', 'a\n', '1. a\n2. \n3. b'],
    ['does not renumber a following date', '1. a\n31. März', 'a\n', '1. a\n2. \n31. März'],
    ['makes an item of each pasted line', '- ', 'a\r\nb\r\nc', '- a\n- b\n- c'],
  ])('%s', (_, body, text, expectedBody) => {
    expect(typeText(body, 0, text)).toBe(expectedBody);
  });

  test('a line break moves the caret to the start of the new line', () => {
    const { caret, lines } = changeLineText(openNote('ab'), 0, 'a\nb');
    expect(caret).toEqual({ lineId: lines[1]?.id, offset: 0 });
  });
});

describe('line commands', () => {
  test('Backspace first removes the bullet', () => {
    expect(getBody(deleteBeforeLine(openNote('a\n- b'), 1))).toBe('a\nb');
  });

  test('Backspace joins a paragraph to the previous line', () => {
    expect(getBody(deleteBeforeLine(openNote('- a\nb'), 1))).toBe('- ab');
  });

  test('a numbered item counts on from the previous one', () => {
    expect(getBody(toggleLineStyle(openNote('4. a\nb'), 1, 'numbered'))).toBe('4. a\n5. b');
  });

  test('selecting the current style removes it', () => {
    expect(getBody(toggleLineStyle(openNote('### a'), 0, 'heading'))).toBe('a');
  });

  test('a ticked item can be opened again', () => {
    expect(getBody(toggleLineCheck(openNote('  * [X] a'), 0))).toBe('  - [ ] a');
  });
});

describe('export', () => {
  const createBlocks = (body: string) =>
    createNoteDocument({ title: 'Title', body }, 'en').blocks.slice(1);

  test('keeps the written numbers of a list', () => {
    expect(createBlocks('1. April\n31. Mai')).toMatchObject([
      { startNumber: 1 },
      { startNumber: 31 },
    ]);
  });

  test('keeps a paragraph out of the list above it', () => {
    expect(createBlocks('- a\nb')).toMatchObject([{ type: 'list' }, { type: 'paragraph' }]);
  });

  test('writes a table as a table', () => {
    expect(createBlocks('| a | b |\n|---|---|\n| 1 | 2 |')).toMatchObject([{ type: 'table' }]);
  });
});
