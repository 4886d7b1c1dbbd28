import { useTranslation } from 'react-i18next';
import { useSaveAsNote } from '../../common/documents/useSaveAsNote';
import { useLiveQuery } from '../../common/useLiveQuery';
import { useTask } from '../../common/useTask';
import {
  calculationsTable,
  deleteCalculations,
  getCalculations,
} from '../../database/calculations';
import { formatExpression } from '../../domain/arithmetic/editExpression';
import { formatDateTime } from '../../domain/calendarDate';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { FixedScreen, ScreenList } from '../../ui/Screen';

export function HistoryScreen({ onSelectResult }: { onSelectResult: (result: string) => void }) {
  const { t } = useTranslation(['calculator', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { runTask } = useTask();
  const saveAsNote = useSaveAsNote();
  const calculations = useLiveQuery(calculationsTable, getCalculations);
  const hasCalculations = calculations !== undefined && calculations.length > 0;

  async function clearHistory() {
    const texts = { title: t('history.clearTitle'), confirmLabel: t('common:delete') };
    if (await dialogs.confirmAction(texts))
      await runTask(() => deleteCalculations(services.database));
  }

  async function saveHistory() {
    const lines = (calculations ?? []).map(
      ({ expression, result }) => `- ${formatExpression(expression)} = ${formatExpression(result)}`,
    );
    const title = t('history.noteTitle', { date: formatDateTime(services.clock.getTimeMs()) });
    await saveAsNote({ title, markdown: lines.reverse().join('\n') });
  }

  function selectResult(result: string) {
    navigation.goBack();
    onSelectResult(result);
  }

  return (
    <FixedScreen
      title={t('history.title')}
      actions={
        hasCalculations && (
          <IconButton icon="trash-2" label={t('history.clear')} onPress={clearHistory} />
        )
      }
      footer={
        hasCalculations && (
          <Button variant="secondary" label={t('history.save')} onPress={saveHistory} />
        )
      }
    >
      <ScreenList
        data={calculations}
        renderItem={({ item }) => (
          <ListRow
            title={formatExpression(item.result)}
            subtitle={formatExpression(item.expression)}
            accessory={null}
            onPress={() => selectResult(item.result)}
          />
        )}
        ListEmptyComponent={
          calculations && (
            <EmptyState
              icon="history"
              title={t('history.emptyTitle')}
              text={t('history.emptyText')}
            />
          )
        }
      />
    </FixedScreen>
  );
}
