import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/recording/formatDuration';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING, useColors } from '../../../ui/theme';
import type { Playback } from './usePlayback';

const ACCESSIBILITY_STEP_SEC = 15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function PlayerBar({ playback }: { playback: Playback }) {
  const { t } = useTranslation('recorder');
  const colors = useColors();
  const { isPlaying, durationSec, startPlayback, pausePlayback, seekPosition } = playback;
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const trackRef = useRef({ pageX: 0, width: 1 });
  const positionSec = dragPositionSec ?? playback.positionSec;

  function clampPosition(seconds: number): number {
    return Math.floor(Math.min(durationSec, Math.max(0, seconds)));
  }

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const { pageX, width } = trackRef.current;
    return clampPosition(((nativeEvent.pageX - pageX) / width) * durationSec);
  }

  return (
    <Row style={[styles.bar, { backgroundColor: colors.surface }]}>
      {isPlaying ? (
        <IconButton icon="pause" label={t('pause')} onPress={pausePlayback} />
      ) : (
        <IconButton icon="play" label={t('play')} onPress={() => startPlayback(positionSec)} />
      )}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('position')}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          seekPosition(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
        }}
        onLayout={({ nativeEvent }) => {
          trackRef.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          trackRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDragPositionSec(getTouchPosition(event));
        }}
        onResponderMove={event => setDragPositionSec(getTouchPosition(event))}
        onResponderRelease={event => {
          setDragPositionSec(null);
          seekPosition(getTouchPosition(event));
        }}
        onResponderTerminate={() => setDragPositionSec(null)}
        style={styles.slider}
      >
        <View style={[styles.track, { flexGrow: positionSec, backgroundColor: colors.text }]} />
        <View style={[styles.thumb, { backgroundColor: colors.text }]} />
        <View
          style={[
            styles.track,
            { flexGrow: durationSec - positionSec, backgroundColor: colors.border },
          ]}
        />
      </View>
      <Text variant="caption" color="secondaryText" style={styles.time}>
        {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: CORNER_RADIUS, paddingRight: SPACING.md },
  slider: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-only',
  },
  track: { height: 2 },
  thumb: { width: 6, height: 20, borderRadius: 2 },
  time: { fontVariant: ['tabular-nums'] },
});
