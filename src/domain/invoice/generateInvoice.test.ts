import {
  createSampleInvoice,
  generateSampleInvoice,
  SAMPLE_CONTEXT,
  SAMPLE_CUSTOMER,
} from '../../../scripts/templates/sampleInvoice';
import { ORDINARY_IBAN, QR_REFERENCE } from '../../../test/support/qrBills';
import { getPlainText } from '../document/getPlainText';
import { parseForm } from '../forms/parseForm';
import { LANGUAGES } from '../language';
import { createInvoiceForm } from './createInvoiceForm';
import { createInvoiceModel, generateInvoice } from './generateInvoice';

test('a sender who is not registered mentions no VAT', () => {
  const { model } = generateSampleInvoice(createSampleInvoice({ isVatRegistered: false }));
  expect(getPlainText(model)).not.toMatch(/MWST|%|216/);
});

test.each(['8.1', '8,10', '2.6', '3.8 %', '0'])('the VAT rate %s raises no warning', vatRate => {
  expect(generateSampleInvoice(createSampleInvoice({}, [{ vatRate }])).warnings).toEqual([]);
});

test('the lodging rate raises a warning after its last known day', () => {
  const invoice = createSampleInvoice({ issueDate: '1.1.28', dueDate: '1.2.28' }, [
    { vatRate: '3.8' },
  ]);
  expect(generateSampleInvoice(invoice).warnings.join()).toContain('not a current Swiss rate');
});

test.each([
  ['a foreign IBAN', { iban: 'DE89370400440532013000' }],
  ['a QR reference with an ordinary IBAN', { iban: ORDINARY_IBAN, reference: QR_REFERENCE }],
  ['EUR with a QR-IBAN', { currency: 'EUR' }],
  ['a Cyrillic customer', { recipient: { ...SAMPLE_CUSTOMER, name: 'Иван' } }],
])('%s replaces the payment part with a warning', (_, changes) => {
  const { model, warnings } = generateSampleInvoice(createSampleInvoice(changes));
  expect(model.blocks.map(block => block.type)).not.toContain('qrBill');
  expect(warnings.join()).toContain('No QR payment part');
});

test('a typographic apostrophe becomes a plain one in the payment part', () => {
  const { model } = generateSampleInvoice(
    createSampleInvoice({ recipient: { ...SAMPLE_CUSTOMER, name: 'L’Atelier' } }),
  );
  expect(model.blocks.at(-1)).toMatchObject({ bill: { debtor: { name: "L'Atelier" } } });
});

test('a quote has no payment details', () => {
  expect(
    getPlainText(generateSampleInvoice(createSampleInvoice({ documentType: 'quote' })).model),
  ).not.toContain('IBAN');
});

test('a negative total is an error', () => {
  expect(
    generateInvoice(createSampleInvoice({}, [{ unitPrice: '-1' }]), SAMPLE_CONTEXT),
  ).toBeNull();
});

test('a used number is an error', () => {
  const { inputs, lines } = createSampleInvoice();
  const { issues } = parseForm(
    createInvoiceForm(lines, SAMPLE_CONTEXT, new Set(['2027-001'])),
    inputs,
  );
  expect(issues).toMatchObject([{ path: 'invoiceNumber', severity: 'error' }]);
});

describe.each(LANGUAGES)('in %s', language => {
  test.each([
    {},
    {
      isVatIncluded: true,
      vatNumber: '123',
      iban: 'CH00',
      servicePeriod: '2026',
      introduction: 'A',
      closingText: 'B',
    },
    { documentType: 'quote', isVatRegistered: false },
    { documentType: 'quote', priceType: 'fixed', isNonBinding: true, exclusions: 'C' },
  ])('the variant %# has no unfilled placeholder', changes => {
    const context = { ...SAMPLE_CONTEXT, language };
    const { values, warnings, nextSteps } = generateSampleInvoice(
      createSampleInvoice(changes),
      context,
    );
    const texts = [
      getPlainText(createInvoiceModel(values, context)),
      ...warnings,
      ...nextSteps.map(step => step.text),
    ];
    expect(texts.join()).not.toMatch(/[{}]|\*\*|undefined|NaN/);
  });
});
