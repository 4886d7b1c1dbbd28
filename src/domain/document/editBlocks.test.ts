import type { Block } from './DocumentModel';
import { applyEdits } from './editBlocks';

test('an emptied paragraph is removed', () => {
  expect(applyEdits([{ type: 'paragraph', text: 'Old' }], { 0: [' '] })).toEqual([]);
});

test('a locked block cannot be changed', () => {
  const blocks: Block[] = [{ type: 'paragraph', text: 'Old', isLocked: true }];
  expect(applyEdits(blocks, { 0: [''] })).toEqual(blocks);
});

test('totals cannot be changed', () => {
  const blocks: Block[] = [
    { type: 'labelValues', isTotals: true, rows: [{ label: 'Total', value: '5' }] },
  ];
  expect(applyEdits(blocks, { 0: ['6'] })).toEqual(blocks);
});

test('an edit keeps the style of the runs around it', () => {
  const boldRun = { text: 'today', isBold: true };
  const blocks: Block[] = [{ type: 'paragraph', text: [{ text: 'Pay ' }, boldRun] }];
  expect(applyEdits(blocks, { 0: ['Please pay today'] })).toMatchObject([
    { text: [{ text: 'Please pay ' }, boldRun] },
  ]);
});
