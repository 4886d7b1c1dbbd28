import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { CellPosition } from '../../../domain/spreadsheet/cellRange';
import { type CellColors, getDisplayColors } from '../../../domain/spreadsheet/colors';
import { Text } from '../../../ui/Text';
import { type ColorName, SPACING, useColors } from '../../../ui/theme';
import type { CellView } from './listCellViews';

const TEXT_COLORS: Record<CellView['kind'], ColorName> = {
  text: 'text',
  number: 'text',
  error: 'accent',
  uncalculated: 'warningText',
};

interface GridCellProps extends CellView {
  /** Read by screen readers. */
  label: string;
  onPress: (position: CellPosition, isLongPress: boolean) => void;
}

export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { left, top, width, height, rowIndex, columnIndex, text, kind, onPress } = props;
  const colors = useColors();
  const isMarked = kind === 'error' || kind === 'uncalculated';
  const { fillColor, fontColor }: CellColors = isMarked
    ? {}
    : getDisplayColors(props, colors.background);
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={() => onPress({ rowIndex, columnIndex }, false)}
      onLongPress={() => onPress({ rowIndex, columnIndex }, true)}
      style={[
        styles.cell,
        { left, top, width, height, borderColor: colors.divider, backgroundColor: fillColor },
        props.textWidth > width && styles.overflowing,
        kind === 'uncalculated' && { backgroundColor: colors.warningSurface },
      ]}
    >
      {text !== '' && (
        <Text
          variant="label"
          color={TEXT_COLORS[kind]}
          numberOfLines={1}
          // A truncated number would read as another number.
          adjustsFontSizeToFit={kind === 'number'}
          style={[
            styles.text,
            {
              width: props.textWidth,
              maxWidth: props.textWidth,
              textAlign: props.alignment,
              fontWeight: props.isBold ? '700' : '400',
            },
            fontColor !== undefined && { color: fontColor },
          ]}
        >
          {text}
        </Text>
      )}
      {props.isNumericText && <View style={[styles.marker, { backgroundColor: colors.success }]} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    justifyContent: 'center',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  /** Keeps the text above the fill of the empty cells that it overflows into. */
  overflowing: { zIndex: 1 },
  marker: { position: 'absolute', top: 0, left: 0, width: 6, height: 6 },
  text: { paddingHorizontal: SPACING.xs, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
