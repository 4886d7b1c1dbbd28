import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccess } from '../../../common/access/useAccess';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import type { RecordingActions } from './useRecordingActions';
import type { RecordingEditor } from './useRecordingEditor';

/** The running generation, or the next of the steps transcribe, create notes and export. */
export function NextStep({
  editor,
  actions,
}: {
  editor: RecordingEditor;
  actions: RecordingActions;
}) {
  const { t } = useTranslation(['recorder', 'common']);
  const colors = useColors();
  const { denial } = useAccess('ai');

  if (editor.progress) {
    const { section, partIndex, partCount } = editor.progress;
    const action = t(`${section}.title`);
    const label =
      partCount > 1
        ? t('progress', { action, partNumber: partIndex + 1, partCount })
        : `${action} …`;
    return (
      <>
        <Row>
          <ActivityIndicator color={colors.secondaryText} />
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        </Row>
        {partCount > 1 && <ProgressBar label={label} fraction={partIndex / partCount} />}
        <Button variant="secondary" label={t('common:stop')} onPress={editor.stopGeneration} />
      </>
    );
  }
  if (!editor.hasTranscript) {
    return (
      <Button
        icon="audio-lines"
        label={t('transcript.create')}
        isDisabled={!editor.canTranscribe}
        onPress={() => editor.transcribeSegments('gaps')}
      />
    );
  }
  if (!editor.hasNotes && denial !== 'low-memory') {
    return <Button icon="sparkles" label={t('notes.create')} onPress={editor.generateNotes} />;
  }
  return (
    <Button
      icon="share"
      label={t('common:export')}
      isBusy={actions.isExporting}
      onPress={actions.exportText}
    />
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
