import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAccess } from '../../common/access/useAccess';
import { useErrorReporter } from '../../common/useErrorReporter';
import type { Message } from '../../database/conversations';
import { useLeaveGuard } from '../../navigation/useNavigation';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import type { ChatSession } from './answering/ChatSession';
import { usePrefill } from './usePrefill';

export type Draft = ReturnType<typeof useDraft>;

/** Holds the composer's text: a new question, or an earlier one that is being edited. */
export function useDraft(session: ChatSession, initialText: string) {
  const { t } = useTranslation('chat');
  const dialogs = useDialogs();
  const reportError = useErrorReporter();
  const { requestAccess } = useAccess('ai');
  const [newText, setNewText] = useState(initialText);
  const [edit, setEdit] = useState<{ question: Message; text: string } | null>(null);
  const text = edit?.text ?? newText;
  const hasNewText = newText.trim() !== '' && newText !== initialText;
  const hasEditedText = edit !== null && edit.text !== edit.question.text;

  usePrefill(session, text, edit?.question);
  useLeaveGuard(
    hasNewText || hasEditedText
      ? () =>
          dialogs.confirmAction({
            title: t('composer.discardTitle'),
            confirmLabel: t('composer.discard'),
          })
      : null,
  );

  /** Resolves to whether the question was stored. */
  async function sendQuestion(question: string, replacedQuestion?: Message): Promise<boolean> {
    if (!requestAccess()) return false;
    Keyboard.dismiss();
    try {
      await session.sendQuestion(question, { replacedQuestion });
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }

  return {
    text,
    isEditing: edit !== null,
    changeText: (value: string) => (edit ? setEdit({ ...edit, text: value }) : setNewText(value)),
    startEditing: useCallback(
      (question: Message) => setEdit({ question, text: question.text }),
      [],
    ),
    cancelEditing: () => setEdit(null),
    sendQuestion,
    async sendDraft() {
      const isSent = await sendQuestion(text, edit?.question);
      if (!isSent) return;
      if (edit) setEdit(null);
      else setNewText('');
    },
  };
}
