import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResearchConsent } from '../../common/research/useResearchConsent';
import { useLiveQuery } from '../../common/useLiveQuery';
import { useSettingsUpdate } from '../../common/useSettingsUpdate';
import { useTask } from '../../common/useTask';
import type { AppDatabase } from '../../database/AppDatabase';
import { clearRequestLog, findLoggedRequests, requestLogTable } from '../../database/requestLog';
import { formatDateTime } from '../../domain/calendarDate';
import { useServices, useSetting } from '../../services/useServices';
import { SwitchRow } from '../../ui/ChoiceRows';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PAGE_SIZE = 50;

export function ResearchSettingsScreen() {
  const { t } = useTranslation('research');
  const services = useServices();
  const dialogs = useDialogs();
  const { runTask } = useTask();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE);
  const requests = useLiveQuery(
    requestLogTable,
    useCallback(
      (database: AppDatabase) => findLoggedRequests(database, maxRowCount),
      [maxRowCount],
    ),
  );
  const rowCount = requests?.length ?? 0;

  async function confirmClearLog() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('log.clearTitle'),
      confirmLabel: t('log.confirmClear'),
    });
    if (isConfirmed) await clearRequestLog(services.database);
  }

  return (
    <FixedScreen
      title={t('settings.title')}
      actions={
        rowCount > 0 && (
          <IconButton
            icon="trash-2"
            label={t('log.clear')}
            onPress={() => runTask(confirmClearLog)}
          />
        )
      }
    >
      <ScreenList
        data={requests}
        keyExtractor={request => request.id}
        ListHeaderComponent={
          <Column gap="xl">
            <ResearchSwitch />
            <Section title={t('log.title')} />
          </Column>
        }
        ListEmptyComponent={
          requests && (
            <EmptyState icon="shield-check" title={t('log.emptyTitle')} text={t('log.emptyText')} />
          )
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.terms.join(', ')}
            subtitle={`${item.host}\n${formatDateTime(item.sentAt)}`}
          />
        )}
        onEndReached={() => {
          if (rowCount === maxRowCount) setMaxRowCount(rowCount + PAGE_SIZE);
        }}
      />
    </FixedScreen>
  );
}

function ResearchSwitch() {
  const { t } = useTranslation('research');
  const isEnabled = useSetting('researchEnabled');
  const requestConsent = useResearchConsent();
  const updateSettings = useSettingsUpdate();
  const { runTask } = useTask();

  function handleChange(shouldEnable: boolean) {
    if (shouldEnable) void runTask(requestConsent);
    else updateSettings({ researchEnabled: false, researchConsentAt: null });
  }

  return (
    <Column>
      <SwitchRow title={t('settings.switch')} value={isEnabled} onChange={handleChange} />
      <Text color="secondaryText">{t('settings.text')}</Text>
    </Column>
  );
}
