import { useCallback, useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, Platform } from 'react-native';

const TRANSITION_DURATION_MS = 200;
const CLOSING_DISTANCE_FRACTION = 0.35;
/** In points per millisecond. */
const CLOSING_VELOCITY = 0.5;

interface SlideOptions {
  width: number;
  canClose: () => Promise<boolean>;
  onClosed: () => void;
}

/** Slides a screen in when it mounts, and out on requestClose or an iOS edge swipe. */
export function useSlideTransition({ width, canClose, onClosed }: SlideOptions) {
  const [translateX] = useState(() => new Animated.Value(width));

  const slideTo = useCallback(
    (toValue: number, onEnd?: () => void) =>
      Animated.timing(translateX, {
        toValue,
        duration: TRANSITION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(onEnd),
    [translateX],
  );

  useEffect(() => slideTo(0), [slideTo]);

  const requestClose = useCallback(async () => {
    if (await canClose()) slideTo(width, onClosed);
    else slideTo(0);
  }, [canClose, slideTo, width, onClosed]);

  const edgeSwipeHandlers = useMemo(() => {
    // Android's own edge gesture arrives as a Back press.
    if (Platform.OS !== 'ios') return null;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dx }) => translateX.setValue(Math.max(dx, 0)),
      onPanResponderRelease: (_event, { dx, vx }) => {
        if (dx > width * CLOSING_DISTANCE_FRACTION || vx > CLOSING_VELOCITY) void requestClose();
        else slideTo(0);
      },
      onPanResponderTerminate: () => slideTo(0),
    }).panHandlers;
  }, [translateX, width, requestClose, slideTo]);

  return { translateX, requestClose, edgeSwipeHandlers };
}
