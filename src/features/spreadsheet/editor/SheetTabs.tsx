import { useTranslation } from 'react-i18next';
import {
  addSheet,
  deleteSheet,
  isValidSheetName,
  listVisibleSheetIndexes,
  renameSheet,
} from '../../../domain/spreadsheet/editSheets';
import { getSheet } from '../../../domain/spreadsheet/Workbook';
import { Chip } from '../../../ui/Chip';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { IconButton } from '../../../ui/IconButton';
import { ToolbarRow } from './ToolbarRow';
import { useActionMenu } from './useActionMenu';
import type { Editor } from './useEditor';

export function SheetTabs({ editor }: { editor: Editor }) {
  const { t } = useTranslation(['spreadsheet', 'common']);
  const dialogs = useDialogs();
  const showActionMenu = useActionMenu();
  const { workbook, sheet, sheetIndex, isReadOnly, applyEdit, showSheet } = editor;
  const sheetIndexes = listVisibleSheetIndexes(workbook);

  async function promptSheetName() {
    const name = await dialogs.promptText({
      title: t('common:rename'),
      label: t('sheets.name'),
      confirmLabel: t('common:save'),
      initialValue: sheet.name,
      validateText: text =>
        isValidSheetName(workbook, sheetIndex, text.trim()) ? undefined : t('sheets.invalidName'),
    });
    if (name !== null) applyEdit(renameSheet(workbook, sheetIndex, name.trim()));
  }

  function showSheetMenu() {
    return showActionMenu(sheet.name, [
      { label: t('common:rename'), icon: 'pencil', value: promptSheetName },
      {
        label: t('sheets.delete'),
        icon: 'trash-2',
        isDestructive: true,
        isDisabled: sheetIndexes.length === 1,
        value: () => applyEdit(deleteSheet(workbook, sheetIndex)) && showSheet(0),
      },
    ]);
  }

  return (
    <ToolbarRow>
      {sheetIndexes.map(index => {
        const hasMenu = index === sheetIndex && !isReadOnly;
        return (
          <Chip
            key={index}
            label={getSheet(workbook, index).name}
            icon={hasMenu ? 'chevron-down' : undefined}
            isSelected={index === sheetIndex}
            onPress={hasMenu ? showSheetMenu : () => showSheet(index)}
          />
        );
      })}
      {!isReadOnly && (
        <IconButton
          icon="plus"
          label={t('sheets.add')}
          onPress={() =>
            applyEdit(addSheet(workbook, t('sheets.baseName'))) && showSheet(workbook.sheets.length)
          }
        />
      )}
    </ToolbarRow>
  );
}
