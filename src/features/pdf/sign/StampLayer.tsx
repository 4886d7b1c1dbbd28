import { useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  getStampOrigin,
  type Signature,
  SIGNATURE_COLOR,
  SIGNATURE_STROKE_WIDTH,
  type Stamp,
} from '../../../domain/pdf/stamps';
import { clampNumber, fitSize, type Point, type Size } from '../../../domain/scanning/geometry';
import { useUiPrimitives } from '../../../ui/useUiPrimitives';
import { PAPER_COLORS } from '../paperColors';
import { useDragGesture } from '../viewer/useDragGesture';

/** A touch that moves less than this many points is a tap. */
const MAX_TAP_DISTANCE = 8;
const STAMP_HIT_SLOP = 16;

export function SignatureGraphic({ signature, size }: { signature: Signature; size: Size }) {
  const { VectorGraphic } = useUiPrimitives();
  return (
    <View style={styles.passive}>
      <VectorGraphic
        width={size.width}
        height={size.height}
        viewBox={`0 0 ${signature.width} ${signature.height}`}
        pathData={signature.pathData}
        strokeColor={SIGNATURE_COLOR}
        strokeWidth={SIGNATURE_STROKE_WIDTH}
      />
    </View>
  );
}

/** Reports a tap on a page in fractions of frameSize. */
export function TapLayer({ frameSize, onTap }: { frameSize: Size; onTap: (point: Point) => void }) {
  const handlers = useDragGesture({
    onEnd({ x, y }, start) {
      if (Math.hypot(x - start.x, y - start.y) < MAX_TAP_DISTANCE)
        onTap({ x: x / frameSize.width, y: y / frameSize.height });
    },
  });
  return <View {...handlers} style={StyleSheet.absoluteFill} />;
}

interface StampViewProps {
  stamp: Stamp;
  frameSize: Size;
  /** Screen points for each point of the page. */
  scale: number;
  isSelected: boolean;
  onDragChange: (isDragging: boolean) => void;
  onMove: (center: Point) => void;
}

export function StampView({
  stamp,
  frameSize,
  scale,
  isSelected,
  onDragChange,
  onMove,
}: StampViewProps) {
  const [textWidth, setTextWidth] = useState(0);
  const startCenterRef = useRef(stamp.center);
  const handlers = useDragGesture({
    onStart() {
      startCenterRef.current = stamp.center;
      onDragChange(true);
    },
    onMove: (point, start) =>
      onMove({
        x: clampNumber(startCenterRef.current.x + (point.x - start.x) / frameSize.width, 0, 1),
        y: clampNumber(startCenterRef.current.y + (point.y - start.y) / frameSize.height, 0, 1),
      }),
    onEnd: () => onDragChange(false),
    onCancel: () => onDragChange(false),
  });

  const height = stamp.height * scale;
  const size =
    stamp.type === 'text'
      ? { width: textWidth, height }
      : fitSize(stamp.signature, { width: frameSize.width, height });
  const { x, y } = getStampOrigin(stamp.center, size, frameSize);
  return (
    <View {...handlers} hitSlop={STAMP_HIT_SLOP} style={{ position: 'absolute', left: x, top: y }}>
      {stamp.type === 'signature' ? (
        <SignatureGraphic signature={stamp.signature} size={size} />
      ) : (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          onLayout={event => setTextWidth(event.nativeEvent.layout.width)}
          style={[
            styles.passive,
            { color: PAPER_COLORS.ink, fontSize: height, lineHeight: height * 1.15 },
          ]}
        >
          {stamp.text}
        </Text>
      )}
      {isSelected && <View style={[styles.passive, styles.selection]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  selection: {
    position: 'absolute',
    inset: -3,
    borderWidth: 1,
    borderColor: PAPER_COLORS.selection,
  },
});
