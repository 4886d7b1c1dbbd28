import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getAddressLines } from '../../domain/document/formatAddress';
import { formatIban } from '../../domain/iban';
import { groupDigits } from '../../domain/money';
import type { ParsedQrBill } from '../../domain/qrBill/parseQrBill';
import { formatReference } from '../../domain/qrBill/reference';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CopyableField } from './CopyableField';

export function QrBillDetails({ bill, billingInformation, violations }: ParsedQrBill) {
  const { t } = useTranslation('qr');
  const { iban, creditor, amount, currency, debtor, reference, message } = bill;
  const isNotification = amount !== '' && Number(amount) === 0;
  return (
    <Column>
      {amount === '' ? (
        <Text variant="title">{t('bill.openAmount', { currency })}</Text>
      ) : (
        <Text variant="display">{`${currency} ${groupDigits(amount)}`}</Text>
      )}
      {isNotification && <Banner text={t('bill.notification')} />}
      {violations.length === 0 && !isNotification && (
        <Banner tone="success" text={t('bill.valid')} />
      )}
      {violations.length > 0 && (
        <Banner
          tone="warning"
          title={t('bill.invalid')}
          text={violations.map(violation => t(`violations.${violation}`)).join('\n')}
        />
      )}
      <View>
        <CopyableField label="IBAN" value={iban} formattedValue={formatIban(iban)} />
        <CopyableField label={t('bill.creditor')} value={creditor.name} />
        <CopyableField
          label={t('bill.address')}
          value={getAddressLines({ ...creditor, name: '' }).join('\n')}
        />
        <CopyableField
          label={t('bill.amount')}
          value={amount}
          formattedValue={groupDigits(amount)}
        />
        <CopyableField
          label={t('bill.reference')}
          value={reference}
          formattedValue={formatReference(reference)}
        />
        <CopyableField label={t('bill.message')} value={message} />
        <CopyableField label={t('bill.billingInformation')} value={billingInformation} />
        {debtor && (
          <CopyableField label={t('bill.debtor')} value={getAddressLines(debtor).join('\n')} />
        )}
      </View>
    </Column>
  );
}
