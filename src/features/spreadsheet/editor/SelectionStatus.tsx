import { useTranslation } from 'react-i18next';
import { Uncalculated } from '../../../domain/formulas/values';
import {
  formatResult,
  getDisplayText,
  isNumericText,
} from '../../../domain/spreadsheet/formatResult';
import { NUMBER_FORMATS } from '../../../domain/spreadsheet/numberFormats';
import { sumSelection } from '../../../domain/spreadsheet/sums';
import { getCell } from '../../../domain/spreadsheet/Workbook';
import { Text } from '../../../ui/Text';
import { SPACING, useColors } from '../../../ui/theme';
import type { Editor } from './useEditor';

/** One line about the selection: why a formula has no value, its full result, or a sum. */
export function SelectionStatus({ editor, isExtending }: { editor: Editor; isExtending: boolean }) {
  const { t } = useTranslation('spreadsheet');
  const colors = useColors();
  const { calculated, sheet, sheetIndex, selection } = editor;
  const { rowIndex, columnIndex } = selection.activeCell;
  const result = calculated.getResult(sheetIndex, rowIndex, columnIndex);

  function getStatusText(): string {
    if (isExtending) return t('status.extend');
    if (result instanceof Uncalculated) return t(`status.${result.reason}`);
    const sum = sumSelection(calculated, sheetIndex, selection.range);
    if (sum !== null)
      return `${t('input.sum')}: ${formatResult(sum, NUMBER_FORMATS.decimal, editor.workbook)}`;
    const cell = getCell(sheet, rowIndex, columnIndex);
    if (cell?.formula) return `= ${getDisplayText(calculated, sheetIndex, rowIndex, columnIndex)}`;
    if (isNumericText(cell)) return t('status.numericText');
    return sheet.hasDrawings && rowIndex === 0 && columnIndex === 0 ? t('status.drawings') : '';
  }

  const text = getStatusText();
  const isWarning = result instanceof Uncalculated && !isExtending;
  if (text === '') return null;
  return (
    <Text
      variant="caption"
      color={isWarning ? 'warningText' : 'secondaryText'}
      role={isWarning ? 'alert' : undefined}
      numberOfLines={4}
      style={[
        { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
        isWarning && { backgroundColor: colors.warningSurface },
      ]}
    >
      {text}
    </Text>
  );
}
