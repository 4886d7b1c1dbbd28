import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { PlannedPage } from '../../../domain/pdf/pagePlan';
import { fitSize } from '../../../domain/scanning/geometry';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, SPACING, useColors } from '../../../ui/theme';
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
  const [width, setWidth] = useState(useWindowDimensions().width);
  const gridWidth = width - 2 * GRID_PADDING;
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const sideLength = gridWidth / columnCount - 2 * (CELL_PADDING + CELL_BORDER_WIDTH);
  // A square holds the page in every rotation.
  const square = { width: sideLength, height: sideLength };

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
          { borderColor: isSelected || pressed ? colors.accent : colors.pressed },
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
      data={plan}
      numColumns={columnCount}
      keyExtractor={page => `${page.sourceIndex}-${page.pageIndex}`}
      renderItem={renderCell}
      initialNumToRender={3}
      windowSize={2}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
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
