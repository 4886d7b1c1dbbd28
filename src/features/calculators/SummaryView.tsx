import { useTranslation } from 'react-i18next';
import { ExplanationView } from '../../common/calculators/ExplanationView';
import { Headline } from '../../common/calculators/Headline';
import { formatDaysLeft, formatDueDate } from '../../common/deadlines/formatDeadline';
import { SaveDeadlineButton } from '../../common/deadlines/SaveDeadlineButton';
import { useToday } from '../../common/deadlines/useToday';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { CalculatorId } from '../../domain/calculators/catalog';
import { selectDueDate } from '../../domain/calculators/selectDueDate';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { FollowUpDeadline, Summary } from './Calculator';
import { FigureList } from './FigureList';

export function SummaryView({
  calculatorId,
  summary,
}: {
  calculatorId: CalculatorId;
  summary: Summary;
}) {
  const { headline, details = [], deadline, explanation } = summary;
  return (
    <>
      <Headline {...headline} />
      {details.length > 0 && <FigureList figures={details} />}
      {deadline && <DeadlineSection deadline={deadline} />}
      <ExplanationView calculatorId={calculatorId} explanation={explanation} />
    </>
  );
}

function DeadlineSection({ deadline }: { deadline: FollowUpDeadline }) {
  const { t } = useTranslation('deadlines');
  const today = useToday();
  const localizeText = useTextLocalizer();
  const title = localizeText(deadline.title);
  const dueDate = selectDueDate(deadline, today);
  const { delivery } = deadline;
  return (
    <Section title={title} gap="md">
      <Text>{`${formatDueDate(t, { dueDate, delivery })} · ${formatDaysLeft(t, today, dueDate)}`}</Text>
      {today <= dueDate && (
        <SaveDeadlineButton title={title} dueDate={dueDate} delivery={delivery} />
      )}
    </Section>
  );
}
