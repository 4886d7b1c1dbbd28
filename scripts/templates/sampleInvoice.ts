import type { FormInputs } from '../../src/domain/forms/FormDefinition';
import { createInvoice } from '../../src/domain/invoice/createInvoice';
import { type GeneratedInvoice, generateInvoice } from '../../src/domain/invoice/generateInvoice';
import type { Invoice, InvoiceLine } from '../../src/domain/invoice/Invoice';
import type { TemplateContext } from '../../src/domain/templates/Scope';
import { SAMPLE_DATE, SAMPLE_PROFILE } from './loadSamples';

export const SAMPLE_CONTEXT: TemplateContext = { language: 'en', today: SAMPLE_DATE };
export const REGISTERED_PROFILE = {
  ...SAMPLE_PROFILE,
  iban: 'CH4431999123000889012',
  vatNumber: 'CHE-123.456.788',
};
export const SAMPLE_CUSTOMER = {
  name: 'Müller & Söhne AG',
  street: 'Marktgasse',
  buildingNumber: '12',
  postalCode: '3011',
  town: 'Bern',
  countryCode: 'CH',
};

/** Returns a complete invoice. Unless changed, each line is 2 × CHF 100 at 8.1 %. */
export function createSampleInvoice(
  inputChanges: FormInputs = {},
  lineChanges: readonly Partial<InvoiceLine>[] = [{}],
): Invoice {
  const invoice = createInvoice({
    documentType: 'invoice',
    defaults: { today: SAMPLE_DATE, senderProfile: REGISTERED_PROFILE },
    summaries: [],
    createId: () => crypto.randomUUID(),
  });
  const lines = lineChanges.map(changes => ({
    id: crypto.randomUUID(),
    description: 'Beratung',
    qty: '2',
    unitPrice: '100',
    vatRate: '8.1',
    ...changes,
  }));
  return {
    ...invoice,
    inputs: { ...invoice.inputs, recipient: SAMPLE_CUSTOMER, ...inputChanges },
    lines,
  };
}

export function createLongInvoice(lineCount: number): Invoice {
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    description: `Beratung, Auftrag ${index + 1}`,
    unitPrice: `${100 + index}.35`,
  }));
  return createSampleInvoice({}, lines);
}

export function generateSampleInvoice(
  invoice: Invoice,
  context = SAMPLE_CONTEXT,
): GeneratedInvoice {
  const generatedInvoice = generateInvoice(invoice, context);
  if (!generatedInvoice)
    throw new Error(`Invalid sample invoice: inputs=${JSON.stringify(invoice.inputs)}`);
  return generatedInvoice;
}
