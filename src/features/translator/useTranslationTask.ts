import { useEffect, useEffectEvent, useState } from 'react';
import { useTask } from '../../common/useTask';
import type { Language } from '../../domain/language';
import {
  createPendingPart,
  markAsStopped,
  type TranslationPart,
} from '../../domain/translation/translationParts';
import { useServices } from '../../services/useServices';
import { translateParts } from './translateParts';

/** Translates sourceText when the screen opens. translateRest continues after a stop or a failure. */
export function useTranslationTask(sourceText: string, targetLanguage: Language) {
  const { languageModel } = useServices();
  const { isRunning, runTask, cancelTask } = useTask();
  const [parts, setParts] = useState<readonly TranslationPart[]>([createPendingPart(sourceText)]);

  function translateRest() {
    return runTask(async signal => {
      try {
        await translateParts(languageModel, parts, {
          targetLanguage,
          signal,
          onProgress: setParts,
        });
      } catch (error) {
        setParts(currentParts =>
          currentParts.map(part => (part.status === 'streaming' ? markAsStopped(part) : part)),
        );
        throw error;
      }
    });
  }

  const startTranslation = useEffectEvent(translateRest);
  useEffect(() => void startTranslation(), []);

  return { parts, isRunning, translateRest, stopTranslation: cancelTask };
}
