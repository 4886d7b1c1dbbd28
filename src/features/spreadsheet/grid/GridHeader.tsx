import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import {
  type Axis,
  type CellRange,
  formatColumn,
  intersectRanges,
  SHEET_RANGE,
} from '../../../domain/spreadsheet/cellRange';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { getFrame, type GridLayout, listVisibleIndexes } from './gridLayout';

interface GridHeaderProps {
  axis: Axis;
  /** The width of the row header or the height of the column header. */
  thickness: number;
  /** The negated scroll offset of the cells along axis. */
  translation: Animated.AnimatedMultiplication<number>;
  layout: GridLayout;
  renderedRange: CellRange;
  selectedRange: CellRange;
  onPress: (range: CellRange, axis: Axis) => void;
  onLongPress: (range: CellRange) => void;
}

/** The row numbers or column letters, which follow the cells along one axis only. */
export function GridHeader({
  axis,
  thickness,
  translation,
  layout,
  renderedRange,
  selectedRange,
  onPress,
  onLongPress,
}: GridHeaderProps) {
  const { t } = useTranslation('spreadsheet');
  const colors = useColors();
  const isRow = axis === 'row';
  const indexes = isRow
    ? listVisibleIndexes(layout.rowOffsets, renderedRange.top, renderedRange.bottom)
    : listVisibleIndexes(layout.columnOffsets, renderedRange.left, renderedRange.right);
  const crossSize = isRow ? { width: thickness } : { height: thickness };

  function renderLabel(index: number) {
    const range = isRow
      ? { ...SHEET_RANGE, top: index, bottom: index }
      : { ...SHEET_RANGE, left: index, right: index };
    const name = isRow ? String(index + 1) : formatColumn(index);
    const isSelected = intersectRanges(range, selectedRange) !== null;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t(isRow ? 'rows.header' : 'columns.header', { name })}
        aria-selected={isSelected}
        onPress={() => onPress(range, axis)}
        onLongPress={() => onLongPress(range)}
        style={[
          styles.label,
          getFrame(layout, range),
          crossSize,
          { borderColor: colors.divider },
          isSelected && { backgroundColor: colors.pressed },
        ]}
      >
        <Text
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'text' : 'secondaryText'}
        >
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      style={[
        crossSize,
        !isRow && styles.fill,
        { overflow: 'hidden', backgroundColor: colors.surface },
      ]}
    >
      <Animated.View
        style={[
          styles.track,
          getFrame(layout, SHEET_RANGE),
          crossSize,
          { transform: [isRow ? { translateY: translation } : { translateX: translation }] },
        ]}
      >
        {indexes.map(renderLabel)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  track: { position: 'absolute' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
