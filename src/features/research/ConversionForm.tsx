import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Headline } from '../../common/calculators/Headline';
import { useCopyText } from '../../common/useCopyText';
import { useTask } from '../../common/useTask';
import { formatMoney, parseAmountInput } from '../../domain/money';
import {
  convertCents,
  type ExchangeRate,
  findRate,
  formatRate,
  type RateTable,
} from '../../domain/research/exchangeRates';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { SelectField } from '../../ui/SelectField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export interface ConversionInputs {
  amountText: string;
  sourceCurrency: string;
  targetCurrency: string;
}

interface ConversionFormProps {
  table: RateTable;
  inputs: ConversionInputs;
  onChange: (inputs: ConversionInputs) => void;
}

const FREQUENT_CURRENCIES = ['CHF', 'EUR', 'USD', 'GBP'];

function listCurrencyOptions(table: RateTable) {
  const currencies = new Set([
    ...FREQUENT_CURRENCIES,
    ...table.rates.map(rate => rate.currency).sort(),
  ]);
  return [...currencies]
    .flatMap(currency => findRate(table, currency) ?? [])
    .map(({ currency, countryName }) => ({
      value: currency,
      label: currency,
      description: countryName || undefined,
    }));
}

export function ConversionForm({ table, inputs, onChange }: ConversionFormProps) {
  const { t } = useTranslation(['research', 'common']);
  const { amountText, sourceCurrency, targetCurrency } = inputs;
  const options = listCurrencyOptions(table);
  const cents = parseAmountInput(amountText);
  const source = findRate(table, sourceCurrency);
  const target = findRate(table, targetCurrency);
  return (
    <Column gap="lg">
      <TextField
        label={t('converter.amount')}
        keyboard="decimal"
        selectTextOnFocus
        value={amountText}
        error={
          cents === null && amountText.trim() !== '' ? t('common:form.invalidAmount') : undefined
        }
        onChangeText={text => onChange({ ...inputs, amountText: text })}
      />
      <Row style={styles.currencies}>
        <View style={styles.fill}>
          <SelectField
            label={t('converter.source')}
            options={options}
            value={sourceCurrency}
            onChange={currency => onChange({ ...inputs, sourceCurrency: currency })}
          />
        </View>
        <IconButton
          icon="arrow-right-left"
          label={t('converter.swap')}
          onPress={() =>
            onChange({ amountText, sourceCurrency: targetCurrency, targetCurrency: sourceCurrency })
          }
        />
        <View style={styles.fill}>
          <SelectField
            label={t('converter.target')}
            options={options}
            value={targetCurrency}
            onChange={currency => onChange({ ...inputs, targetCurrency: currency })}
          />
        </View>
      </Row>
      {cents !== null && source && target && (
        <ConversionResult cents={cents} source={source} target={target} />
      )}
    </Column>
  );
}

function ConversionResult({
  cents,
  source,
  target,
}: {
  cents: number;
  source: ExchangeRate;
  target: ExchangeRate;
}) {
  const { t } = useTranslation('common');
  const copyText = useCopyText();
  const { runTask } = useTask();
  const targetAmount = formatMoney(convertCents(cents, source, target), target.currency);
  return (
    <Row>
      <Column gap="xs" style={styles.fill}>
        <Headline label={`${formatMoney(cents, source.currency)} =`} value={targetAmount} />
        <Text color="secondaryText">{formatRate(source, target)}</Text>
      </Column>
      <IconButton
        icon="copy"
        label={t('copy')}
        onPress={() => runTask(() => copyText(targetAmount))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  currencies: { alignItems: 'flex-end' },
  fill: { flex: 1 },
});
