import type { i18n as I18n } from 'i18next';
import { listAnswerNotices } from '../../common/chat/listAnswerNotices';
import { type Conversation, listSourceLines, type Message } from '../../database/conversations';
import { formatDateTime } from '../../domain/calendarDate';
import { convertMarkdownToBlocks } from '../../domain/document/convertMarkdown';
import type { Block, DocumentModel } from '../../domain/document/DocumentModel';
import type { Language } from '../../domain/language';

/** Returns a conversation with each answer's notices, and the disclaimer on every page. */
export function createConversationDocument(
  { title }: Conversation,
  messages: readonly Message[],
  i18n: I18n,
  language: Language,
): DocumentModel {
  const t = i18n.getFixedT(language, 'chat');

  const createQuestionBlocks = ({ text, createdAt }: Message): Block[] => [
    { type: 'heading', level: 2, text: `${t('composer.label')} · ${formatDateTime(createdAt)}` },
    { type: 'paragraph', text: [{ text, isItalic: true }] },
  ];
  const createAnswerBlocks = (answer: Message): Block[] => [
    ...convertMarkdownToBlocks(answer.text),
    ...listAnswerNotices(answer, i18n, language).map((text): Block => ({
      type: 'paragraph',
      text: [{ text, isBold: true }],
    })),
    ...listSourceLines(answer).map((text): Block => ({ type: 'paragraph', text, isNote: true })),
  ];

  return {
    title,
    language,
    pageHeader: t('exportDisclaimer'),
    blocks: [
      { type: 'heading', level: 1, text: title },
      ...messages.flatMap(message =>
        message.role === 'user' ? createQuestionBlocks(message) : createAnswerBlocks(message),
      ),
    ],
  };
}
