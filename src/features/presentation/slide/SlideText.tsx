import { Platform, StyleSheet, Text, type TextStyle, View } from 'react-native';
import type { TextLayout } from '../../../domain/presentation/layOutText';
import {
  BULLET_INDENT,
  LINE_HEIGHT_FACTOR,
  PARAGRAPH_GAP_FACTOR,
  scaleFrame,
} from '../../../domain/presentation/slideGeometry';
import type { FontFamily } from '../../../domain/presentation/themes';

const ANDROID_FONT_FAMILIES: Record<FontFamily, string> = {
  Arial: 'sans-serif',
  'Times New Roman': 'serif',
};

interface SlideTextProps {
  layout: TextLayout;
  /** Screen points per slide point. */
  scale: number;
}

/** Ignores the system's font scale, because the text must keep its size relative to the slide. */
export function SlideText({ layout, scale }: SlideTextProps) {
  const { placeholder, paragraphs, fontSize } = layout;
  const { frame, fontFamily, color, isBold, alignment, verticalAlignment } = placeholder;
  const indent = BULLET_INDENT * scale;
  const textStyle: TextStyle = {
    color,
    fontFamily: Platform.OS === 'android' ? ANDROID_FONT_FAMILIES[fontFamily] : fontFamily,
    fontSize: fontSize * scale,
    fontWeight: isBold ? '700' : '400',
    lineHeight: fontSize * scale * LINE_HEIGHT_FACTOR,
    textAlign: alignment,
  };
  return (
    <View
      style={[
        styles.frame,
        scaleFrame(frame, scale),
        {
          gap: fontSize * scale * PARAGRAPH_GAP_FACTOR,
          justifyContent: verticalAlignment === 'top' ? 'flex-start' : 'flex-end',
        },
      ]}
    >
      {paragraphs.map((paragraph, index) => (
        <View key={index} style={[styles.paragraph, { paddingLeft: paragraph.level * indent }]}>
          {paragraph.hasBullet && (
            <Text aria-hidden allowFontScaling={false} style={[textStyle, { width: indent }]}>
              •
            </Text>
          )}
          <Text allowFontScaling={false} style={[textStyle, styles.text]}>
            {paragraph.text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  paragraph: { flexDirection: 'row' },
  text: { flex: 1 },
});
