import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../../common/access/useAccess';
import { useTask } from '../../../common/useTask';
import type { StoredDocument } from '../../../database/documents';
import { createOutlineSlides } from '../../../domain/presentation/createOutlineSlides';
import { getSlide, MAX_SLIDE_COUNT, type Slide } from '../../../domain/presentation/Presentation';
import { getNotesOrTranscript } from '../../../domain/recording/formatRecording';
import { useNavigation } from '../../../navigation/useNavigation';
import { useServices } from '../../../services/useServices';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { storeNewPresentation } from '../presentationStorage';
import { type DraftRequest, generateSlides } from './generateSlides';

/** Creates a presentation, with or without the model, and replaces the screen with its editor. */
export function useSlideDraft() {
  const { t } = useTranslation('presentation');
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const aiAccess = useAccess('ai');
  const editAccess = useAccess('edit');
  const modelTask = useTask();
  const outlineTask = useTask();
  const [progressFraction, setProgressFraction] = useState(0);

  async function openPresentation(slides: Slide[]) {
    if (slides.length > MAX_SLIDE_COUNT) {
      const message = t('import.too-many-slides', { slideCount: MAX_SLIDE_COUNT });
      return dialogs.showMessage({ title: t('import.failed'), message });
    }
    const { title } = getSlide(slides, 0);
    const documentId = await storeNewPresentation(services, title, slides);
    navigation.replaceRoute({ name: 'presentation', documentId });
  }

  async function draftWithModel(source: Pick<DraftRequest, 'sourceKind' | 'text'>) {
    if (!aiAccess.requestAccess()) return;
    setProgressFraction(0);
    await modelTask.runTask(async signal => {
      const request = { ...source, signal, onProgress: setProgressFraction };
      const slides = await generateSlides(services.languageModel, request);
      if (slides) await openPresentation(slides);
    });
  }

  async function draftFromOutline({ kind, title, body }: StoredDocument) {
    if (!editAccess.requestAccess()) return;
    const text = kind === 'transcript' ? getNotesOrTranscript(body) : body;
    await outlineTask.runTask(() => openPresentation(createOutlineSlides(title, text)));
  }

  return {
    isModelAvailable: aiAccess.denial === null,
    isGenerating: modelTask.isRunning,
    isOutlining: outlineTask.isRunning,
    progressFraction,
    draftWithModel,
    draftFromOutline,
    stopGeneration: modelTask.cancelTask,
  };
}
