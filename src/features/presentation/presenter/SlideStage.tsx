import { useRef, useState } from 'react';
import { type GestureResponderEvent, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '../../../domain/presentation/slideGeometry';
import type { PresentationEditor } from '../editor/usePresentationEditor';
import { SlideView } from '../slide/SlideView';

const MIN_SWIPE_DISTANCE = 40;

interface SlideStageProps {
  editor: PresentationEditor;
  onTap: () => void;
}

/** Shows the selected slide as large as fits. A horizontal swipe selects its neighbour. */
export function SlideStage({ editor, onTap }: SlideStageProps) {
  const { documentId, presentation, slide, slideIndex } = editor;
  const [slideWidth, setSlideWidth] = useState(0);
  const touchStartXRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSlideWidth(Math.min(layout.width, (layout.height * SLIDE_WIDTH) / SLIDE_HEIGHT));
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    touchStartXRef.current = nativeEvent.pageX;
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent) {
    const distance = nativeEvent.pageX - touchStartXRef.current;
    if (Math.abs(distance) < MIN_SWIPE_DISTANCE) onTap();
    else editor.selectSlide(slideIndex - Math.sign(distance));
  }

  return (
    <View
      accessible
      testID="slide-stage"
      style={styles.stage}
      onAccessibilityTap={onTap}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderRelease={handleRelease}
      // Otherwise the stack's edge swipe would close the screen during a swipe to the previous slide.
      onResponderTerminationRequest={() => false}
    >
      {slideWidth > 0 && (
        <SlideView
          documentId={documentId}
          slide={slide}
          slideNumber={slideIndex + 1}
          themeId={presentation.themeId}
          width={slideWidth}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 3, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
