import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Slide } from '../../../domain/presentation/Presentation';
import { SPACING } from '../../../ui/theme';
import { SlideThumbnail } from './SlideThumbnail';
import type { PresentationEditor } from './usePresentationEditor';

const THUMBNAIL_WIDTH = 92;
const ITEM_WIDTH = THUMBNAIL_WIDTH + SPACING.sm;

export function SlideStrip({ editor }: { editor: PresentationEditor }) {
  const { t } = useTranslation('presentation');
  const { documentId, presentation, slideIndex } = editor;
  const listRef = useRef<FlatList<Slide>>(null);

  const scrollToSelection = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(slideIndex - 1, 0) * ITEM_WIDTH });
  }, [slideIndex]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      style={styles.list}
      data={presentation.slides}
      onContentSizeChange={scrollToSelection}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      renderItem={({ item: slide, index }) => (
        <View style={styles.item}>
          <SlideThumbnail
            documentId={documentId}
            slide={slide}
            slideNumber={index + 1}
            themeId={presentation.themeId}
            width={THUMBNAIL_WIDTH}
            label={t('editor.thumbnail', {
              number: index + 1,
              title: slide.title || t(`layouts.${slide.layout}`),
            })}
            isSelected={index === slideIndex}
            onPress={() => editor.selectSlide(index)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  item: { paddingRight: SPACING.sm },
});
