import { memo, useEffect, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { logError } from '../../../common/logError';
import { layOutSlideText } from '../../../domain/presentation/layOutText';
import type { Slide, ThemeId } from '../../../domain/presentation/Presentation';
import {
  fitFrame,
  type Frame,
  FRAMES,
  scaleFrame,
  SLIDE_HEIGHT,
  SLIDE_NUMBER_FONT_SIZE,
  SLIDE_WIDTH,
} from '../../../domain/presentation/slideGeometry';
import { createMaster, getMasterName } from '../../../domain/presentation/slideMasters';
import { useServices } from '../../../services/useServices';
import { getImagePath } from '../presentationStorage';
import { SlideText } from './SlideText';

interface SlideViewProps {
  documentId: string;
  slide: Slide;
  slideNumber: number;
  themeId: ThemeId;
  /** Must be positive: Android rejects a font size of 0. */
  width: number;
}

/** Draws a slide for the editor, its thumbnails and the presenter. */
export const SlideView = memo(function SlideView(props: SlideViewProps) {
  const { documentId, slide, slideNumber, themeId, width } = props;
  const { style, imageBounds, hasSlideNumber } = createMaster(getMasterName(slide), themeId);
  const scale = width / SLIDE_WIDTH;
  return (
    <View
      style={[
        styles.slide,
        { width, height: SLIDE_HEIGHT * scale, backgroundColor: style.backgroundColor },
      ]}
    >
      {style.decorations.map(({ frame, color, isCircle }, index) => (
        <View
          key={index}
          style={[
            styles.positioned,
            scaleFrame(frame, scale),
            { backgroundColor: color, borderRadius: isCircle ? width : 0 },
          ]}
        />
      ))}
      {layOutSlideText(slide, themeId).map(layout => (
        <SlideText key={layout.placeholder.field} layout={layout} scale={scale} />
      ))}
      {imageBounds && slide.image && (
        <StoredImage
          path={getImagePath(documentId, slide.image.fileName)}
          frame={scaleFrame(fitFrame(imageBounds, slide.image.aspectRatio), scale)}
        />
      )}
      {hasSlideNumber && (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[
            styles.slideNumber,
            scaleFrame(FRAMES.slideNumber, scale),
            { color: style.textColor, fontSize: SLIDE_NUMBER_FONT_SIZE * scale },
          ]}
        >
          {slideNumber}
        </Text>
      )}
    </View>
  );
});

function StoredImage({ path, frame }: { path: string; frame: Frame }) {
  const { fileSystem } = useServices();
  const [uri, setUri] = useState<string>();
  useEffect(() => void fileSystem.getFileUri(path).then(setUri, logError), [fileSystem, path]);
  return uri ? (
    <Image source={{ uri }} resizeMethod="resize" style={[styles.positioned, frame]} />
  ) : null;
}

const styles = StyleSheet.create({
  slide: { overflow: 'hidden' },
  positioned: { position: 'absolute' },
  slideNumber: { position: 'absolute', textAlign: 'right' },
});
