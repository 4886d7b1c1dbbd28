import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEADLINE_TITLES } from '../../../content/calculators/deadlineTitles';
import type { Deadline, DeadlineResult } from '../../domain/calculators/calculateDeadline';
import type { DeadlineType } from '../../domain/calculators/deadlineRules';
import { selectDueDate } from '../../domain/calculators/selectDueDate';
import { formatDate } from '../../domain/calendarDate';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ExplanationView } from '../calculators/ExplanationView';
import { Headline } from '../calculators/Headline';
import { RefusalNotice } from '../calculators/RefusalNotice';
import { useTextLocalizer } from '../forms/useTextLocalizer';
import { ArticleChips } from '../law/ArticleChips';
import { formatDaysLeft } from './formatDeadline';
import { SaveDeadlineButton } from './SaveDeadlineButton';
import { useToday } from './useToday';

/** The other deadlines cannot be restored. */
const RESTORATION_ARTICLE_IDS: Partial<Record<DeadlineType, string>> = {
  paymentOrderObjection: 'SchKG 33',
  penaltyOrderObjection: 'StPO 94',
  taxAssessmentObjection: 'DBG 133',
  socialInsuranceObjection: 'ATSG 41',
  civilCourt: 'ZPO 148',
  inheritanceDisclaimer: 'ZGB 576',
};

interface DeadlineResultViewProps<Result = DeadlineResult> {
  deadlineType: DeadlineType;
  result: Result;
  /** The letter that a saved deadline links to. */
  documentId?: string;
  /** Follows the last day and precedes the steps of the calculation. */
  children?: ReactNode;
}

/** Shows a result of calculateDeadline: the last day, the button that saves it, steps and articles. */
export function DeadlineResultView({ result, children, ...props }: DeadlineResultViewProps) {
  const { t } = useTranslation('deadlines');
  switch (result.status) {
    case 'unsupported':
      return (
        <Column gap="xl">
          <RefusalNotice reason={result.reason} />
          {children}
        </Column>
      );
    case 'notServed':
      return (
        <Column gap="xl">
          <Column>
            <Text role="heading" variant="title">
              {t('notServed.title')}
            </Text>
            <Text>{t('notServed.text')}</Text>
            <ArticleChips articleIds={result.articleIds} />
          </Column>
          {children}
        </Column>
      );
    case 'valid':
      return (
        <Column gap="xl">
          <DeadlineSummary {...props} result={result} />
          {children}
          <ExplanationView calculatorId="deadline" explanation={result} />
        </Column>
      );
  }
}

function DeadlineSummary({ deadlineType, result, documentId }: DeadlineResultViewProps<Deadline>) {
  const { t } = useTranslation('deadlines');
  const localizeText = useTextLocalizer();
  const today = useToday();
  const { delivery, isEarliest } = result;
  const dueDate = selectDueDate(result, today);
  const hasPassed = dueDate < today;
  return (
    <Column>
      <Headline
        label={isEarliest ? t('earliest.label') : t(`delivery.${delivery}.label`)}
        value={formatDate(dueDate)}
        note={hasPassed ? undefined : formatDaysLeft(t, today, dueDate)}
      />
      {hasPassed ? (
        <PassedNotice deadlineType={deadlineType} result={result} />
      ) : (
        <Text>{t(`delivery.${delivery}.text`)}</Text>
      )}
      {isEarliest && <Banner text={t('earliest.text')} />}
      {!hasPassed && (
        <SaveDeadlineButton
          title={localizeText(DEADLINE_TITLES[deadlineType])}
          dueDate={dueDate}
          delivery={delivery}
          documentId={documentId}
        />
      )}
    </Column>
  );
}

function PassedNotice({ deadlineType, result }: DeadlineResultViewProps<Deadline>) {
  const { t } = useTranslation('deadlines');
  // SchKG 179 III excludes restoration in an enforcement of a bill of exchange.
  const articleId = result.articleIds.includes('SchKG 179')
    ? undefined
    : RESTORATION_ARTICLE_IDS[deadlineType];
  return (
    <Banner
      tone="error"
      title={result.isEarliest ? t('passed.possiblyTitle') : t('passed.title')}
      text={articleId ? t('passed.restoration') : t('passed.advice')}
    >
      {articleId && <ArticleChips articleIds={[articleId]} />}
    </Banner>
  );
}
