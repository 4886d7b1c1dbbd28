import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../common/useCopyText';
import { formatDate } from '../../domain/calendarDate';
import { findAct } from '../../domain/law/acts';
import { parseArticleId } from '../../domain/law/articleId';
import { formatCitation } from '../../domain/law/formatCitation';
import { getFedlexUrl } from '../../domain/law/getFedlexUrl';
import type { LawEntry } from '../../domain/law/LawEntry';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { EntryRow } from './EntryRow';
import { FedlexButton } from './FedlexButton';
import { useLawEntries } from './useLawEntries';
import { ValidityNotice } from './ValidityNotice';

interface ArticleProps {
  citation: string;
  actName: string | undefined;
  fedlexUrl: string | null;
}

export function LawEntryScreen({ entryId }: { entryId: string }) {
  const uiLanguage = useSetting('uiLanguage');
  const entries = useLawEntries();
  const articleProps: ArticleProps = {
    citation: formatCitation(entryId, uiLanguage),
    actName: findAct(parseArticleId(entryId).act)?.names[uiLanguage],
    fedlexUrl: getFedlexUrl(entryId, uiLanguage),
  };
  if (!entries) {
    return (
      <Screen title={articleProps.citation} subtitle={articleProps.actName}>
        <LoadingIndicator />
      </Screen>
    );
  }
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) return <MissingEntry {...articleProps} />;
  const relatedEntries = entry.relatedEntryIds.flatMap(relatedId =>
    entries.filter(({ id }) => id === relatedId),
  );
  return <EntryDetails {...articleProps} entry={entry} relatedEntries={relatedEntries} />;
}

function EntryDetails({
  citation,
  actName,
  fedlexUrl,
  entry,
  relatedEntries,
}: ArticleProps & { entry: LawEntry; relatedEntries: LawEntry[] }) {
  const { t } = useTranslation(['law', 'common']);
  const navigation = useNavigation();
  const copyText = useCopyText();
  const draftText = `${t('entry.draftText', { citation })} `;
  return (
    <Screen
      title={citation}
      subtitle={actName}
      actions={
        <IconButton
          icon="copy"
          label={t('common:copy')}
          onPress={() => copyText(`${citation}: ${entry.title}\n${entry.summary}`)}
        />
      }
      footer={
        <Button
          label={t('entry.ask')}
          icon="message-square"
          onPress={() => navigation.openRoute({ name: 'conversation', draftText })}
        />
      }
    >
      <Column>
        <Text role="heading" variant="title">
          {entry.title}
        </Text>
        <ValidityNotice entry={entry} />
        <Text selectable>{entry.summary}</Text>
        <Text variant="caption" color="secondaryText">
          {t('entry.checkedAt', { date: formatDate(entry.checkedAt) })} {t('entry.disclaimer')}
        </Text>
        {fedlexUrl && <FedlexButton url={fedlexUrl} variant="link" />}
      </Column>
      {relatedEntries.length > 0 && (
        <Section title={t('entry.related')}>
          {relatedEntries.map(({ id, title }) => (
            <EntryRow key={id} entryId={id} title={title} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function MissingEntry({ citation, actName, fedlexUrl }: ArticleProps) {
  const { t } = useTranslation('law');
  return (
    <Screen
      title={citation}
      subtitle={actName}
      footer={fedlexUrl && <FedlexButton url={fedlexUrl} />}
    >
      <EmptyState
        icon="book-open"
        title={t('entry.missing.title')}
        text={fedlexUrl ? t('entry.missing.knownAct') : t('entry.missing.unknownAct')}
      />
    </Screen>
  );
}
