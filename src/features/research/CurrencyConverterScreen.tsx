import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/deadlines/useToday';
import { EnableResearchButton } from '../../common/research/EnableResearchButton';
import { SourceLinks } from '../../common/research/SourceLinks';
import { type CalendarDate, formatDate, parseDateInput } from '../../domain/calendarDate';
import { RATES_LINK } from '../../research/sources/fetchRateTable';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ConversionForm, type ConversionInputs } from './ConversionForm';
import { FailureBanner } from './FailureBanner';
import { useRateTable } from './useRateTable';

const INITIAL_INPUTS: ConversionInputs = {
  amountText: '100',
  sourceCurrency: 'EUR',
  targetCurrency: 'CHF',
};

export function CurrencyConverterScreen() {
  const { t } = useTranslation('research');
  const isResearchEnabled = useSetting('researchEnabled');
  return (
    <Screen title={t('converter.title')} footer={!isResearchEnabled && <EnableResearchButton />}>
      {isResearchEnabled ? (
        <Converter />
      ) : (
        <EmptyState icon="globe" title={t('converter.offTitle')} text={t('converter.offText')} />
      )}
    </Screen>
  );
}

function Converter() {
  const { t } = useTranslation('research');
  const dialogs = useDialogs();
  const today = useToday();
  const [inputs, setInputs] = useState(INITIAL_INPUTS);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const date = selectedDate ?? today;
  const { result, reloadRates } = useRateTable(date);

  async function promptDate() {
    const dateText = await dialogs.promptText({
      title: t('converter.changeDate'),
      label: t('converter.date'),
      confirmLabel: t('converter.loadRates'),
      keyboard: 'date',
      initialValue: formatDate(date),
      validateText: text => {
        const typedDate = parseDateInput(text);
        return typedDate !== null && typedDate <= today
          ? undefined
          : t('converter.invalidDate', { date: formatDate(today) });
      },
    });
    if (dateText !== null) setSelectedDate(parseDateInput(dateText));
  }

  function renderResult() {
    if (result === undefined) return <LoadingIndicator />;
    if (result.isOk)
      return <ConversionForm table={result.value} inputs={inputs} onChange={setInputs} />;
    if (result.code === 'not-found') return <Banner text={t('converter.noRates')} />;
    return (
      <FailureBanner
        code={result.code}
        onRetry={result.code === 'offline' ? undefined : reloadRates}
      />
    );
  }

  return (
    <>
      {renderResult()}
      <Column>
        <ListRow
          icon="calendar-clock"
          title={t('converter.validOn', { date: formatDate(date) })}
          subtitle={t('converter.changeDate')}
          onPress={promptDate}
        />
        <Text color="secondaryText">{t('notes.bank-rates-differ')}</Text>
        <SourceLinks links={[{ ...RATES_LINK, title: t('converter.publisher') }]} />
      </Column>
    </>
  );
}
