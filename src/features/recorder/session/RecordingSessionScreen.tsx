import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/recording/formatDuration';
import { useLeaveGuard, useNavigation } from '../../../navigation/useNavigation';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { useRecordingSession } from './useRecordingSession';

const METER_HEIGHT = 96;

interface RecordingSessionScreenProps {
  documentId: string;
  continuesInBackground: boolean;
}

export function RecordingSessionScreen({
  documentId,
  continuesInBackground,
}: RecordingSessionScreenProps) {
  const { t } = useTranslation(['recorder', 'common']);
  const colors = useColors();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { isRecording, isInterrupted, durationSec, levels, pauseRecording, resumeRecording } =
    useRecordingSession(documentId, continuesInBackground);

  useLeaveGuard(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('session.leaveTitle'),
      confirmLabel: t('common:save'),
    });
    if (isConfirmed) await pauseRecording();
    return isConfirmed;
  });

  async function finishRecording() {
    await pauseRecording();
    navigation.replaceRoute({ name: 'recording', documentId, startsTranscription: true });
  }

  const barColor = isRecording ? colors.text : colors.divider;
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {isRecording ? (
            <Button variant="secondary" icon="pause" label={t('pause')} onPress={pauseRecording} />
          ) : (
            <Button
              variant="secondary"
              icon="mic"
              label={t('session.resume')}
              onPress={resumeRecording}
            />
          )}
          <Button icon="circle-stop" label={t('session.finish')} onPress={finishRecording} />
        </>
      }
    >
      {isInterrupted && <Banner tone="warning" text={t('session.interrupted')} />}
      {!continuesInBackground && <Banner tone="warning" text={t('session.foregroundOnly')} />}
      <Column gap="xs">
        <Row>
          <Icon
            name={isRecording ? 'mic' : 'pause'}
            color={isRecording ? 'accent' : 'secondaryText'}
            size={20}
          />
          <Text variant="heading" aria-live="polite">
            {t(isRecording ? 'session.recording' : 'session.paused')}
          </Text>
        </Row>
        <Text role="timer" maxFontSizeMultiplier={1.2} style={styles.timer}>
          {formatDuration(durationSec)}
        </Text>
      </Column>
      <View aria-hidden style={styles.meter}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: level * METER_HEIGHT, backgroundColor: barColor }]}
          />
        ))}
      </View>
      {continuesInBackground && <Text color="secondaryText">{t('session.background')}</Text>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { fontSize: 56, lineHeight: 64, fontWeight: '700', fontVariant: ['tabular-nums'] },
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 3, minHeight: 2 },
});
