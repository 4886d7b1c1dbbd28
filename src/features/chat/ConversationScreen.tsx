import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EXPERT_IDS } from '../../../content/experts/experts';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { useAsyncValue } from '../../common/useAsyncValue';
import { useLiveQuery } from '../../common/useLiveQuery';
import { conversationsTable } from '../../database/conversations';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen } from '../../ui/Screen';
import type { ChatSession } from './answering/ChatSession';
import { openChatSession } from './answering/openChatSession';
import { Composer } from './Composer';
import { ConversationStart } from './ConversationStart';
import { MessageList } from './MessageList';
import { SessionWarnings } from './SessionWarnings';
import { useConversationMenu } from './useConversationMenu';
import { useDraft } from './useDraft';

interface ConversationScreenProps {
  conversationId?: string;
  draftText?: string;
}

export function ConversationScreen({ conversationId, draftText = '' }: ConversationScreenProps) {
  const { t } = useTranslation('chat');
  const services = useServices();
  const session = useAsyncValue(
    useCallback(() => openChatSession(services, conversationId), [services, conversationId]),
  );
  if (session) return <Thread session={session} initialText={draftText} />;
  return (
    <FixedScreen title={t('list.title')}>
      <LoadingIndicator />
    </FixedScreen>
  );
}

function Thread({ session, initialText }: { session: ChatSession; initialText: string }) {
  const { t } = useTranslation(['chat', 'common']);
  const dialogs = useDialogs();
  const showMenu = useConversationMenu();
  const isAiAvailable = useAccess('ai').denial === null;
  const expertId = useStore(session.store, state => state.expertId);
  const isAnswering = useStore(session.store, state => state.isAnswering);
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
      footer={
        <>
          <AccessNotice action="ai" />
          <SessionWarnings session={session} />
          <Composer
            draft={draft}
            isDisabled={!isAiAvailable}
            isAnswering={isAnswering}
            onStop={() => session.stopAnswer()}
          />
        </>
      }
    >
      <MessageList
        session={session}
        canAsk={canAsk}
        onEdit={draft.startEditing}
        onRetry={question => draft.sendQuestion(question.text, question)}
        emptyState={
          <ConversationStart
            expertId={expertId}
            canAsk={canAsk}
            onSelectExpert={id => session.selectExpert(id)}
            onSelectQuestion={draft.sendQuestion}
          />
        }
      />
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
