import { INVOICE_FIELDS } from '../../../content/invoices/fields';
import { INVOICE_TEMPLATE } from '../../../content/invoices/template';
import { defineForm, type RuleIssue } from '../forms/FormDefinition';
import { createTemplateForm } from '../templates/generateDocument';
import type { TemplateContext } from '../templates/Scope';
import type { InvoiceLine } from './Invoice';
import { getRuleValues } from './invoiceValues';
import { priceLines } from './priceLines';

const DUPLICATE_NUMBER: RuleIssue = {
  path: 'invoiceNumber',
  severity: 'error',
  message: [
    'This number is already in use. Choose another.',
    'Diese Nummer ist schon vergeben. Wählen Sie eine andere.',
    'Ce numéro est déjà utilisé. Choisissez-en un autre.',
    'Questo numero è già in uso. Ne scelga un altro.',
    'Этот номер уже занят. Выберите другой.',
    'Ovaj broj je već iskorišćen. Izaberite drugi.',
  ],
};

/** lines are not form inputs, because Formik copies all of its initial values on every render. */
export function createInvoiceForm(
  lines: readonly InvoiceLine[],
  context: TemplateContext,
  usedNumbers: ReadonlySet<string> = new Set(),
) {
  const { checkValues } = createTemplateForm(INVOICE_TEMPLATE, context);
  return defineForm({
    fields: INVOICE_FIELDS,
    checkValues(values) {
      const issues = checkValues?.(getRuleValues(values, priceLines(lines, values))) ?? [];
      return usedNumbers.has(values.invoiceNumber) ? [...issues, DUPLICATE_NUMBER] : issues;
    },
  });
}
