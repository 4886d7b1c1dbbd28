import { useTranslation } from 'react-i18next';
import { UNKNOWN_VAT_RATE } from '../../../content/invoices/template';
import { useToday } from '../../common/deadlines/useToday';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { getPricing, type Totals } from '../../domain/invoice/calculateTotals';
import { getIssueDate } from '../../domain/invoice/describeInvoice';
import { formatVatRate } from '../../domain/invoice/invoiceValues';
import { hasUnknownVatRate } from '../../domain/invoice/priceLines';
import { formatAmount } from '../../domain/money';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { AmountRow } from './AmountRow';

/** Renders nothing for a document without VAT. */
export function VatSummary({ totals, inputs }: { totals: Totals; inputs: FormInputs }) {
  const { t } = useTranslation('invoices');
  const localize = useTextLocalizer();
  const today = useToday();
  const { isVatIncluded } = getPricing(inputs);
  if (totals.vatGroups.length === 0) return null;
  return (
    <Column gap="xs">
      {!isVatIncluded && (
        <AmountRow
          color="secondaryText"
          label={t('subtotal')}
          amount={formatAmount(totals.subtotalCents)}
        />
      )}
      {totals.vatGroups.map(({ vatRate, vatCents }) => (
        <AmountRow
          key={vatRate}
          color="secondaryText"
          label={t(isVatIncluded ? 'includedVat' : 'vat', { vatRate: formatVatRate(vatRate) })}
          amount={formatAmount(vatCents)}
        />
      ))}
      {hasUnknownVatRate(totals, getIssueDate({ inputs }) ?? today) && (
        <Banner tone="warning" text={localize(UNKNOWN_VAT_RATE)} />
      )}
    </Column>
  );
}
