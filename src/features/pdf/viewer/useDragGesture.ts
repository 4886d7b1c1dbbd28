import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import type { Point } from '../../../domain/scanning/geometry';

/** Points are relative to where the view was when the drag started. */
interface DragListeners {
  onStart?: (start: Point) => void;
  onMove?: (point: Point, start: Point) => void;
  onEnd?: (point: Point, start: Point) => void;
  /** A scroll or a pinch has taken over the touch. */
  onCancel?: () => void;
}

/** Returns the props of a view that follows one finger. Its children must not take pointer events. */
export function useDragGesture({
  onStart,
  onMove,
  onEnd,
  onCancel,
}: DragListeners): GestureResponderHandlers {
  const startRef = useRef({ point: { x: 0, y: 0 }, pageX: 0, pageY: 0 });

  // After the first event, Android reports locationX relative to whichever view is under the finger.
  function getPoint({ nativeEvent }: GestureResponderEvent): Point {
    const { point, pageX, pageY } = startRef.current;
    return { x: point.x + nativeEvent.pageX - pageX, y: point.y + nativeEvent.pageY - pageY };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
      startRef.current = { point: { x: locationX, y: locationY }, pageX, pageY };
      onStart?.(startRef.current.point);
    },
    onResponderMove: event => onMove?.(getPoint(event), startRef.current.point),
    onResponderRelease: event => onEnd?.(getPoint(event), startRef.current.point),
    onResponderTerminate: () => onCancel?.(),
  };
}
