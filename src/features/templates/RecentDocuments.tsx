import { useTranslation } from 'react-i18next';
import { getDocumentRoute } from '../../common/documents/getDocumentRoute';
import { useLiveQuery } from '../../common/useLiveQuery';
import type { AppDatabase } from '../../database/AppDatabase';
import { documentsTable, queryDocuments } from '../../database/documents';
import { formatDateTime } from '../../domain/calendarDate';
import { TEMPLATE_CATALOG } from '../../domain/templates/catalog';
import { useNavigation } from '../../navigation/useNavigation';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const RECENT_DOCUMENT_COUNT = 2;

function queryRecentDocuments(database: AppDatabase) {
  const templateIds = TEMPLATE_CATALOG.map(entry => entry.id);
  return queryDocuments(database, { templateIds, limit: RECENT_DOCUMENT_COUNT });
}

/** Offers an interrupted form where the user started it. Renders nothing without documents. */
export function RecentDocuments() {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const documents = useLiveQuery(documentsTable, queryRecentDocuments) ?? [];
  if (documents.length === 0) return null;
  return (
    <Section title={t('list.recent')}>
      {documents.map(document => (
        <ListRow
          key={document.id}
          icon="history"
          title={document.title}
          subtitle={formatDateTime(document.updatedAt)}
          maxLineCount={2}
          onPress={() => navigation.openRoute(getDocumentRoute(document))}
        />
      ))}
    </Section>
  );
}
