import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../../common/access/useAccess';
import { getRecordingLabels } from '../../../common/recording/getRecordingLabels';
import {
  type OpenedRecording,
  saveRecordingContent,
} from '../../../common/recording/recordingStorage';
import { useAutosave } from '../../../common/useAutosave';
import { useTask } from '../../../common/useTask';
import { useRecognitionSetup } from '../../../common/voice/useRecognitionSetup';
import { useVoiceAlerts } from '../../../common/voice/useVoiceAlerts';
import type { Language } from '../../../domain/language';
import {
  formatNotesMarkdown,
  type RecordingContent,
} from '../../../domain/recording/formatRecording';
import { getTranscriptText, isGap } from '../../../domain/recording/transcript';
import { useServices } from '../../../services/useServices';
import { NotesGenerator } from '../NotesGenerator';
import type { PartProgress } from '../PartProgress';
import { transcribeAudio, type TranscriptionScope } from '../transcribeAudio';
import { useNotesLanguageChoice } from './useNotesLanguageChoice';

export type RecordingSection = 'transcript' | 'notes';

export interface RecordingEditor {
  content: RecordingContent;
  section: RecordingSection;
  hasTranscript: boolean;
  hasNotes: boolean;
  canTranscribe: boolean;
  /** Null unless a section is being generated. */
  progress: (PartProgress & { section: RecordingSection }) | null;
  setSection: (section: RecordingSection) => void;
  setSegmentText: (segmentIndex: number, text: string) => void;
  setNotes: (notes: string) => void;
  transcribeSegments: (scope: TranscriptionScope, language?: Language) => void;
  generateNotes: () => void;
  stopGeneration: () => void;
  /** Resolves to its success. */
  saveChanges: () => Promise<boolean>;
}

export function useRecordingEditor(
  documentId: string,
  { audio, content: savedContent }: OpenedRecording,
): RecordingEditor {
  const { t, i18n } = useTranslation('recorder');
  const services = useServices();
  const { device, languageModel, speechRecognizer } = services;
  const chooseNotesLanguage = useNotesLanguageChoice();
  const editAccess = useAccess('edit');
  const aiAccess = useAccess('ai');
  const prepareRecognition = useRecognitionSetup();
  const { explainFailure } = useVoiceAlerts();
  const { isRunning, runTask, cancelTask } = useTask();
  const [content, setContent] = useState(savedContent);
  const hasNotes = content.notes.trim() !== '';
  const [section, setSection] = useState<RecordingSection>(hasNotes ? 'notes' : 'transcript');
  const [progress, setProgress] = useState<RecordingEditor['progress']>(null);
  const [notesGenerator] = useState(() => new NotesGenerator(languageModel));
  const saveChanges = useAutosave(content, value =>
    saveRecordingContent(services, documentId, value, getRecordingLabels(t)),
  );

  useEffect(() => (isRunning ? device.keepScreenAwake() : undefined), [device, isRunning]);

  function setSegmentText(segmentIndex: number, text: string) {
    setContent(current => ({
      ...current,
      segments: current.segments.map((segment, index) =>
        index === segmentIndex ? { ...segment, text } : segment,
      ),
    }));
  }

  function setNotes(notes: string) {
    setContent(current => ({ ...current, notes }));
  }

  function runGeneration(
    target: RecordingSection,
    work: (signal: AbortSignal, onProgress: (progress: PartProgress) => void) => Promise<void>,
  ) {
    const onProgress = (partProgress: PartProgress) =>
      setProgress({ ...partProgress, section: target });
    setSection(target);
    onProgress({ partIndex: 0, partCount: 1 });
    void runTask(signal => work(signal, onProgress));
  }

  function transcribeSegments(scope: TranscriptionScope, language = content.language) {
    if (!audio || !editAccess.requestAccess()) return;
    runGeneration('transcript', async (signal, onProgress) => {
      const mode = await prepareRecognition(language);
      if (mode === null || signal.aborted) return;
      setContent(current => ({ ...current, language }));
      const failure = await transcribeAudio(services, {
        audio,
        segments: content.segments,
        scope,
        mode,
        signal,
        onProgress,
        onSegmentText: setSegmentText,
      });
      if (failure !== null) await explainFailure(failure);
    });
  }

  function generateNotes() {
    setSection('notes');
    if (!aiAccess.requestAccess()) return;
    runGeneration('notes', async (signal, onProgress) => {
      const language = await chooseNotesLanguage(content.language);
      if (language === null) return;
      await i18n.loadLanguages(language);
      const labels = getRecordingLabels(i18n.getFixedT(language, 'recorder'));
      const notes = await notesGenerator.generateNotes(getTranscriptText(content.segments), {
        language,
        signal,
        onProgress,
      });
      if (notes !== null && !signal.aborted) setNotes(formatNotesMarkdown(notes, labels));
    });
  }

  return {
    content,
    section,
    hasTranscript: !content.segments.every(isGap),
    hasNotes,
    canTranscribe: audio !== null && speechRecognizer.canRecognizeFiles(),
    progress: isRunning ? progress : null,
    setSection,
    setSegmentText,
    setNotes,
    transcribeSegments,
    generateNotes,
    stopGeneration: cancelTask,
    saveChanges,
  };
}
