import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { PlannedPage } from '../../../domain/pdf/pagePlan';
import { clampNumber, fitSize, type Size } from '../../../domain/scanning/geometry';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, SPACING, TYPOGRAPHY, useColors } from '../../../ui/theme';
import { PdfPageImage } from '../viewer/PdfPageImage';

const MIN_CELL_WIDTH = 140;
const CELL_PADDING = SPACING.sm;
const CELL_BORDER_WIDTH = 2;
const GRID_PADDING = SPACING.md;

interface PageGridProps {
  sources: readonly OpenedPdf[];
  plan: readonly PlannedPage[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PageGrid({ sources, plan, selectedIndex, onSelect }: PageGridProps) {
  const { t } = useTranslation('pdf');
  const colors = useColors();
  const { fontScale, ...windowSize } = useWindowDimensions();
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  const listRef = useRef<FlatList<PlannedPage>>(null);
  const scrollOffsetRef = useRef(0);
  const gridWidth = width - 2 * GRID_PADDING;
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const sideLength = gridWidth / columnCount - 2 * (CELL_PADDING + CELL_BORDER_WIDTH);
  // A square holds the page in every rotation.
  const square = { width: sideLength, height: sideLength };
  const rowHeight = gridWidth / columnCount + SPACING.xs + TYPOGRAPHY.label.lineHeight * fontScale;

  // The toolbar acts on the selected page, so that page stays in view when it moves.
  const selectedTop = GRID_PADDING + Math.floor(selectedIndex / columnCount) * rowHeight;
  useEffect(() => {
    const offset = clampNumber(
      scrollOffsetRef.current,
      selectedTop + rowHeight - height,
      selectedTop,
    );
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [selectedTop, rowHeight, height]);

  function renderCell({ item: page, index }: { item: PlannedPage; index: number }) {
    const pdf = sources[page.sourceIndex];
    const pageSize = pdf?.pageSizes[page.pageIndex];
    if (!pdf || !pageSize) return null;
    const isSelected = index === selectedIndex;
    return (
      <Pressable
        role="button"
        aria-label={t('page', { pageNumber: index + 1 })}
        aria-selected={isSelected}
        onPress={() => onSelect(index)}
        style={({ pressed }) => [
          styles.cell,
          {
            height: rowHeight,
            borderColor: isSelected || pressed ? colors.accent : colors.pressed,
          },
        ]}
      >
        <View
          style={[
            square,
            styles.thumbnail,
            { transform: [{ rotate: `${page.rotationDegrees}deg` }] },
          ]}
        >
          <PdfPageImage pdf={pdf} pageIndex={page.pageIndex} {...fitSize(pageSize, square)} />
        </View>
        <Text variant="label">{index + 1}</Text>
      </Pressable>
    );
  }

  return (
    <FlatList
      key={columnCount}
      ref={listRef}
      data={plan}
      numColumns={columnCount}
      keyExtractor={page => `${page.sourceIndex}-${page.pageIndex}`}
      renderItem={renderCell}
      initialNumToRender={3}
      windowSize={2}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: GRID_PADDING + index * rowHeight,
      })}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      style={{ backgroundColor: colors.pressed }}
      contentContainerStyle={{ padding: GRID_PADDING }}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: CELL_PADDING,
    borderWidth: CELL_BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
});
