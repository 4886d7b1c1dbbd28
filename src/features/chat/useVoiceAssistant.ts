import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccess } from '../../common/access/useAccess';
import { useTask } from '../../common/useTask';
import { useDictation } from '../../common/voice/useDictation';
import { detectLanguage } from '../../domain/text/detectLanguage';
import { useSetting } from '../../services/useServices';
import type { ChatSession } from './answering/ChatSession';
import type { AnswerReader } from './useAnswerReader';
import { usePrefill } from './usePrefill';

export type VoicePhase = 'idle' | 'listening' | 'answering';

export interface VoiceAssistant {
  phase: VoicePhase;
  /** The question as recognized so far. It is empty once the question is stored. */
  spokenText: string;
  /** Interrupts the current answer, listens until a pause, sends the question and speaks its answer. */
  startTurn: () => void;
  finishListening: () => void;
  /** Discards the question that is being spoken, or ends the answer and its speech. */
  stopTurn: () => void;
}

export function useVoiceAssistant(session: ChatSession, reader: AnswerReader): VoiceAssistant {
  const uiLanguage = useSetting('uiLanguage');
  const { requestAccess } = useAccess('ai');
  const dictation = useDictation();
  const { runTask, cancelTask } = useTask();
  const [spokenText, setSpokenText] = useState('');
  const isWriting = useStore(session.store, state => state.isAnswering);
  usePrefill(session, spokenText);

  function stopTurn() {
    cancelTask();
    dictation.cancelDictation();
    reader.stopReading();
    session.stopAnswer();
    setSpokenText('');
  }

  async function runTurn(signal: AbortSignal) {
    const question = await dictation.startDictation({ endsAtPause: true, onText: setSpokenText });
    // An interrupted answer is stored before the session accepts the next question.
    await session.waitForAnswer();
    if (question === null || signal.aborted) return;
    await session.sendQuestion(question, { isVoice: true });
    if (signal.aborted) return;
    setSpokenText('');
    const answer = session.store.getState().messages.at(-1);
    if (answer) await reader.readAnswer(answer.id, detectLanguage(question, uiLanguage));
  }

  function getPhase(): VoicePhase {
    if (dictation.isListening) return 'listening';
    return isWriting || reader.readingTextId !== null ? 'answering' : 'idle';
  }

  return {
    phase: getPhase(),
    spokenText,
    startTurn() {
      stopTurn();
      if (requestAccess()) void runTask(runTurn);
    },
    finishListening: dictation.stopDictation,
    stopTurn,
  };
}
