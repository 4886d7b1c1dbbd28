import { useState } from 'react';
import { View } from 'react-native';
import { AccessNotice } from '../../../common/access/AccessNotice';
import type { DocumentSummary } from '../../../database/documents';
import { type Axis, type CellRange, formatRange } from '../../../domain/spreadsheet/cellRange';
import type { XlsxContent } from '../../../formats/xlsx/readXlsx';
import { Divider } from '../../../ui/Layout';
import { FixedScreen } from '../../../ui/Screen';
import { SPACING } from '../../../ui/theme';
import { Grid } from '../grid/Grid';
import { CellToolbar } from './CellToolbar';
import { FormulaBar } from './FormulaBar';
import { FormulaKeys } from './FormulaKeys';
import { HeaderActions } from './HeaderActions';
import { SelectionStatus } from './SelectionStatus';
import { SheetTabs } from './SheetTabs';
import { useEditor } from './useEditor';
import { useFormulaInput } from './useFormulaInput';
import { useStructureMenus } from './useStructureMenus';

interface SpreadsheetEditorProps {
  document: DocumentSummary;
  content: XlsxContent;
  isNew: boolean;
}

export function SpreadsheetEditor({ document, content, isNew }: SpreadsheetEditorProps) {
  const editor = useEditor(document, content, isNew);
  const input = useFormulaInput(editor);
  const { showAxisMenu } = useStructureMenus(editor);
  const [isExtending, setIsExtending] = useState(false);
  const { selection } = editor;

  function extendSelection(range: CellRange) {
    if (!editor.commitDraft()) return;
    editor.extendSelection(range);
    setIsExtending(false);
  }

  /** range is a cell, or the whole row or column of the header of axis. */
  function handlePress(range: CellRange, axis?: Axis) {
    if (input.insertReference(range)) return;
    if (isExtending) return extendSelection(range);
    const isSecondPress = formatRange(range) === formatRange(selection.range) && !editor.isReadOnly;
    if (isSecondPress && !input.isEditing) return axis ? showAxisMenu(axis) : input.startEditing();
    if (editor.commitDraft()) editor.selectRange(range);
  }

  return (
    <FixedScreen
      title={document.title}
      actions={
        <HeaderActions editor={editor} document={document} sourceParts={content.sourceParts} />
      }
    >
      <Grid
        key={editor.sheetIndex}
        calculated={editor.calculated}
        sheetIndex={editor.sheetIndex}
        selection={selection}
        onPress={handlePress}
        onLongPress={extendSelection}
      />
      <Divider />
      {!input.isEditing && <SheetTabs editor={editor} />}
      {!input.isEditing && <SelectionStatus editor={editor} isExtending={isExtending} />}
      <FormulaBar editor={editor} input={input} />
      {input.isEditing && <FormulaKeys editor={editor} input={input} />}
      {!input.isEditing && !editor.isReadOnly && (
        <CellToolbar editor={editor} onSelectRange={() => setIsExtending(true)} />
      )}
      {editor.isReadOnly && (
        <View style={{ padding: SPACING.sm }}>
          <AccessNotice action="edit" />
        </View>
      )}
    </FixedScreen>
  );
}
