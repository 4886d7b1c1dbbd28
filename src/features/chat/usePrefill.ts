import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccess } from '../../common/access/useAccess';
import type { Message } from '../../database/conversations';
import { useIsFocused } from '../../navigation/useNavigation';
import type { ChatSession } from './answering/ChatSession';

/** Has the prompt evaluated ahead of Send while the screen is the topmost one. */
export function usePrefill(session: ChatSession, text: string, editedQuestion?: Message): void {
  const isFocused = useIsFocused();
  const isEnabled = useAccess('ai').denial === null && isFocused;
  const expertId = useStore(session.store, state => state.expertId);
  const attachment = useStore(session.store, state => state.attachment);
  const isAnswering = useStore(session.store, state => state.isAnswering);

  useEffect(() => (isEnabled ? () => session.stopPrefill() : undefined), [session, isEnabled]);
  useEffect(() => {
    if (isEnabled && !isAnswering) session.prefillDraft(text, editedQuestion);
  }, [session, isEnabled, isAnswering, expertId, attachment, text, editedQuestion]);
}
