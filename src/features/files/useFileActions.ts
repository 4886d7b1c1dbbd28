import { useTranslation } from 'react-i18next';
import { getDocumentRoute } from '../../common/documents/getDocumentRoute';
import { useDocumentImport } from '../../common/documents/useDocumentImport';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import { documentsTable, type DocumentSummary, getDocument } from '../../database/documents';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useDocumentSharing } from './sharing/useDocumentSharing';

/** Every value but `document` is the route of the tool that imports that kind. */
const IMPORT_KINDS = [
  { value: 'document', icon: 'file-text' },
  { value: 'scanner', icon: 'camera' },
  { value: 'spreadsheets', icon: 'table' },
  { value: 'presentations', icon: 'presentation' },
] as const;

export function useFileActions() {
  const { t } = useTranslation(['files', 'common', 'pdf']);
  const { database } = useServices();
  const { openRoute } = useNavigation();
  const dialogs = useDialogs();
  const importDocument = useDocumentImport({ canDeferText: true });
  const { isSharing, shareDocument } = useDocumentSharing();
  const { isRunning: isImporting, runTask } = useTask();

  async function importAndOpenDocument() {
    const documentId = await importDocument();
    const summary = documentId === null ? null : await database.findRow(documentsTable, documentId);
    if (summary) openRoute(getDocumentRoute(summary));
  }

  async function importFile() {
    const importKind = await dialogs.chooseOption({
      title: t('import'),
      options: IMPORT_KINDS.map(kind => ({ ...kind, label: t(`importKinds.${kind.value}`) })),
    });
    if (importKind === 'document') await runTask(importAndOpenDocument);
    else if (importKind === 'scanner') openRoute({ name: importKind });
    else if (importKind !== null) openRoute({ name: importKind, startsImport: true });
  }

  async function loadMenuActions({ id: documentId }: DocumentSummary): Promise<MenuAction[]> {
    const document = await getDocument(database, documentId);
    if (!document) return [];
    const shareAction: MenuAction = {
      label: t('common:share'),
      icon: 'share',
      value: () => shareDocument(document),
    };
    if (document.body.trim() === '') return [shareAction];
    return [
      shareAction,
      {
        label: t('pdf:text.ask'),
        icon: 'message-square',
        value: () => openRoute({ name: 'conversation', attachedDocumentId: documentId }),
      },
      {
        label: t('pdf:text.translate'),
        icon: 'languages',
        value: () => openRoute({ name: 'translator', documentId }),
      },
    ];
  }

  return { isBusy: isSharing || isImporting, importFile, loadMenuActions };
}
