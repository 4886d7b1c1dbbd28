import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { formatExcerptNotice, listAnswerWarnings } from '../../common/chat/listAnswerNotices';
import { ArticleChips } from '../../common/law/ArticleChips';
import { ResearchNotes } from '../../common/research/ResearchNotes';
import { SourceLinks } from '../../common/research/SourceLinks';
import type { Message } from '../../database/conversations';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/Layout';
import { Markdown } from '../../ui/Markdown';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN, useColors } from '../../ui/theme';
import { AnswerActions, type AnswerActionsProps } from './AnswerActions';
import { RelatedTools } from './RelatedTools';

interface AnswerViewProps extends AnswerActionsProps {
  /** Set on the last answer of a session that is answering. */
  isAnswering?: boolean;
}

export const AnswerView = memo(function AnswerView({
  answer,
  questionText,
  isAnswering,
  onRetry,
}: AnswerViewProps) {
  const { t } = useTranslation('chat');
  const isUnfinished = answer.status === 'pending' || answer.status === 'streaming';
  return (
    <Column>
      <RetrievedArticles articleIds={answer.retrievedArticleIds} />
      {answer.isWeakMatch && <Banner text={t('answer.weakMatch')} />}
      {answer.text !== '' && <Markdown text={answer.text} />}
      {isAnswering && isUnfinished ? (
        <AnswerProgress answer={answer} />
      ) : (
        <>
          <AnswerFindings answer={answer} onRetry={onRetry} />
          <RelatedTools answer={answer} />
          <AnswerActions answer={answer} questionText={questionText} onRetry={onRetry} />
        </>
      )}
    </Column>
  );
});

function AnswerProgress({ answer }: { answer: Message }) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  return (
    <Row aria-live="polite">
      <ActivityIndicator color={colors.secondaryText} />
      <Text variant="caption" color="secondaryText" style={{ flex: 1 }}>
        {t(answer.status === 'pending' ? 'answer.pending' : 'answer.streaming')}
      </Text>
    </Row>
  );
}

function AnswerFindings({ answer, onRetry }: Pick<AnswerViewProps, 'answer' | 'onRetry'>) {
  const { t, i18n } = useTranslation('chat');
  const uiLanguage = useSetting('uiLanguage');
  const { citations, researchNotes, sources } = answer;
  const warning = listAnswerWarnings(answer, i18n, uiLanguage).join('\n');
  const excerptNotice = formatExcerptNotice(answer, i18n, uiLanguage);

  return (
    <>
      <AnswerOutcome answer={answer} />
      {warning !== '' && <Banner tone="warning" title={t('warning.title')} text={warning} />}
      {excerptNotice !== '' && <Banner text={excerptNotice} />}
      <ResearchNotes notes={researchNotes} onResearchEnabled={onRetry} />
      {citations.length > 0 && (
        <Column gap="xs">
          <Text variant="caption" color="secondaryText">
            {t('answer.citedArticles')}
          </Text>
          <ArticleChips articleIds={citations} />
        </Column>
      )}
      <SourceLinks links={sources} />
    </>
  );
}

/** Says why an answer is incomplete or missing. */
function AnswerOutcome({ answer: { status, failureCode } }: { answer: Message }) {
  const { t } = useTranslation(['chat', 'common']);
  if (failureCode === 'model-load-failed' || failureCode === 'prompt-too-long') {
    return <Banner tone="error" text={t(`common:error.${failureCode}`)} />;
  }
  if (failureCode) {
    return (
      <Banner tone={status === 'error' ? 'error' : 'info'} text={t(`failure.${failureCode}`)} />
    );
  }
  if (status === 'done') return null;
  return (
    <Text variant="label" color="secondaryText">
      {t('answer.stopped')}
    </Text>
  );
}

/** One scrolling line, so that six chips do not push the answer off a small screen. */
function RetrievedArticles({ articleIds }: { articleIds: string[] }) {
  const { t } = useTranslation('chat');
  if (articleIds.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('answer.foundArticles')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -SCREEN_MARGIN }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
      >
        <ArticleChips articleIds={articleIds} />
      </ScrollView>
    </Column>
  );
}
