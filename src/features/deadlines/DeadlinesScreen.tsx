import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useToday } from '../../common/deadlines/useToday';
import { useLiveQuery } from '../../common/useLiveQuery';
import { deadlinesTable, listDeadlines } from '../../database/deadlines';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { DeadlineRow } from './DeadlineRow';
import { useDeadlineMenu } from './useDeadlineMenu';

export function DeadlinesScreen() {
  const { t } = useTranslation(['deadlines', 'tools']);
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const today = useToday();
  const deadlines = useLiveQuery(deadlinesTable, listDeadlines);
  const showMenu = useDeadlineMenu();

  function addDeadline() {
    if (requestAccess()) navigation.openRoute({ name: 'deadlineEditor' });
  }

  return (
    <FixedScreen
      title={t('tools:deadlines.title')}
      footer={<Button icon="plus" label={t('add')} onPress={addDeadline} />}
    >
      <ScreenList
        data={deadlines}
        keyExtractor={deadline => deadline.id}
        renderItem={({ item }) => (
          <DeadlineRow deadline={item} today={today} onPress={() => showMenu(item)} />
        )}
        ListEmptyComponent={
          deadlines ? (
            <EmptyState icon="calendar-clock" title={t('empty.title')} text={t('empty.text')}>
              <Button
                variant="secondary"
                label={t('empty.action')}
                onPress={() =>
                  navigation.openRoute({ name: 'legalCalculator', calculatorId: 'deadline' })
                }
              />
            </EmptyState>
          ) : (
            <LoadingIndicator />
          )
        }
      />
    </FixedScreen>
  );
}
