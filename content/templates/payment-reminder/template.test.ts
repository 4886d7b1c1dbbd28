import type { FormInputs } from '../../../src/domain/forms/FormDefinition';
import { generateSample, listErrorPaths } from '../../../test/support/templateSamples';

const TEMPLATE_ID = 'payment-reminder';

async function findQrBill(changes: FormInputs) {
  const { model } = await generateSample(TEMPLATE_ID, changes);
  return model.blocks.find(block => block.type === 'qrBill')?.bill;
}

test('claims neither interest nor a fee by default', async () => {
  expect((await findQrBill({}))?.amount).toBe('2400.00');
});

test('adds 5 % interest up to the date of the letter to the payment part', async () => {
  expect((await findQrBill({ principal: '1000', defaultDate: '8.1.26' }))?.amount).toBe('1050.00');
});

test('sets a new due date ten days after the letter', async () => {
  expect((await generateSample(TEMPLATE_ID)).text).toContain('by 18.01.2027');
});

test('deducts a part payment', async () => {
  expect((await findQrBill({ payments: [{ date: '1.12.26', amount: '400' }] }))?.amount).toBe(
    '2000.00',
  );
});

test('has no payment part without an IBAN', async () => {
  expect(await findQrBill({ iban: '' })).toBeUndefined();
});

test('names no francs in a reminder in EUR', async () => {
  const { text } = await generateSample(TEMPLATE_ID, { currency: 'EUR', agreedFee: '20' });
  expect(text.match(/EUR|CHF/g)).toEqual(['EUR', 'EUR']);
});

test('rejects an invoice that is not overdue', async () => {
  expect(await listErrorPaths(TEMPLATE_ID, { dueDate: '8.1.27' })).toEqual(['dueDate']);
});

test('rejects an invoice that payments have settled', async () => {
  expect(
    await listErrorPaths(TEMPLATE_ID, { payments: [{ date: '1.12.26', amount: '2400' }] }),
  ).toEqual(['payments']);
});
