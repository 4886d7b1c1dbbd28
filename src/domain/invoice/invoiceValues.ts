import type { INVOICE_FIELDS } from '../../../content/invoices/fields';
import { LABELS } from '../../../content/invoices/labels';
import type { UnknownValues } from '../forms/condition';
import type { FormValues } from '../forms/FormDefinition';
import { formatAmount, formatMoney, groupDigits } from '../money';
import { preparePayment } from '../qrBill/preparePayment';
import { findUidQuery, formatUid } from '../research/company';
import { MAX_AMOUNT_CENTS } from './calculateTotals';
import type { InvoiceLine } from './Invoice';
import { hasUnknownVatRate, type PricedLines, priceLines } from './priceLines';

export type InvoiceValues = FormValues<typeof INVOICE_FIELDS>;

/** Returns the values that the rules of INVOICE_TEMPLATE read. It runs after every keystroke. */
export function getRuleValues(values: InvoiceValues, pricedLines: PricedLines): UnknownValues {
  const { issueDate, dueDate, validUntilDate, vatNumber = '' } = values;
  const { totalCents, hasInvalidLine } = pricedLines;
  const uidQuery = findUidQuery(vatNumber);
  return {
    ...values,
    ...(values.documentType === 'invoice' && preparePayment({ ...values, totalCents })),
    uid: uidQuery?.kind === 'uid' ? formatUid(uidQuery.uid) : null,
    endsBeforeIssue: (dueDate ?? validUntilDate ?? issueDate) < issueDate,
    hasInvalidLine,
    hasUnknownVatRate: hasUnknownVatRate(pricedLines, issueDate),
    isTotalInRange: totalCents >= 0 && totalCents <= MAX_AMOUNT_CENTS,
  };
}

/** Returns the values that the content and the next steps of INVOICE_TEMPLATE read. */
export function getDocumentValues(
  values: InvoiceValues,
  lines: readonly InvoiceLine[],
): UnknownValues {
  const pricedLines = priceLines(lines, values);
  return {
    ...getRuleValues(values, pricedLines),
    documentName: LABELS[values.documentType],
    lineRows: pricedLines.validLines.map(line => ({
      description: line.description,
      quantity: groupDigits(String(line.quantity)),
      unitPrice: formatAmount(line.unitPriceCents),
      vatRate: line.vatRate === 0 ? '–' : formatVatRate(line.vatRate),
      amount: formatAmount(line.amountCents),
    })),
    vatRows: pricedLines.vatGroups.map(group => ({
      vatRate: formatVatRate(group.vatRate),
      base: formatAmount(group.baseCents),
      vat: formatAmount(group.vatCents),
    })),
    subtotal: formatAmount(pricedLines.subtotalCents),
    total: formatMoney(pricedLines.totalCents, values.currency),
  };
}

export function formatVatRate(percent: number | string): string {
  return `${percent}\u00a0%`;
}
