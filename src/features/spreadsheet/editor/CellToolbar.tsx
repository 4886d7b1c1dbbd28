import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fillCells, pasteCells } from '../../../domain/spreadsheet/copyCells';
import { NUMBER_FORMATS } from '../../../domain/spreadsheet/numberFormats';
import { getCellStyle, styleCells } from '../../../domain/spreadsheet/styleCells';
import { clearCells } from '../../../domain/spreadsheet/writeCells';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { IconButton } from '../../../ui/IconButton';
import { useActionMenu } from './useActionMenu';
import type { Editor } from './useEditor';
import { useStructureMenus } from './useStructureMenus';

const FORMAT_NAMES = ['general', 'decimal', 'chf', 'percent', 'date', 'text'] as const;

interface CellToolbarProps {
  editor: Editor;
  /** Makes the next press in the grid extend the selection. */
  onSelectRange: () => void;
}

export function CellToolbar({ editor, onSelectRange }: CellToolbarProps) {
  const { t } = useTranslation(['spreadsheet', 'common']);
  const dialogs = useDialogs();
  const showActionMenu = useActionMenu();
  const { showAxisMenu, showSortMenu } = useStructureMenus(editor);
  const { workbook, sheetIndex, copiedCells, applyEdit } = editor;
  const { range, activeCell } = editor.selection;
  const style = getCellStyle(workbook, sheetIndex, activeCell.rowIndex, activeCell.columnIndex);

  async function chooseNumberFormat() {
    const numberFormat = await dialogs.chooseOption<string>({
      title: t('format.title'),
      options: FORMAT_NAMES.map(name => ({
        label: t(`format.${name}`),
        value: NUMBER_FORMATS[name],
      })),
      selectedValue: style.numberFormat,
    });
    if (numberFormat !== null) applyEdit(styleCells(workbook, sheetIndex, range, { numberFormat }));
  }

  function copySelection() {
    editor.copySelection();
    dialogs.showToast(t('common:copied'));
  }

  function showCellMenu() {
    return showActionMenu(t('common:more'), [
      { label: t('cells.select'), icon: 'square-dashed', value: onSelectRange },
      {
        label: t('fill.down'),
        icon: 'arrow-down-to-line',
        value: () => applyEdit(fillCells(workbook, sheetIndex, range, 'row')),
      },
      {
        label: t('fill.right'),
        icon: 'arrow-right-to-line',
        value: () => applyEdit(fillCells(workbook, sheetIndex, range, 'column')),
      },
      { label: t('sort.action'), icon: 'arrow-down-a-z', value: showSortMenu },
      {
        label: t('cells.clear'),
        icon: 'eraser',
        value: () => applyEdit(clearCells(workbook, sheetIndex, range)),
      },
    ]);
  }

  return (
    <View style={{ flexDirection: 'row', justifyContent: 'space-evenly' }}>
      <IconButton
        icon="bold"
        label={t('cells.bold')}
        isSelected={style.isBold}
        onPress={() =>
          applyEdit(styleCells(workbook, sheetIndex, range, { isBold: !style.isBold }))
        }
      />
      <IconButton icon="percent" label={t('format.title')} onPress={chooseNumberFormat} />
      <IconButton icon="rows-3" label={t('rows.title')} onPress={() => showAxisMenu('row')} />
      <IconButton
        icon="columns-3"
        label={t('columns.title')}
        onPress={() => showAxisMenu('column')}
      />
      <IconButton icon="copy" label={t('common:copy')} onPress={copySelection} />
      <IconButton
        icon="clipboard-paste"
        label={t('cells.paste')}
        isDisabled={!copiedCells}
        onPress={() =>
          copiedCells && applyEdit(pasteCells(workbook, sheetIndex, range, copiedCells))
        }
      />
      <IconButton icon="ellipsis" label={t('common:more')} onPress={showCellMenu} />
    </View>
  );
}
