import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { listAnswerNotices } from '../../common/chat/listAnswerNotices';
import { type ReadAloud, useReadAloud } from '../../common/voice/useReadAloud';
import type { Language } from '../../domain/language';
import type { ChatSession } from './answering/ChatSession';

export interface AnswerReader extends Pick<ReadAloud, 'readingTextId' | 'stopReading'> {
  /** Speaks an answer, also while it is being written, and then its notices. */
  readAnswer: (answerId: string, language: Language) => Promise<boolean>;
}

/** A context, so that the start of speech renders the buttons again and not the answers. */
export const AnswerReaderContext = createContext<AnswerReader | null>(null);

export function useAnswerReader(session: ChatSession): AnswerReader {
  const { i18n } = useTranslation();
  const { readingTextId, readStream, stopReading } = useReadAloud();
  const { store } = session;

  function readAnswer(answerId: string, language: Language) {
    const getAnswer = () => store.getState().messages.find(message => message.id === answerId);
    return readStream(
      language,
      async speaker => {
        const queueSentences = () => speaker.updateText(getAnswer()?.text ?? '');
        queueSentences();
        if (getAnswer() === store.getState().messages.at(-1)) {
          const unsubscribe = store.subscribe(queueSentences);
          await session.waitForAnswer().finally(unsubscribe);
        }
        await i18n.loadLanguages(language);
        const answer = getAnswer();
        if (!answer) return;
        await speaker.finishText(answer.text, listAnswerNotices(answer, i18n, language));
      },
      answerId,
    );
  }

  return { readingTextId, readAnswer, stopReading };
}
