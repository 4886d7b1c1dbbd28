import { type ReactNode, useCallback } from 'react';
import { useAsyncValue } from '../../common/useAsyncValue';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen } from '../../ui/Screen';
import type { ChatSession } from './answering/ChatSession';
import { openChatSession } from './answering/openChatSession';

interface ChatSessionLoaderProps {
  /** Shown while the session loads. */
  title: string;
  conversationId?: string;
  attachedDocumentId?: string;
  renderScreen: (session: ChatSession) => ReactNode;
}

export function ChatSessionLoader(props: ChatSessionLoaderProps) {
  const { title, conversationId, attachedDocumentId, renderScreen } = props;
  const services = useServices();
  const session = useAsyncValue(
    useCallback(
      () => openChatSession(services, conversationId, attachedDocumentId),
      [services, conversationId, attachedDocumentId],
    ),
  );
  if (session) return renderScreen(session);
  return (
    <FixedScreen title={title}>
      <LoadingIndicator />
    </FixedScreen>
  );
}
