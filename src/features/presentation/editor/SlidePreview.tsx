import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '../../../domain/presentation/slideGeometry';
import { SlideView } from '../slide/SlideView';
import type { PresentationEditor } from './usePresentationEditor';

/** The selected slide, above the actions that move, duplicate and delete it. */
export function SlidePreview({ editor }: { editor: PresentationEditor }) {
  const { t } = useTranslation('presentation');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { documentId, slide, slideIndex, isReadOnly } = editor;
  const { slides, themeId } = editor.presentation;
  return (
    <View>
      <View style={[styles.border, { borderColor: colors.divider }]}>
        <View
          aria-hidden
          style={styles.slide}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <SlideView
              documentId={documentId}
              slide={slide}
              slideNumber={slideIndex + 1}
              themeId={themeId}
              width={width}
            />
          )}
        </View>
      </View>
      <Row style={styles.toolbar}>
        <Text variant="label" style={styles.position}>
          {t('editor.position', { number: slideIndex + 1, total: slides.length })}
        </Text>
        <IconButton
          icon="arrow-left-to-line"
          label={t('editor.moveEarlier')}
          isDisabled={isReadOnly || slideIndex === 0}
          onPress={() => editor.moveSlide(slideIndex - 1)}
        />
        <IconButton
          icon="arrow-right-to-line"
          label={t('editor.moveLater')}
          isDisabled={isReadOnly || slideIndex === slides.length - 1}
          onPress={() => editor.moveSlide(slideIndex + 1)}
        />
        <IconButton
          icon="copy"
          label={t('editor.duplicate')}
          isDisabled={!editor.canAddSlide}
          onPress={() => editor.addSlide({ ...slide })}
        />
        <IconButton
          icon="trash-2"
          label={t('editor.delete')}
          isDisabled={isReadOnly || slides.length === 1}
          onPress={editor.deleteSlide}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { borderWidth: 1 },
  slide: { aspectRatio: SLIDE_WIDTH / SLIDE_HEIGHT, overflow: 'hidden' },
  toolbar: { columnGap: 0 },
  position: { flex: 1 },
});
