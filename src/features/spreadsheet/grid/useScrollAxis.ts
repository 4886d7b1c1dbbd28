import { useCallback, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { getRevealingOffset } from './gridLayout';

/** React renders again after this many points of scrolling. */
const RENDER_STEP = 120;

/** The scroll state of one axis. The header follows on the UI thread, without waiting for React. */
export function useScrollAxis(axis: 'x' | 'y') {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [roundedOffset, setRoundedOffset] = useState(0);

  const { onScroll, translation } = useMemo(() => {
    const offset = new Animated.Value(0);
    function storeOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      offsetRef.current = nativeEvent.contentOffset[axis];
      setRoundedOffset(Math.round(offsetRef.current / RENDER_STEP) * RENDER_STEP);
    }
    return {
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { [axis]: offset } } }], {
        useNativeDriver: true,
        listener: storeOffset,
      }),
      translation: Animated.multiply<number>(offset, -1),
    };
  }, [axis]);

  const revealCell = useCallback(
    (viewportSize: number, cellOffset: number, cellSize: number) => {
      const offset = getRevealingOffset(offsetRef.current, viewportSize, cellOffset, cellSize);
      if (offset !== offsetRef.current)
        scrollRef.current?.scrollTo({ [axis]: offset, animated: false });
    },
    [axis],
  );

  return { scrollRef, roundedOffset, onScroll, translation, revealCell };
}
