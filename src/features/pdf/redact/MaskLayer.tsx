import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { intersectRectangles } from '../../../domain/pdf/pageGeometry';
import type { PageFrame } from '../../../domain/pdf/pageLayout';
import {
  createRectangle,
  type NormalizedRectangle,
  normalizeRectangle,
  type Point,
} from '../../../domain/scanning/geometry';
import { PAPER_COLORS } from '../paperColors';
import { getBoxStyle } from '../viewer/PdfViewer';
import { useDragGesture } from '../viewer/useDragGesture';

const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };
/** In screen points. A shorter drag is a tap. */
const MIN_DRAG_LENGTH = 6;
/** As a fraction of the page's width, so that a level stroke covers one line of text. */
const MIN_MASK_HEIGHT = 0.024;

interface MaskLayerProps {
  frame: PageFrame;
  boxes: NormalizedRectangle[];
  isDrawingEnabled: boolean;
  onDraw: (box: NormalizedRectangle) => void;
}

export function MaskLayer({ frame, boxes, isDrawingEnabled, onDraw }: MaskLayerProps) {
  const { t } = useTranslation('pdf');
  const [draftBox, setDraftBox] = useState<NormalizedRectangle | null>(null);

  function getBox(point: Point, start: Point): NormalizedRectangle | null {
    const rectangle = createRectangle(start, point);
    if (Math.max(rectangle.width, rectangle.height) < MIN_DRAG_LENGTH) return null;
    const height = Math.max(rectangle.height, MIN_MASK_HEIGHT * frame.width);
    const y = rectangle.y - (height - rectangle.height) / 2;
    return intersectRectangles(normalizeRectangle({ ...rectangle, y, height }, frame), WHOLE_PAGE);
  }

  const handlers = useDragGesture({
    onMove: (point, start) => setDraftBox(getBox(point, start)),
    onEnd(point, start) {
      setDraftBox(null);
      const box = getBox(point, start);
      if (box) onDraw(box);
    },
    onCancel: () => setDraftBox(null),
  });

  return (
    <View
      {...(isDrawingEnabled && handlers)}
      aria-label={t('redact.marked', { count: boxes.length })}
      style={StyleSheet.absoluteFill}
    >
      {boxes.map((box, index) => (
        <View key={index} style={[getBoxStyle(box, frame), styles.mask]} />
      ))}
      {draftBox && <View style={[getBoxStyle(draftBox, frame), styles.mask, styles.draft]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { backgroundColor: PAPER_COLORS.ink, pointerEvents: 'none' },
  draft: { opacity: 0.5 },
});
