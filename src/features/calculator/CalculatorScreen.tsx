import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { STANDARD_VAT_RATE, VAT_RATES, type VatRate } from '../../../content/vat/vatRates';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAsyncValue } from '../../common/useAsyncValue';
import { getDraftExpression } from '../../database/calculations';
import { addVat, removeVat, roundAmount } from '../../domain/arithmetic/amountOperations';
import { toCalendarDate } from '../../domain/calendarDate';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen } from '../../ui/Screen';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { Display } from './Display';
import { Key, Keypad, KeyRow } from './Keypad';
import { useCalculator } from './useCalculator';

export function CalculatorScreen() {
  const { database } = useServices();
  const expression = useAsyncValue(useCallback(() => getDraftExpression(database), [database]));
  return expression === undefined ? (
    <LoadingIndicator />
  ) : (
    <Calculator initialExpression={expression} />
  );
}

function Calculator({ initialExpression }: { initialExpression: string }) {
  const { t } = useTranslation(['calculator', 'common']);
  const { clock } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { display, pressKey, applyOperation, insertResult, undoChange, canUndo } =
    useCalculator(initialExpression);
  const [ratePercent, setRatePercent] = useState(STANDARD_VAT_RATE.percent);

  function describeRate({ kind, validUntilDate }: VatRate): string {
    const isOutdated =
      validUntilDate !== undefined && validUntilDate < toCalendarDate(clock.getTimeMs());
    return isOutdated ? t('rates.outdated', { rate: t(`rates.${kind}`) }) : t(`rates.${kind}`);
  }

  async function chooseRate() {
    const percent = await dialogs.chooseOption({
      title: t('vatRate'),
      selectedValue: ratePercent,
      options: VAT_RATES.map(rate => ({
        value: rate.percent,
        label: `${rate.percent} %`,
        description: describeRate(rate),
      })),
    });
    if (percent !== null) setRatePercent(percent);
  }

  const actions = (
    <>
      <IconButton
        icon="undo-2"
        label={t('common:undo')}
        isDisabled={!canUndo}
        onPress={undoChange}
      />
      <IconButton
        icon="history"
        label={t('history.title')}
        onPress={() =>
          navigation.openRoute({ name: 'calculatorHistory', onSelectResult: insertResult })
        }
      />
    </>
  );

  return (
    <FixedScreen title={t('title')} actions={actions}>
      <ScrollView contentContainerStyle={styles.content}>
        <AccessNotice action="edit" />
        <Display {...display} />
        <KeyRow isCompact>
          <Key
            variant="function"
            text={t('keys.addVatShort')}
            label={t('keys.addVat')}
            onPress={() => applyOperation(amount => addVat(amount, ratePercent))}
          />
          <Key
            variant="function"
            text={t('keys.removeVatShort')}
            label={t('keys.removeVat')}
            onPress={() => applyOperation(amount => removeVat(amount, ratePercent))}
          />
          <Key
            variant="function"
            text={`${ratePercent} %`}
            label={`${t('vatRate')}, ${ratePercent} %`}
            onPress={chooseRate}
          />
          <Key
            variant="function"
            text="→ 0.05"
            label={t('keys.round')}
            onPress={() => applyOperation(roundAmount)}
          />
        </KeyRow>
        <Keypad onPressKey={pressKey} />
      </ScrollView>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
  },
});
