import { useCallback } from 'react';
import { useToday } from '../../common/deadlines/useToday';
import { useLiveQuery } from '../../common/useLiveQuery';
import type { AppDatabase } from '../../database/AppDatabase';
import { deadlinesTable, findNearestDeadline } from '../../database/deadlines';
import { useNavigation } from '../../navigation/useNavigation';
import { DeadlineRow } from './DeadlineRow';

/** The nearest open deadline, which opens the list. Renders nothing without one. */
export function NearestDeadline() {
  const navigation = useNavigation();
  const today = useToday();
  const deadline = useLiveQuery(
    deadlinesTable,
    useCallback((database: AppDatabase) => findNearestDeadline(database, today), [today]),
  );
  if (!deadline) return null;
  return (
    <DeadlineRow
      icon="calendar-clock"
      deadline={deadline}
      today={today}
      onPress={() => navigation.openRoute({ name: 'deadlines' })}
    />
  );
}
