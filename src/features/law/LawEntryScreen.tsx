import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { ArticleTools } from '../../common/law/ArticleTools';
import { useCopyText } from '../../common/useCopyText';
import { formatDate } from '../../domain/calendarDate';
import { findAct } from '../../domain/law/acts';
import { parseArticleId } from '../../domain/law/articleId';
import { formatCitation } from '../../domain/law/formatCitation';
import { getFedlexUrl } from '../../domain/law/getFedlexUrl';
import type { LawEntry } from '../../domain/law/LawEntry';
import { formatParagraph, getArticleTitle } from '../../domain/law/OfficialArticle';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DownloadActButton } from './DownloadActButton';
import { EntryRow } from './EntryRow';
import { FedlexButton } from './FedlexButton';
import { OfficialTextSection } from './OfficialTextSection';
import { type ArticleContent, useArticle } from './useArticle';
import { ValidityNotice } from './ValidityNotice';

interface ArticleProps extends ArticleContent {
  articleId: string;
  citation: string;
  actId: string | null;
  actName: string | undefined;
  fedlexUrl: string | null;
}

export function LawEntryScreen({ entryId }: { entryId: string }) {
  const uiLanguage = useSetting('uiLanguage');
  const content = useArticle(entryId);
  const citation = formatCitation(entryId, uiLanguage);
  const actId = parseArticleId(entryId).act;
  const actName = findAct(actId)?.names[uiLanguage];
  if (!content) {
    return (
      <Screen title={citation} subtitle={actName}>
        <LoadingIndicator />
      </Screen>
    );
  }
  const fedlexUrl = getFedlexUrl(entryId, uiLanguage);
  const props = { ...content, articleId: entryId, citation, actId, actName, fedlexUrl };
  return content.entry || content.article ? (
    <ArticleDetails {...props} />
  ) : (
    <MissingArticle {...props} />
  );
}

function ArticleDetails(props: ArticleProps) {
  const { citation, actId, actName, fedlexUrl, entry, relatedEntries, article, hasChanged } = props;
  const { t } = useTranslation(['law', 'common']);
  const navigation = useNavigation();
  const copyText = useCopyText();
  const hasMemoryForAi = useAccess('ai').denial !== 'low-memory';
  const title = entry?.title || (article && getArticleTitle(article)) || citation;
  const draftText = `${t('entry.draftText', { citation })} `;
  const copiedTexts = [
    `${citation}: ${title}`,
    ...(entry && !hasChanged ? [entry.summary] : []),
    ...(article ? [`\n${t('official.title')}`, ...article.paragraphs.map(formatParagraph)] : []),
  ];
  return (
    <Screen
      title={citation}
      subtitle={actName}
      actions={
        <IconButton
          icon="copy"
          label={t('common:copy')}
          onPress={() => copyText(copiedTexts.join('\n'))}
        />
      }
      footer={
        hasMemoryForAi && (
          <Button
            label={t('entry.ask')}
            icon="message-square"
            onPress={() => navigation.openRoute({ name: 'conversation', draftText })}
          />
        )
      }
    >
      <Column>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {entry && <Summary entry={entry} hasChanged={hasChanged} />}
        <Column gap="xs">
          {fedlexUrl && <FedlexButton url={fedlexUrl} variant="link" />}
          {!props.isActDownloaded && <DownloadActButton actId={actId} />}
        </Column>
      </Column>
      <ArticleTools articleIds={[props.articleId]} />
      {article && <OfficialTextSection article={article} />}
      {relatedEntries.length > 0 && (
        <Section title={t('entry.related')}>
          {relatedEntries.map(related => (
            <EntryRow key={related.id} entryId={related.id} title={related.title} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function Summary({ entry, hasChanged }: { entry: LawEntry; hasChanged: boolean }) {
  const { t } = useTranslation('law');
  return (
    <>
      {hasChanged ? (
        <Banner
          tone="warning"
          title={t('official.differs.title')}
          text={t('official.differs.text')}
        />
      ) : (
        <ValidityNotice entry={entry} />
      )}
      <Text selectable>{entry.summary}</Text>
      <Text variant="caption" color="secondaryText">
        {t('entry.checkedAt', { date: formatDate(entry.checkedAt) })} {t('entry.disclaimer')}
      </Text>
    </>
  );
}

function MissingArticle({ citation, actId, actName, fedlexUrl, isActDownloaded }: ArticleProps) {
  const { t } = useTranslation('law');
  const knownActText = t(isActDownloaded ? 'entry.missing.notInAct' : 'entry.missing.knownAct');
  return (
    <Screen
      title={citation}
      subtitle={actName}
      footer={
        fedlexUrl && (
          <>
            {!isActDownloaded && <DownloadActButton actId={actId} />}
            <FedlexButton url={fedlexUrl} />
          </>
        )
      }
    >
      <EmptyState
        icon="book-open"
        title={t('entry.missing.title')}
        text={fedlexUrl ? knownActText : t('entry.missing.unknownAct')}
      />
    </Screen>
  );
}
