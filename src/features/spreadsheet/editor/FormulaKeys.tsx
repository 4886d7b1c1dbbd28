import { useTranslation } from 'react-i18next';
import { createSumInput } from '../../../domain/spreadsheet/sums';
import { Chip } from '../../../ui/Chip';
import { ToolbarRow } from './ToolbarRow';
import type { Editor } from './useEditor';
import type { FormulaInput } from './useFormulaInput';

/** Phone keyboards hide these characters behind one or two layout switches. */
const SYMBOLS = ['=', '+', '-', '*', '/', '(', ')', ';', ':', '$', '%'];

export function FormulaKeys({ editor, input }: { editor: Editor; input: FormulaInput }) {
  const { t } = useTranslation('spreadsheet');
  const { calculated, sheetIndex, selection } = editor;
  return (
    <ToolbarRow>
      <Chip
        label={t('input.sum')}
        onPress={() =>
          input.replaceText(createSumInput(calculated, sheetIndex, selection.activeCell))
        }
      />
      {SYMBOLS.map(symbol => (
        <Chip key={symbol} label={symbol} onPress={() => input.insertText(symbol)} />
      ))}
    </ToolbarRow>
  );
}
