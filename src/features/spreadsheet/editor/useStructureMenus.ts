import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../../common/documents/useDocumentMenu';
import {
  type Axis,
  formatColumn,
  formatRange,
  getColumnCount,
  getRowCount,
  SHEET_RANGE,
} from '../../../domain/spreadsheet/cellRange';
import { measureColumnWidth } from '../../../domain/spreadsheet/formatResult';
import { shiftCells } from '../../../domain/spreadsheet/shiftCells';
import { findSortRange, type SortDirection, sortRows } from '../../../domain/spreadsheet/sortRows';
import { DEFAULT_COLUMN_WIDTH, setColumnWidths } from '../../../domain/spreadsheet/styleCells';
import { useActionMenu } from './useActionMenu';
import type { Editor } from './useEditor';

/** In characters. */
const WIDTH_STEP = 5;

/** The menus that insert, delete, resize and sort the rows and columns of the selection. */
export function useStructureMenus({
  workbook,
  calculated,
  sheet,
  sheetIndex,
  selection,
  applyEdit,
}: Editor) {
  const { t } = useTranslation('spreadsheet');
  const showActionMenu = useActionMenu();
  // With a whole column selected, the row actions apply to one row rather than to all of them.
  const { top, left } = selection.range;
  const bottom = selection.range.bottom === SHEET_RANGE.bottom ? top : selection.range.bottom;
  const right = selection.range.right === SHEET_RANGE.right ? left : selection.range.right;
  const range = { top, left, bottom, right };

  function applyShift(axis: Axis, index: number, count: number) {
    applyEdit(shiftCells(workbook, sheetIndex, { axis, index, count }));
  }

  function applyWidths(getWidth: (columnIndex: number) => number) {
    applyEdit(setColumnWidths(workbook, sheetIndex, range, getWidth));
  }

  function getRowActions(): MenuAction[] {
    const count = getRowCount(range);
    return [
      {
        label: t('rows.insertBefore'),
        icon: 'arrow-up',
        value: () => applyShift('row', top, count),
      },
      {
        label: t('rows.insertAfter'),
        icon: 'arrow-down',
        value: () => applyShift('row', bottom + 1, count),
      },
      {
        label: t('rows.delete'),
        icon: 'trash-2',
        isDestructive: true,
        value: () => applyShift('row', top, -count),
      },
    ];
  }

  function getColumnActions(): MenuAction[] {
    const count = getColumnCount(range);
    const getWidth = (columnIndex: number) =>
      sheet.columns[columnIndex]?.width ?? DEFAULT_COLUMN_WIDTH;
    return [
      {
        label: t('columns.insertBefore'),
        icon: 'arrow-left',
        value: () => applyShift('column', left, count),
      },
      {
        label: t('columns.insertAfter'),
        icon: 'arrow-right',
        value: () => applyShift('column', right + 1, count),
      },
      {
        label: t('columns.fit'),
        icon: 'move-horizontal',
        value: () => applyWidths(index => measureColumnWidth(calculated, sheetIndex, index)),
      },
      {
        label: t('columns.widen'),
        icon: 'plus',
        value: () => applyWidths(index => getWidth(index) + WIDTH_STEP),
      },
      {
        label: t('columns.narrow'),
        icon: 'minus',
        value: () => applyWidths(index => getWidth(index) - WIDTH_STEP),
      },
      {
        label: t('columns.delete'),
        icon: 'trash-2',
        isDestructive: true,
        value: () => applyShift('column', left, -count),
      },
    ];
  }

  function showAxisMenu(axis: Axis) {
    return axis === 'row'
      ? showActionMenu(`${t('rows.title')}: ${formatSpan(top + 1, bottom + 1)}`, getRowActions())
      : showActionMenu(
          `${t('columns.title')}: ${formatSpan(formatColumn(left), formatColumn(right))}`,
          getColumnActions(),
        );
  }

  function showSortMenu() {
    const sortRange = findSortRange(sheet, selection.range);
    const { columnIndex } = selection.activeCell;
    const applySort = (direction: SortDirection) =>
      applyEdit(sortRows(calculated, { sheetIndex, range: sortRange, columnIndex, direction }));
    return showActionMenu(
      t('sort.title', { range: formatRange(sortRange), column: formatColumn(columnIndex) }),
      [
        { label: t('sort.ascending'), icon: 'arrow-down-a-z', value: () => applySort('ascending') },
        {
          label: t('sort.descending'),
          icon: 'arrow-down-z-a',
          value: () => applySort('descending'),
        },
      ],
    );
  }

  return { showAxisMenu, showSortMenu };
}

function formatSpan(first: string | number, last: string | number): string {
  return first === last ? String(first) : `${first}–${last}`;
}
