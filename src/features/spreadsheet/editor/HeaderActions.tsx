import { useTranslation } from 'react-i18next';
import { useDocumentMenu } from '../../../common/documents/useDocumentMenu';
import { useFileExport } from '../../../common/useFileExport';
import type { DocumentSummary } from '../../../database/documents';
import { writeCsv } from '../../../formats/csv/writeCsv';
import { writeXlsx } from '../../../formats/xlsx/writeXlsx';
import type { PackageParts } from '../../../formats/officeXml/OfficePackage';
import { useNavigation } from '../../../navigation/useNavigation';
import { IconButton } from '../../../ui/IconButton';
import { UndoButtons } from '../../../ui/UndoButtons';
import type { Editor } from './useEditor';

interface HeaderActionsProps {
  editor: Editor;
  document: DocumentSummary;
  sourceParts: PackageParts;
}

export function HeaderActions({ editor, document, sourceParts }: HeaderActionsProps) {
  const { t } = useTranslation(['spreadsheet', 'common']);
  const navigation = useNavigation();
  const showDocumentMenu = useDocumentMenu();
  const { isExporting, exportFile } = useFileExport();
  const { calculated, history, hasDraft } = editor;
  const { title } = document;

  const shareXlsx = () =>
    exportFile(async () => ({
      title,
      extension: 'xlsx',
      bytes: writeXlsx(calculated, { sourceParts }),
    }));
  const shareCsv = () =>
    exportFile(async () => ({
      title,
      extension: 'csv',
      bytes: writeCsv(calculated, editor.sheetIndex),
    }));

  function showMenu() {
    return showDocumentMenu(document, {
      actions: [
        { label: t('export.xlsx'), icon: 'share', value: shareXlsx },
        { label: t('export.csv'), icon: 'file-text', value: shareCsv },
      ],
      onDeleted: navigation.goBack,
    });
  }

  // An export or an undo would bypass text that is still being typed.
  const canEdit = !hasDraft && !editor.isReadOnly;
  return (
    <>
      <UndoButtons
        {...history}
        canUndo={canEdit && history.canUndo}
        canRedo={canEdit && history.canRedo}
      />
      <IconButton
        icon="share"
        label={t('export.menu')}
        isDisabled={hasDraft || isExporting}
        onPress={showMenu}
      />
    </>
  );
}
