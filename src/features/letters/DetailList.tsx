import { useTranslation } from 'react-i18next';
import type { LetterDetails } from '../../domain/letters/analyzeLetter';
import type { ValueChange } from '../../domain/letters/findAmounts';
import { formatMoney } from '../../domain/money';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface DetailListProps {
  details: LetterDetails;
  isRentIncrease: boolean;
}

export function DetailList({ details, isRentIncrease }: DetailListProps) {
  const { t } = useTranslation('letters');
  const amountRows = isRentIncrease
    ? [
        { label: t('details.rent'), value: formatChange(details.rentCents, formatMoney) },
        {
          label: t('details.referenceRate'),
          value: formatChange(details.referenceRate, rate => `${rate.toFixed(2)}\u00a0%`),
        },
        {
          label: t('details.priceIndex'),
          value: formatChange(details.priceIndex, index => index.toFixed(1)),
        },
      ]
    : [
        {
          label: t('details.total'),
          value: details.totalCents ? formatMoney(details.totalCents) : undefined,
        },
      ];
  const rows = [
    { label: t('details.sender'), value: details.sender?.name },
    { label: t('details.caseNumber'), value: details.caseNumber },
    { label: t('details.creditor'), value: details.creditor },
    ...amountRows,
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      <Section title={t('details.title')}>
        {rows.map(({ label, value }) => (
          <ListRow key={label} title={value} subtitle={label} />
        ))}
      </Section>
      <Text variant="caption" color="secondaryText">
        {t('details.notice')}
      </Text>
    </Column>
  );
}

function formatChange(change: ValueChange | undefined, formatValue: (value: number) => string) {
  return change && `${formatValue(change.oldValue)} → ${formatValue(change.newValue)}`;
}
