import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceLine } from '../../domain/invoice/Invoice';
import { formatVatRate } from '../../domain/invoice/invoiceValues';
import { type PricedLine, priceLine } from '../../domain/invoice/priceLines';
import { formatAmount } from '../../domain/money';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface LineRowProps {
  line: InvoiceLine;
  isVatRegistered: boolean;
  onEdit: (lineId: string) => void;
}

export const LineRow = memo(function LineRow({ line, isVatRegistered, onEdit }: LineRowProps) {
  const { t } = useTranslation('invoices');
  const pricedLine = priceLine(line, isVatRegistered);
  return (
    <ListRow
      title={line.description.trim() || t('lines.untitled')}
      subtitle={pricedLine ? formatCalculation(pricedLine) : t('lines.incomplete')}
      maxLineCount={2}
      accessory={
        pricedLine ? (
          <Text>{formatAmount(pricedLine.amountCents)}</Text>
        ) : (
          <Icon name="circle-alert" color="accent" />
        )
      }
      onPress={() => onEdit(line.id)}
    />
  );
});

function formatCalculation({ quantity, unitPriceCents, vatRate }: PricedLine): string {
  const product = `${quantity} × ${formatAmount(unitPriceCents)}`;
  return vatRate === 0 ? product : `${product} · ${formatVatRate(vatRate)}`;
}
