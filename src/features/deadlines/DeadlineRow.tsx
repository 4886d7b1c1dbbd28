import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDaysLeft, formatDueDate } from '../../common/deadlines/formatDeadline';
import type { SavedDeadline } from '../../database/deadlines';
import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const URGENT_DAY_COUNT = 3;

interface DeadlineRowProps extends Pick<ListRowProps, 'icon' | 'onPress'> {
  deadline: SavedDeadline;
  today: CalendarDate;
}

export function DeadlineRow({ deadline, today, ...rowProps }: DeadlineRowProps) {
  const { t } = useTranslation('deadlines');
  const { title, dueDate, isDone } = deadline;
  const openColor = countDaysBetween(today, dueDate) <= URGENT_DAY_COUNT ? 'accent' : 'text';
  return (
    <ListRow
      {...rowProps}
      title={title}
      subtitle={formatDueDate(t, deadline)}
      maxLineCount={3}
      // Outside the pressable area, whose label would hide it from screen readers.
      control={
        <Text variant="label" color={isDone ? 'secondaryText' : openColor} style={styles.status}>
          {isDone ? t('done') : formatDaysLeft(t, today, dueDate)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '32%', textAlign: 'right' } });
