import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { formatDuration } from '../../../domain/recording/formatDuration';
import { isGap, mergeGaps, type Segment } from '../../../domain/recording/transcript';
import { useServices } from '../../../services/useServices';
import { Banner } from '../../../ui/Banner';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/Layout';
import { ScreenList } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { GapNotice } from './GapNotice';
import type { RecordingEditor } from './useRecordingEditor';

interface TranscriptListProps {
  editor: RecordingEditor;
  isEditing: boolean;
  onPlay: (startSec: number) => void;
}

export function TranscriptList({ editor, isEditing, onPlay }: TranscriptListProps) {
  const { t } = useTranslation('recorder');
  const { speechRecognizer } = useServices();
  const { segments } = editor.content;
  const readableSegments = editor.hasTranscript ? mergeGaps(segments) : [];
  return (
    <ScreenList
      data={isEditing ? segments : readableSegments}
      keyExtractor={segment => String(segment.startSec)}
      contentContainerStyle={styles.list}
      // Clipping takes the focus from a text field on Android.
      removeClippedSubviews={false}
      renderItem={({ item: segment, index }) =>
        isEditing ? (
          <TextField
            multiline
            label={`${formatDuration(segment.startSec)}–${formatDuration(segment.endSec)}`}
            value={segment.text}
            onChangeText={text => editor.setSegmentText(index, text)}
          />
        ) : (
          <SegmentRow segment={segment} onPlay={onPlay} />
        )
      }
      ListHeaderComponent={
        speechRecognizer.canRecognizeFiles() ? (
          <GapNotice editor={editor} isEditing={isEditing} />
        ) : (
          <Banner text={t('oldAndroid')} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="audio-lines"
          title={t('transcript.emptyTitle')}
          text={t('transcript.emptyText')}
        />
      }
    />
  );
}

function SegmentRow({
  segment,
  onPlay,
}: Pick<TranscriptListProps, 'onPlay'> & { segment: Segment }) {
  const { t } = useTranslation('recorder');
  const time = formatDuration(segment.startSec);
  return (
    <Row style={styles.row}>
      <Pressable
        role="button"
        aria-label={t('playFrom', { time })}
        onPress={() => onPlay(segment.startSec)}
        style={({ pressed }) => [styles.time, pressed && styles.pressed]}
      >
        <Text variant="label" color="accent">
          {time}
        </Text>
      </Pressable>
      <Text selectable color={isGap(segment) ? 'secondaryText' : 'text'} style={styles.text}>
        {isGap(segment)
          ? t('transcript.gap', { time: formatDuration(segment.endSec) })
          : segment.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { alignItems: 'flex-start' },
  time: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingTop: 2 },
  pressed: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
});
