import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../../common/access/useAccess';
import { useToday } from '../../../common/deadlines/useToday';
import { useBlankDocumentCleanup } from '../../../common/documents/useBlankDocumentCleanup';
import { useAutosave } from '../../../common/useAutosave';
import { useUndoableState } from '../../../common/useUndoableState';
import type { DocumentSummary } from '../../../database/documents';
import { createCalculator } from '../../../domain/formulas/createCalculator';
import { groupDigits } from '../../../domain/money';
import { enterText, getInputText } from '../../../domain/spreadsheet/cellInput';
import {
  type CellPosition,
  type CellRange,
  createRange,
  getBoundingRange,
} from '../../../domain/spreadsheet/cellRange';
import { type CopiedCells, copyCells } from '../../../domain/spreadsheet/copyCells';
import { listVisibleSheetIndexes } from '../../../domain/spreadsheet/editSheets';
import { MAX_CELL_COUNT } from '../../../domain/spreadsheet/limits';
import { type EditResult, getSheet, type Workbook } from '../../../domain/spreadsheet/Workbook';
import type { XlsxContent } from '../../../formats/xlsx/readXlsx';
import { useServices } from '../../../services/useServices';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { saveSpreadsheet } from '../spreadsheetStorage';

export interface Selection {
  /** The cell that the formula bar edits. */
  activeCell: CellPosition;
  range: CellRange;
}

interface Clipboard extends Pick<Workbook, 'referenceChanges'> {
  cells: CopiedCells;
}

export type Editor = ReturnType<typeof useEditor>;

const FIRST_CELL = { rowIndex: 0, columnIndex: 0 };
const INITIAL_SELECTION: Selection = { activeCell: FIRST_CELL, range: createRange(FIRST_CELL) };

/** Returns a calculator that is replaced after midnight, so that TODAY stays current. */
function useCalculator() {
  const { clock } = useServices();
  const today = useToday();
  return useMemo(() => ({ today, calculate: createCalculator(clock.getTimeMs()) }), [clock, today])
    .calculate;
}

/** The state of an open workbook: its undo history, the selection and the text being typed. */
export function useEditor(
  document: DocumentSummary,
  { workbook: initialWorkbook, sourceParts }: XlsxContent,
  isNew: boolean,
) {
  const { t } = useTranslation('spreadsheet');
  const services = useServices();
  const dialogs = useDialogs();
  const { denial, requestAccess } = useAccess('edit');
  const history = useUndoableState(initialWorkbook);
  const workbook = history.value;
  const calculate = useCalculator();
  const calculated = useMemo(() => calculate(workbook), [calculate, workbook]);

  const [chosenSheetIndex, setChosenSheetIndex] = useState(0);
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  /** The text of the formula bar while the active cell is being edited, otherwise null. */
  const [draftText, setDraftText] = useState<string | null>(null);
  const [clipboard, setClipboard] = useState<Clipboard | null>(null);
  const sheetIndexes = listVisibleSheetIndexes(workbook);
  const sheetIndex = sheetIndexes.includes(chosenSheetIndex)
    ? chosenSheetIndex
    : (sheetIndexes[0] ?? 0);
  const sheet = getSheet(workbook, sheetIndex);
  const storedText = getInputText(workbook, sheetIndex, selection.activeCell);
  const changedText = draftText === storedText ? null : draftText;

  /** Unconfirmed text is saved too; an unfinished formula is saved as text. */
  function getWorkbookToSave(): Workbook {
    if (changedText === null || denial !== null) return workbook;
    for (const text of [changedText, `'${changedText}`]) {
      const result = enterText(workbook, sheetIndex, selection.activeCell, text);
      if (!('error' in result)) return result;
    }
    return workbook;
  }

  useAutosave(
    useMemo(() => ({ workbook, changedText }), [workbook, changedText]),
    () => saveSpreadsheet(services, document, calculate(getWorkbookToSave()), sourceParts),
  );
  useBlankDocumentCleanup(document, isNew && workbook === initialWorkbook && changedText === null);

  /** Makes result the next undo step, or explains its refusal. Returns true if it was applied. */
  function applyEdit(result: EditResult): boolean {
    if (!requestAccess()) return false;
    if ('error' in result) {
      const message = t(`refusal.${result.error}`, {
        cellCount: groupDigits(String(MAX_CELL_COUNT)),
      });
      void dialogs.showMessage({ title: t('refusal.title'), message });
      return false;
    }
    history.updateValue(() => result);
    return true;
  }

  /** Returns false if the text was refused, in which case it stays in the formula bar. */
  function commitDraft(): boolean {
    if (
      changedText !== null &&
      !applyEdit(enterText(workbook, sheetIndex, selection.activeCell, changedText))
    )
      return false;
    setDraftText(null);
    return true;
  }

  function showSheet(index: number): void {
    setChosenSheetIndex(index);
    setSelection(INITIAL_SELECTION);
  }

  return {
    workbook,
    calculated,
    history,
    sheetIndex,
    sheet,
    selection,
    isReadOnly: denial !== null,
    inputText: draftText ?? storedText,
    hasDraft: changedText !== null,
    setDraftText,
    commitDraft,
    applyEdit,
    selectRange: (range: CellRange) =>
      setSelection({ activeCell: { rowIndex: range.top, columnIndex: range.left }, range }),
    extendSelection: (range: CellRange) =>
      setSelection({
        ...selection,
        range: getBoundingRange(createRange(selection.activeCell), range),
      }),
    showSheet,
    // The references of copied formulas do not follow later insertions and deletions.
    copiedCells: clipboard?.referenceChanges === workbook.referenceChanges ? clipboard.cells : null,
    copySelection: () =>
      setClipboard({
        cells: copyCells(sheet, selection.range),
        referenceChanges: workbook.referenceChanges,
      }),
  };
}
