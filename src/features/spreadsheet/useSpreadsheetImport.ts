import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useTask } from '../../common/useTask';
import { MIME_TYPES } from '../../domain/fileTypes';
import { groupDigits } from '../../domain/money';
import {
  type ImportFailure,
  MAX_CELL_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UNCOMPRESSED_BYTE_COUNT,
} from '../../domain/spreadsheet/limits';
import { useNavigation } from '../../navigation/useNavigation';
import type { PickedFile } from '../../ports/SystemActions';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { importSpreadsheet } from './spreadsheetStorage';

/** Android's providers and mail programs label CSV files with the last three types too. */
const IMPORT_MIME_TYPES = [
  MIME_TYPES.xlsx,
  MIME_TYPES.csv,
  MIME_TYPES.txt,
  'text/comma-separated-values',
  'application/vnd.ms-excel',
];

/** Excel for Windows saves its plain CSV type in the system's code page, which the file does not name. */
const WINDOWS_ENCODINGS = ['windows-1252', 'windows-1250', 'windows-1251'] as const;

/** Picks an XLSX or CSV file, stores a copy and opens it, or explains why it cannot. */
export function useSpreadsheetImport() {
  const { t } = useTranslation('spreadsheet');
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { isRunning, runTask } = useTask();

  function showFailure({ error, rowNumber }: ImportFailure) {
    const message = t(`import.${error}`, {
      rowNumber,
      fileSize: MAX_FILE_BYTE_COUNT / 1e6,
      uncompressedSize: MAX_UNCOMPRESSED_BYTE_COUNT / 1e6,
      cellCount: groupDigits(String(MAX_CELL_COUNT)),
      characterCount: groupDigits(String(MAX_TEXT_LENGTH)),
    });
    return dialogs.showMessage({ title: t('import.failed'), message });
  }

  async function importWithEncodingChoice(file: PickedFile) {
    const sheetName = `${t('sheets.baseName')}1`;
    const result = await importSpreadsheet(services, file, sheetName);
    if (!('error' in result) || result.error !== 'wrong-encoding') return result;
    const encoding = await dialogs.chooseOption({
      title: t('import.encodingTitle'),
      message: t('import.encodingMessage'),
      options: WINDOWS_ENCODINGS.map(value => ({ value, label: t(`import.encodings.${value}`) })),
    });
    return encoding === null ? null : importSpreadsheet(services, file, sheetName, encoding);
  }

  async function importPickedFile() {
    const file = await services.systemActions.pickFile(IMPORT_MIME_TYPES);
    if (!file) return;
    const result = await importWithEncodingChoice(file).finally(() =>
      services.fileSystem.removePath(file.path),
    );
    if (result === null) return;
    if ('error' in result) return showFailure(result);
    if (result.ambiguousField) {
      await dialogs.showMessage({
        title: t('import.ambiguousTitle'),
        message: t('import.ambiguous', result.ambiguousField),
      });
    }
    navigation.openRoute({ name: 'spreadsheet', documentId: result.documentId });
  }

  return { isImporting: isRunning, importFile: () => requestAccess() && runTask(importPickedFile) };
}
