import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalculatedWorkbook } from '../../../domain/formulas/createCalculator';
import {
  type Axis,
  type CellPosition,
  type CellRange,
  containsRange,
  SHEET_RANGE,
} from '../../../domain/spreadsheet/cellRange';
import { getSheet } from '../../../domain/spreadsheet/Workbook';
import { getMergedRange } from '../../../domain/spreadsheet/writeCells';
import { MIN_TOUCH_SIZE, useColors } from '../../../ui/theme';
import type { Selection } from '../editor/useEditor';
import { GridCell } from './GridCell';
import { GridHeader } from './GridHeader';
import { createGridLayout, getFrame, getRenderedRange } from './gridLayout';
import { type CellView, listCellViews } from './listCellViews';
import { useScrollAxis } from './useScrollAxis';

const ROW_NUMBER_DIGIT_WIDTH = 10;
const SCROLL_PROPS = {
  scrollEventThrottle: 16,
  bounces: false,
  keyboardShouldPersistTaps: 'always',
} as const;

interface GridProps {
  calculated: CalculatedWorkbook;
  sheetIndex: number;
  selection: Selection;
  /** axis is set if a row or column header was pressed. */
  onPress: (range: CellRange, axis?: Axis) => void;
  onLongPress: (range: CellRange) => void;
}

/** Renders only the cells near the viewport, under headers that stay in place. */
export function Grid({ calculated, sheetIndex, selection, onPress, onLongPress }: GridProps) {
  const { t } = useTranslation('spreadsheet');
  const colors = useColors();
  const { fontScale, ...windowSize } = useWindowDimensions();
  const scale = Math.max(fontScale, 1);
  const [{ width, height }, setViewportSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const horizontal = useScrollAxis('x');
  const vertical = useScrollAxis('y');

  const sheet = getSheet(calculated.workbook, sheetIndex);
  const layout = useMemo(() => createGridLayout(sheet, scale), [sheet, scale]);
  const renderedRange = useMemo(
    () =>
      getRenderedRange(layout, {
        left: horizontal.roundedOffset,
        top: vertical.roundedOffset,
        width,
        height,
      }),
    [layout, horizontal.roundedOffset, vertical.roundedOffset, width, height],
  );
  const cellViews = useMemo(
    () => listCellViews(calculated, sheetIndex, layout, renderedRange),
    [calculated, sheetIndex, layout, renderedRange],
  );

  // A single selected cell stays in view, also when the keyboard shrinks the viewport.
  const selectionFrame = getFrame(layout, selection.range);
  const isSingleCell = containsRange(getMergedRange(sheet, selection.activeCell), selection.range);
  const { revealCell: revealColumn } = horizontal;
  const { revealCell: revealRow } = vertical;
  useEffect(() => {
    if (!isSingleCell) return;
    revealColumn(width, selectionFrame.left, selectionFrame.width);
    revealRow(height, selectionFrame.top, selectionFrame.height);
  }, [
    isSingleCell,
    revealColumn,
    revealRow,
    width,
    height,
    selectionFrame.left,
    selectionFrame.top,
    selectionFrame.width,
    selectionFrame.height,
  ]);

  // The memoized cells need a handler whose identity never changes.
  const latestRef = useRef({ sheet, onPress, onLongPress });
  useEffect(() => {
    latestRef.current = { sheet, onPress, onLongPress };
  });
  const handleCellPress = useCallback((position: CellPosition, isLongPress: boolean) => {
    const latest = latestRef.current;
    const range = getMergedRange(latest.sheet, position);
    if (isLongPress) latest.onLongPress(range);
    else latest.onPress(range);
  }, []);

  function getCellLabel({ address, kind, text }: CellView): string {
    if (kind === 'uncalculated') return `${address}, ${t('cells.uncalculated')}`;
    return text === '' ? address : `${address}, ${text}`;
  }

  const contentFrame = getFrame(layout, SHEET_RANGE);
  const rowHeaderWidth = Math.max(
    MIN_TOUCH_SIZE,
    String(layout.rowOffsets.length).length * ROW_NUMBER_DIGIT_WIDTH * scale,
  );
  const headerProps = {
    layout,
    renderedRange,
    selectedRange: selection.range,
    onPress,
    onLongPress,
  };
  return (
    <View style={styles.fill}>
      <View style={[styles.row, { paddingLeft: rowHeaderWidth, backgroundColor: colors.surface }]}>
        <GridHeader
          axis="column"
          thickness={MIN_TOUCH_SIZE}
          translation={horizontal.translation}
          {...headerProps}
        />
      </View>
      <View style={[styles.row, styles.fill]}>
        <GridHeader
          axis="row"
          thickness={rowHeaderWidth}
          translation={vertical.translation}
          {...headerProps}
        />
        <Animated.ScrollView
          horizontal
          ref={horizontal.scrollRef}
          onScroll={horizontal.onScroll}
          onLayout={event => setViewportSize(event.nativeEvent.layout)}
          style={styles.fill}
          {...SCROLL_PROPS}
        >
          <Animated.ScrollView
            nestedScrollEnabled
            aria-label={sheet.name}
            ref={vertical.scrollRef}
            onScroll={vertical.onScroll}
            {...SCROLL_PROPS}
          >
            <View style={{ width: contentFrame.width, height: contentFrame.height }}>
              {cellViews.map(view => (
                <GridCell
                  key={view.address}
                  {...view}
                  label={getCellLabel(view)}
                  onPress={handleCellPress}
                />
              ))}
              {!isSingleCell && (
                <View
                  style={[
                    styles.overlay,
                    styles.tint,
                    selectionFrame,
                    { backgroundColor: colors.accent },
                  ]}
                />
              )}
              <View
                style={[
                  styles.overlay,
                  styles.outline,
                  selectionFrame,
                  { borderColor: colors.accent },
                ]}
              />
            </View>
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  overlay: { position: 'absolute', zIndex: 2, pointerEvents: 'none' },
  tint: { opacity: 0.08 },
  outline: { borderWidth: 2 },
});
