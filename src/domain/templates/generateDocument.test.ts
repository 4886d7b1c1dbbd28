import { generateText } from './generateDocument';
import { defineTemplate } from './Template';

const CONTEXT = { language: 'en', today: '2027-01-08' } as const;

const template = defineTemplate({
  fields: {
    isLandlord: { kind: 'boolean', label: 'Landlord' },
    photo: { kind: 'photo', label: 'Photo', isOptional: true },
    costs: {
      kind: 'group',
      label: 'Costs',
      itemLabel: 'Cost',
      addLabel: 'Add',
      fields: { amount: { kind: 'money', label: 'Amount' } },
    },
  },
  checklist: { when: { isLandlord: true }, content: ['Use the official form.'] },
  content: [
    { rows: [], photo: 'photo' },
    { table: 'costs', columns: [{ header: 'Amount', cell: '{amount}' }] },
  ],
  nextSteps: [],
});

test('a checklist replaces the content and is locked', () => {
  expect(generateText(template, { isLandlord: true }, CONTEXT).blocks).toEqual([
    { type: 'paragraph', text: 'Use the official form.', isLocked: true },
  ]);
});

test('a table has one formatted row for each item', () => {
  const { blocks } = generateText(template, { costs: [{ amount: 500 }, { amount: 5 }] }, CONTEXT);
  expect(blocks).toMatchObject([{ rows: [['CHF\u00a05.00'], ['CHF\u00a00.05']] }]);
});

test('a photo keeps its aspect ratio', () => {
  const photo = { jpegBase64: '', aspectRatio: 0.8 };
  expect(generateText(template, { photo, costs: [] }, CONTEXT).blocks).toMatchObject([
    { widthMm: 36, heightMm: 45 },
  ]);
});
