import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccess } from '../../common/access/useAccess';
import { useToday } from '../../common/deadlines/useToday';
import { useAsyncValue } from '../../common/useAsyncValue';
import { documentsTable } from '../../database/documents';
import { loadInvoiceSummaries } from '../../database/invoices';
import { type CalendarDate, formatDate } from '../../domain/calendarDate';
import { getPricing } from '../../domain/invoice/calculateTotals';
import {
  getCustomerName,
  getInvoiceNumber,
  getInvoiceState,
  getIssueDate,
} from '../../domain/invoice/describeInvoice';
import { getDocumentType, type InvoiceSummary } from '../../domain/invoice/Invoice';
import { formatMoney } from '../../domain/money';
import { useIsFocused, useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { ChipSelector } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { StateLabel } from './StateLabel';

const FILTERS = ['invoice', 'unpaid', 'quote'] as const;

export function InvoiceListScreen() {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const today = useToday();
  const summaries = useSummariesWhileFocused();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('invoice');
  const documentType = filter === 'quote' ? 'quote' : 'invoice';
  const documents = summaries?.filter(summary => getDocumentType(summary) === documentType) ?? [];
  const openDocuments = documents.filter(summary => summary.status === 'open');

  function openNewDocument() {
    if (requestAccess()) navigation.openRoute({ name: 'newInvoice', templateId: documentType });
  }

  return (
    <FixedScreen
      title={t('list.title')}
      toolbar={
        <ChipSelector
          label={t('list.filter')}
          options={FILTERS.map(value => ({ value, label: t(`list.${value}.label`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={<Button icon="plus" label={t(`${documentType}.create`)} onPress={openNewDocument} />}
    >
      <ScreenList
        data={filter === 'unpaid' ? openDocuments : documents}
        renderItem={({ item }) => <InvoiceRow summary={item} today={today} />}
        ListHeaderComponent={
          documentType === 'invoice' && openDocuments.length > 0 ? (
            <OutstandingTotal summaries={openDocuments} />
          ) : null
        }
        ListEmptyComponent={
          summaries ? (
            <EmptyState
              icon="receipt-text"
              title={t(`list.${filter}.emptyTitle`)}
              text={t(`list.${filter}.emptyText`)}
            />
          ) : (
            <LoadingIndicator />
          )
        }
      />
    </FixedScreen>
  );
}

/** A covered list would otherwise reload every invoice at each autosave of the form above it. */
function useSummariesWhileFocused(): InvoiceSummary[] | undefined {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useAsyncValue(
    useCallback(() => loadInvoiceSummaries(database), [database]),
    useCallback(
      (reloadValue: () => void) =>
        isFocused ? database.observeTables([documentsTable], reloadValue) : () => undefined,
      [database, isFocused],
    ),
  );
}

function OutstandingTotal({ summaries }: { summaries: readonly InvoiceSummary[] }) {
  const { t } = useTranslation('invoices');
  const centsByCurrency = new Map<string, number>();
  for (const { inputs, totalCents } of summaries) {
    const { currency } = getPricing(inputs);
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + totalCents);
  }
  return (
    <View accessible style={{ paddingVertical: SPACING.md }}>
      <Text variant="label" color="secondaryText">
        {t('list.outstanding')}
      </Text>
      {[...centsByCurrency].map(([currency, cents]) => (
        <Text key={currency} variant="display">
          {formatMoney(cents, currency)}
        </Text>
      ))}
    </View>
  );
}

function InvoiceRow({ summary, today }: { summary: InvoiceSummary; today: CalendarDate }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const issueDate = getIssueDate(summary);
  const documentType = getDocumentType(summary);
  const state = getInvoiceState(summary, today);
  const title = getCustomerName(summary) || t('list.noCustomer');
  const subtitle = [getInvoiceNumber(summary), issueDate && formatDate(issueDate)]
    .filter(Boolean)
    .join(' · ');
  const total = formatMoney(summary.totalCents, getPricing(summary.inputs).currency);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={[title, subtitle, total, t(`${documentType}.states.${state}`)].join(', ')}
      maxLineCount={2}
      accessory={
        <View style={{ alignItems: 'flex-end' }}>
          <Text>{total}</Text>
          <StateLabel documentType={documentType} state={state} />
        </View>
      }
      onPress={() => navigation.openRoute({ name: 'invoice', documentId: summary.id })}
    />
  );
}
