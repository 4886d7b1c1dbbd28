import { useEffect, useState } from 'react';
import { useAccess } from '../../../common/access/useAccess';
import { useBlankDocumentCleanup } from '../../../common/documents/useBlankDocumentCleanup';
import { useAutosave } from '../../../common/useAutosave';
import { logError } from '../../../common/logError';
import { useUndoableState } from '../../../common/useUndoableState';
import type { StoredDocument } from '../../../database/documents';
import { movePage } from '../../../domain/pdf/pagePlan';
import { findChangedIndex, insertSlide } from '../../../domain/presentation/editSlides';
import {
  getSlide,
  MAX_SLIDE_COUNT,
  presentationSchema,
  type Slide,
  type SlideTextField,
  type ThemeId,
} from '../../../domain/presentation/Presentation';
import { useServices } from '../../../services/useServices';
import { removeUnusedImages, savePresentation } from '../presentationStorage';

export type PresentationEditor = ReturnType<typeof usePresentationEditor>;

export function usePresentationEditor(document: StoredDocument, isNew: boolean) {
  const { id: documentId, formData } = document;
  const services = useServices();
  const { denial, requestAccess } = useAccess('edit');
  const [initialPresentation] = useState(() => presentationSchema.parse(formData));
  const history = useUndoableState(initialPresentation);
  const { slides } = history.value;
  // The selection records the slides that it refers to. Once undo or redo has replaced them, the
  // editor shows the slide that changed.
  const [selection, setSelection] = useState({ slides, slideIndex: 0 });
  const slideIndex =
    selection.slides === slides ? selection.slideIndex : findChangedIndex(selection.slides, slides);
  const isReadOnly = denial !== null;

  useAutosave(history.value, presentation => savePresentation(services, documentId, presentation));
  useBlankDocumentCleanup(document, isNew && history.value === initialPresentation);
  useEffect(() => {
    removeUnusedImages(services.fileSystem, documentId, initialPresentation).catch(logError);
  }, [services.fileSystem, documentId, initialPresentation]);

  function selectSlide(newIndex: number) {
    setSelection({ slides, slideIndex: Math.min(Math.max(newIndex, 0), slides.length - 1) });
  }

  function replaceSlides(newSlides: Slide[], newIndex: number) {
    if (!requestAccess()) return;
    history.updateValue(presentation => ({ ...presentation, slides: newSlides }));
    setSelection({ slides: newSlides, slideIndex: Math.min(newIndex, newSlides.length - 1) });
  }

  function updateSlide(getNewSlide: (slide: Slide) => Slide, mergeKey?: string) {
    if (!requestAccess()) return;
    selectSlide(slideIndex);
    history.updateValue(
      presentation => ({
        ...presentation,
        slides: presentation.slides.map((slide, index) =>
          index === slideIndex ? getNewSlide(slide) : slide,
        ),
      }),
      mergeKey,
    );
  }

  return {
    documentId,
    presentation: history.value,
    slide: getSlide(slides, slideIndex),
    slideIndex,
    isReadOnly,
    canAddSlide: !isReadOnly && slides.length < MAX_SLIDE_COUNT,
    canUndo: !isReadOnly && history.canUndo,
    canRedo: !isReadOnly && history.canRedo,
    selectSlide,
    updateSlide,
    /** The characters of one word are one undo step. */
    setText: (field: SlideTextField, text: string) => {
      const wordCount = text.split(/\s+/).length;
      updateSlide(slide => ({ ...slide, [field]: text }), `${slideIndex}/${field}/${wordCount}`);
    },
    addSlide: (slide: Slide) =>
      replaceSlides(insertSlide(slides, slideIndex + 1, slide), slideIndex + 1),
    moveSlide: (newIndex: number) =>
      replaceSlides(movePage(slides, slideIndex, newIndex), newIndex),
    deleteSlide: () =>
      replaceSlides(
        slides.filter((_, index) => index !== slideIndex),
        slideIndex,
      ),
    setTheme: (themeId: ThemeId) => {
      if (requestAccess()) history.updateValue(presentation => ({ ...presentation, themeId }));
    },
    undoChange: () => {
      selectSlide(slideIndex);
      history.undoChange();
    },
    redoChange: () => {
      selectSlide(slideIndex);
      history.redoChange();
    },
  };
}
