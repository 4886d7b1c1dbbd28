import { useTranslation } from 'react-i18next';
import type { InvoiceState } from '../../domain/invoice/describeInvoice';
import type { DocumentType } from '../../domain/invoice/Invoice';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';

const STATE_COLORS: Record<InvoiceState, ColorName> = {
  draft: 'secondaryText',
  open: 'text',
  overdue: 'accent',
  closed: 'success',
};

export function StateLabel({
  documentType,
  state,
}: {
  documentType: DocumentType;
  state: InvoiceState;
}) {
  const { t } = useTranslation('invoices');
  return (
    <Text variant="label" color={STATE_COLORS[state]}>
      {t(`${documentType}.states.${state}`)}
    </Text>
  );
}
