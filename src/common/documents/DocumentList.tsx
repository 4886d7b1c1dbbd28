import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DocumentKind,
  type DocumentQuery,
  documentsTable,
  type DocumentSummary,
  queryDocuments,
} from '../../database/documents';
import { formatDateTime } from '../../domain/calendarDate';
import { useNavigation } from '../../navigation/useNavigation';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { ScreenList } from '../../ui/Screen';
import { useDebouncedValue } from '../useDebouncedValue';
import { useLiveQuery } from '../useLiveQuery';
import { useTask } from '../useTask';
import { getDocumentRoute } from './getDocumentRoute';
import { type MenuAction, useDocumentMenu } from './useDocumentMenu';

const PAGE_SIZE = 50;
/** A query cannot be cancelled, so one for each keystroke would delay the last. */
const SEARCH_DELAY_MS = 120;

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  docx: 'file-text',
  pdf: 'file',
  xlsx: 'table',
  pptx: 'presentation',
  scan: 'scan-text',
  note: 'notebook-pen',
  transcript: 'mic',
};

/** kinds and templateIds must keep their identity between renders. */
interface DocumentListProps extends Omit<DocumentQuery, 'limit'> {
  header?: ReactElement;
  emptyState: ReactElement;
  getActions?: (document: DocumentSummary) => MenuAction[] | Promise<MenuAction[]>;
}

/** The live, paginated list of stored documents, as the child of a FixedScreen. */
export function DocumentList(props: DocumentListProps) {
  const { kinds, templateIds, header, emptyState, getActions } = props;
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const showDocumentMenu = useDocumentMenu();
  const { runTask } = useTask();
  const searchText = useDebouncedValue(props.searchText, SEARCH_DELAY_MS);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const documents = useLiveQuery(
    documentsTable,
    useCallback(
      database => queryDocuments(database, { searchText, kinds, templateIds, limit }),
      [searchText, kinds, templateIds, limit],
    ),
  );

  async function showMenu(document: DocumentSummary) {
    await showDocumentMenu(document, { actions: await getActions?.(document) });
  }

  function renderDocument({ item: document }: { item: DocumentSummary }) {
    const title = document.title || t('untitled');
    return (
      <ListRow
        icon={document.isPinned ? 'pin' : DOCUMENT_ICONS[document.kind]}
        title={title}
        subtitle={`${t(`document.kinds.${document.kind}`)} · ${formatDateTime(document.updatedAt)}`}
        maxLineCount={2}
        onPress={() => navigation.openRoute(getDocumentRoute(document))}
        control={
          <IconButton
            icon="ellipsis"
            label={t('moreFor', { title })}
            onPress={() => runTask(() => showMenu(document))}
          />
        }
      />
    );
  }

  return (
    <ScreenList
      data={documents}
      renderItem={renderDocument}
      ListHeaderComponent={header}
      ListEmptyComponent={documents ? emptyState : <LoadingIndicator />}
      onEndReached={documents?.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
    />
  );
}
