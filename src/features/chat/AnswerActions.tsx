import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { listAnswerNotices } from '../../common/chat/listAnswerNotices';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { useSaveAsNote } from '../../common/documents/useSaveAsNote';
import { useCopyText } from '../../common/useCopyText';
import { ReadAloudToggle } from '../../common/voice/ReadAloudToggle';
import { listSourceLines, type Message } from '../../database/conversations';
import { detectLanguage } from '../../domain/text/detectLanguage';
import { useSetting } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { SPACING } from '../../ui/theme';
import { createTitle } from './answering/thread';
import { AnswerReaderContext } from './useAnswerReader';

export interface AnswerActionsProps {
  answer: Message;
  /** Becomes the title of a note. */
  questionText: string;
  onRetry?: () => void;
}

export function AnswerActions({ answer, questionText, onRetry }: AnswerActionsProps) {
  const { t, i18n } = useTranslation(['chat', 'common']);
  const uiLanguage = useSetting('uiLanguage');
  const reader = useContext(AnswerReaderContext);
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const saveAsNote = useSaveAsNote();
  const hasText = answer.text !== '';

  async function showMenu() {
    const notices = listAnswerNotices(answer, i18n, uiLanguage);
    const text = [answer.text, ...notices, ...listSourceLines(answer)].join('\n\n');
    const note = {
      title: createTitle(questionText),
      markdown: `${text}\n\n*${t('exportDisclaimer')}*`,
    };
    const options: MenuAction[] = [
      { label: t('common:copy'), icon: 'copy', value: () => copyText(text) },
      { label: t('answer.saveAsNote'), icon: 'notebook-pen', value: () => saveAsNote(note) },
    ];
    const runAction = await dialogs.chooseOption({ title: t('answer.actions'), options });
    await runAction?.();
  }

  return (
    <Row gap="xs" style={{ marginLeft: -SPACING.md }}>
      {hasText && reader && (
        <ReadAloudToggle
          isReading={reader.readingTextId === answer.id}
          onStart={() => void reader.readAnswer(answer.id, detectLanguage(answer.text, uiLanguage))}
          onStop={reader.stopReading}
        />
      )}
      {onRetry && <IconButton icon="refresh-cw" label={t('common:retry')} onPress={onRetry} />}
      {hasText && (
        <IconButton icon="ellipsis" label={t('answer.actions')} onPress={() => void showMenu()} />
      )}
    </Row>
  );
}
