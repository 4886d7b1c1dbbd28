import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../../common/access/useAccess';
import type { DocumentSummary } from '../../../database/documents';
import { Banner } from '../../../ui/Banner';
import { ChipSelector } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { FixedScreen, Screen, type ScreenProps } from '../../../ui/Screen';
import { PlayerBar } from '../player/PlayerBar';
import { usePlayback } from '../player/usePlayback';
import type { OpenedRecording } from '../../../common/recording/recordingStorage';
import { NextStep } from './NextStep';
import { NotesView } from './NotesView';
import { TranscriptList } from './TranscriptList';
import { useRecordingActions } from './useRecordingActions';
import { useRecordingEditor } from './useRecordingEditor';

const SECTIONS = ['transcript', 'notes'] as const;

interface RecordingViewProps {
  document: DocumentSummary;
  recording: OpenedRecording;
  startsTranscription: boolean;
}

export function RecordingView({ document, recording, startsTranscription }: RecordingViewProps) {
  const { t } = useTranslation(['recorder', 'common']);
  const { requestAccess } = useAccess('edit');
  const editor = useRecordingEditor(document.id, recording);
  const actions = useRecordingActions(document, recording.audio, editor);
  const playback = usePlayback(recording.audio);
  const [isEditing, setIsEditing] = useState(false);
  const isGenerating = editor.progress !== null;

  const startFirstTranscription = useEffectEvent(() => {
    if (startsTranscription && editor.canTranscribe) editor.transcribeSegments('gaps');
  });
  useEffect(() => startFirstTranscription(), []);

  // While editing, the tabs and the footer give their space to the keyboard.
  const screenProps: ScreenProps = {
    title: document.title,
    actions: isEditing ? (
      <IconButton
        icon="check"
        label={t('common:done')}
        isPrimary
        onPress={() => setIsEditing(false)}
      />
    ) : (
      <>
        <IconButton
          icon="pencil"
          label={t('common:edit')}
          isDisabled={isGenerating}
          onPress={() => setIsEditing(requestAccess())}
        />
        <IconButton
          icon="ellipsis"
          label={t('common:more')}
          isDisabled={isGenerating}
          onPress={actions.showMenu}
        />
      </>
    ),
    toolbar: (
      <>
        {recording.audio ? <PlayerBar playback={playback} /> : <Banner text={t('noAudio')} />}
        {!isEditing && (
          <ChipSelector
            label={document.title}
            options={SECTIONS.map(value => ({ value, label: t(`${value}.title`) }))}
            value={editor.section}
            onChange={editor.setSection}
          />
        )}
      </>
    ),
    footer: isEditing ? undefined : <NextStep editor={editor} actions={actions} />,
  };

  return editor.section === 'transcript' ? (
    <FixedScreen {...screenProps}>
      <TranscriptList editor={editor} isEditing={isEditing} onPlay={playback.startPlayback} />
    </FixedScreen>
  ) : (
    <Screen {...screenProps}>
      <NotesView editor={editor} isEditing={isEditing} onMakeSlides={actions.openSlideDraft} />
    </Screen>
  );
}
