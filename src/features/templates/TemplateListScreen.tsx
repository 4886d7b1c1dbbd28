import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTemplateRoute } from '../../common/documents/getTemplateRoute';
import { localizeText } from '../../domain/forms/localizedText';
import { filterEntries, TEMPLATE_TOPICS } from '../../domain/templates/catalog';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { RecentDocuments } from './RecentDocuments';

export function TemplateListScreen() {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useNavigation();
  const language = useSetting('uiLanguage');
  const [query, setQuery] = useState('');
  const sections = TEMPLATE_TOPICS.map(({ topic, entries }) => ({
    topic,
    entries: filterEntries(entries, query, language),
  })).filter(section => section.entries.length > 0);

  return (
    <Screen
      title={t('common:tabs.templates')}
      toolbar={<SearchField label={t('list.search')} value={query} onChangeText={setQuery} />}
    >
      {query === '' && <RecentDocuments />}
      {sections.length === 0 && (
        <EmptyState icon="search" title={t('list.emptyTitle')} text={t('list.emptyText')} />
      )}
      {sections.map(({ topic, entries }) => (
        <Section key={topic} title={t(`topics.${topic}`)}>
          {entries.map(({ id, title, description }) => (
            <ListRow
              key={id}
              title={localizeText(title, language)}
              subtitle={localizeText(description, language)}
              onPress={() => navigation.openRoute(getTemplateRoute(id))}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
