import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

function getTouchDistance({ nativeEvent: { touches } }: GestureResponderEvent): number | null {
  const [first, second] = touches;
  return first && second
    ? Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY))
    : null;
}

/** Takes over a touch as soon as it has two fingers. scale follows them until onPinchEnd. */
export function usePinchGesture(onPinchEnd: (factor: number) => void) {
  const [scale] = useState(() => new Animated.Value(1));
  const [isPinching, setIsPinching] = useState(false);
  const gestureRef = useRef({ startDistance: 1, factor: 1 });

  const hasTwoTouches = (event: GestureResponderEvent) => getTouchDistance(event) !== null;

  function endPinch() {
    scale.setValue(1);
    setIsPinching(false);
    onPinchEnd(gestureRef.current.factor);
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponderCapture: hasTwoTouches,
    onMoveShouldSetResponderCapture: hasTwoTouches,
    onResponderGrant(event) {
      gestureRef.current = { startDistance: getTouchDistance(event) ?? 1, factor: 1 };
      setIsPinching(true);
      // Keeps Android's scroll views from intercepting the touch.
      return true;
    },
    onResponderMove(event) {
      const distance = getTouchDistance(event);
      if (distance === null) return;
      gestureRef.current.factor = distance / gestureRef.current.startDistance;
      scale.setValue(gestureRef.current.factor);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: endPinch,
    onResponderTerminate: endPinch,
  };
  return { scale, isPinching, handlers };
}
