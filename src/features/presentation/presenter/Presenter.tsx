import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { COLORS, ColorsContext, SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useBackPress } from '../../../ui/useBackPress';
import type { PresentationEditor } from '../editor/usePresentationEditor';
import { SlideStage } from './SlideStage';

interface PresenterProps {
  editor: PresentationEditor;
  onClose: () => void;
}

export function Presenter({ editor, onClose }: PresenterProps) {
  const { t } = useTranslation('presentation');
  const { device } = useServices();
  const { width, height } = useWindowDimensions();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  // Notes start hidden, because the audience may see a mirrored screen.
  const [areNotesVisible, setAreNotesVisible] = useState(false);
  const { slide, slideIndex, selectSlide } = editor;
  const slideCount = editor.presentation.slides.length;

  useBackPress(onClose);
  useEffect(() => device.keepScreenAwake(), [device]);

  return (
    <ColorsContext value={COLORS.dark}>
      <View style={styles.presenter} onAccessibilityEscape={onClose}>
        <StatusBar hidden />
        <View style={[styles.content, { flexDirection: width > height ? 'row' : 'column' }]}>
          <SlideStage editor={editor} onTap={() => setAreControlsVisible(!areControlsVisible)} />
          {areNotesVisible && (
            <View style={styles.notes}>
              <ScrollView key={slideIndex} contentContainerStyle={styles.notesContent}>
                <Text color={slide.notes ? 'text' : 'secondaryText'}>
                  {slide.notes || t('presenter.noNotes')}
                </Text>
              </ScrollView>
            </View>
          )}
        </View>
        {areControlsVisible && (
          <Row style={styles.controls}>
            <IconButton icon="x" label={t('presenter.close')} onPress={onClose} />
            <IconButton
              icon="notebook-pen"
              label={t('fields.notes')}
              isSelected={areNotesVisible}
              onPress={() => setAreNotesVisible(!areNotesVisible)}
            />
            <Text aria-live="polite" variant="label" color="secondaryText" style={styles.position}>
              {t('editor.position', { number: slideIndex + 1, total: slideCount })}
            </Text>
            <IconButton
              icon="chevron-left"
              label={t('presenter.previous')}
              isDisabled={slideIndex === 0}
              onPress={() => selectSlide(slideIndex - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('presenter.next')}
              isDisabled={slideIndex === slideCount - 1}
              onPress={() => selectSlide(slideIndex + 1)}
            />
          </Row>
        )}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  presenter: { flex: 1, backgroundColor: COLORS.dark.background },
  content: { flex: 1 },
  notes: { flex: 2, backgroundColor: COLORS.dark.surface },
  notesContent: { padding: SCREEN_MARGIN },
  controls: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  position: { flex: 1, textAlign: 'center' },
});
