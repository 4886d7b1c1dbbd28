import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EXPERT_IDS } from '../../../content/experts/experts';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { useLiveQuery } from '../../common/useLiveQuery';
import { conversationsTable } from '../../database/conversations';
import { useNavigation } from '../../navigation/useNavigation';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { FixedScreen } from '../../ui/Screen';
import type { ChatSession } from './answering/ChatSession';
import { AttachmentRow } from './AttachmentControls';
import { ChatSessionLoader } from './ChatSessionLoader';
import { Composer } from './Composer';
import { ConversationStart } from './ConversationStart';
import { MessageList } from './MessageList';
import { SessionWarnings } from './SessionWarnings';
import { AnswerReaderContext, useAnswerReader } from './useAnswerReader';
import { useConversationMenu } from './useConversationMenu';
import { useDraft } from './useDraft';

interface ConversationScreenProps {
  conversationId?: string;
  draftText?: string;
  attachedDocumentId?: string;
}

export function ConversationScreen({
  conversationId,
  draftText = '',
  attachedDocumentId,
}: ConversationScreenProps) {
  const { t } = useTranslation('chat');
  return (
    <ChatSessionLoader
      title={t('list.title')}
      conversationId={conversationId}
      attachedDocumentId={attachedDocumentId}
      renderScreen={session => <Thread session={session} initialText={draftText} />}
    />
  );
}

function Thread({ session, initialText }: { session: ChatSession; initialText: string }) {
  const { t } = useTranslation(['chat', 'common']);
  const dialogs = useDialogs();
  const showMenu = useConversationMenu();
  const isAiAvailable = useAccess('ai').denial === null;
  const expertId = useStore(session.store, state => state.expertId);
  const isAnswering = useStore(session.store, state => state.isAnswering);
  const hasAttachment = useStore(session.store, state => state.attachment !== null);
  const isAttachmentMissing = useStore(session.store, state => state.isAttachmentMissing);
  const reader = useAnswerReader(session);
  const conversation = useStoredConversation(session.conversationId);
  const draft = useDraft(session, initialText);
  const canAsk = isAiAvailable && !isAnswering;

  async function chooseExpert() {
    const options = EXPERT_IDS.map(id => ({
      value: id,
      label: t(`experts.${id}.name`),
      description: t(`experts.${id}.description`),
    }));
    const chosenId = await dialogs.chooseOption({
      title: t('expert'),
      options,
      selectedValue: expertId,
    });
    if (chosenId) session.selectExpert(chosenId);
  }

  return (
    <FixedScreen
      title={t(conversation ? `experts.${expertId}.name` : 'newConversation')}
      subtitle={conversation?.title}
      actions={
        conversation && (
          <>
            <IconButton
              icon="users"
              label={t('changeExpert')}
              isDisabled={!canAsk}
              onPress={chooseExpert}
            />
            <IconButton
              icon="ellipsis"
              label={t('common:more')}
              onPress={() => showMenu(conversation)}
            />
          </>
        )
      }
      toolbar={
        (hasAttachment || isAttachmentMissing) && (
          <AttachmentRow session={session} isDisabled={isAnswering} />
        )
      }
      footer={
        <>
          <AccessNotice action="ai" />
          <SessionWarnings session={session} />
          <Composer
            session={session}
            draft={draft}
            isDisabled={!isAiAvailable}
            isAnswering={isAnswering}
          />
        </>
      }
    >
      <AnswerReaderContext value={reader}>
        <MessageList
          session={session}
          canAsk={canAsk}
          onEdit={draft.startEditing}
          onRetry={question => draft.sendQuestion(question.text, question)}
          emptyState={
            <ConversationStart
              expertId={expertId}
              hasAttachment={hasAttachment}
              canAsk={canAsk}
              onSelectExpert={id => session.selectExpert(id)}
              onSelectQuestion={draft.sendQuestion}
            />
          }
        />
      </AnswerReaderContext>
    </FixedScreen>
  );
}

/** Returns the conversation once its first question is stored. Closes the screen on its deletion. */
function useStoredConversation(conversationId: string) {
  const navigation = useNavigation();
  const wasStoredRef = useRef(false);
  const conversation = useLiveQuery(
    conversationsTable,
    useCallback(database => database.findRow(conversationsTable, conversationId), [conversationId]),
  );
  useEffect(() => {
    if (wasStoredRef.current && !conversation) navigation.goBack();
    wasStoredRef.current = Boolean(conversation);
  }, [conversation, navigation]);
  return conversation;
}
