import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { OfflineBadge } from '../../common/research/OfflineBadge';
import { useNavigation } from '../../navigation/useNavigation';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, DISABLED_OPACITY, SPACING, useColors } from '../../ui/theme';
import type { ChatSession } from './answering/ChatSession';
import { AnswerView } from './AnswerView';
import { ChatSessionLoader } from './ChatSessionLoader';
import { SessionWarnings } from './SessionWarnings';
import { AnswerReaderContext, useAnswerReader } from './useAnswerReader';
import { useVoiceAssistant, type VoiceAssistant } from './useVoiceAssistant';

const BUTTON_LABEL_KEYS = {
  idle: 'voice.speak',
  listening: 'common:done',
  answering: 'voice.interrupt',
} as const;

export function VoiceAssistantScreen() {
  const { t } = useTranslation('chat');
  return (
    <ChatSessionLoader
      title={t('voice.title')}
      renderScreen={session => <VoiceConversation session={session} />}
    />
  );
}

function VoiceConversation({ session }: { session: ChatSession }) {
  const { t } = useTranslation('chat');
  const { replaceRoute } = useNavigation();
  const reader = useAnswerReader(session);
  const assistant = useVoiceAssistant(session, reader);
  const hasMessages = useStore(session.store, state => state.messages.length > 0);
  const { conversationId } = session;
  const isListening = assistant.phase === 'listening';

  return (
    <Screen
      title={t('voice.title')}
      actions={
        hasMessages && (
          <IconButton
            icon="message-square"
            label={t('voice.openChat')}
            onPress={() => replaceRoute({ name: 'conversation', conversationId })}
          />
        )
      }
      footer={
        <>
          <AccessNotice action="ai" />
          <SessionWarnings session={session} />
          <OfflineBadge />
          <VoiceControls assistant={assistant} />
        </>
      }
    >
      {isListening || assistant.spokenText !== '' ? (
        <Column>
          {isListening && <Text color="secondaryText">{t('voice.listening')}</Text>}
          <Text variant="title">{assistant.spokenText}</Text>
        </Column>
      ) : (
        <AnswerReaderContext value={reader}>
          <LastExchange session={session} />
        </AnswerReaderContext>
      )}
      <Text variant="caption" color="secondaryText" style={styles.disclaimer}>
        {t('disclaimer')}
      </Text>
    </Screen>
  );
}

function LastExchange({ session }: { session: ChatSession }) {
  const { t } = useTranslation('chat');
  const { messages, isAnswering } = useStore(session.store);
  const [question, answer] = messages.slice(-2);
  if (!question || !answer) {
    return (
      <Column>
        <Text variant="display">{t('voice.introTitle')}</Text>
        <Text color="secondaryText">{t('voice.introText')}</Text>
      </Column>
    );
  }
  return (
    <Column gap="lg">
      <Text variant="title">{question.text}</Text>
      <AnswerView answer={answer} questionText={question.text} isAnswering={isAnswering} />
    </Column>
  );
}

function VoiceControls({ assistant }: { assistant: VoiceAssistant }) {
  const { t } = useTranslation(['chat', 'common']);
  const colors = useColors();
  const isDisabled = useAccess('ai').denial !== null;
  const { phase, startTurn, finishListening, stopTurn } = assistant;
  const isListening = phase === 'listening';
  const label = t(BUTTON_LABEL_KEYS[phase]);
  return (
    <Row>
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => (isListening ? finishListening() : startTurn())}
        style={({ pressed }) => [
          styles.microphoneButton,
          { backgroundColor: colors.accentFill },
          (pressed || isDisabled) && { opacity: DISABLED_OPACITY },
        ]}
      >
        <Icon name={isListening ? 'audio-lines' : 'mic'} color="onAccent" size={32} />
        <Text variant="heading" color="onAccent" style={styles.microphoneLabel}>
          {label}
        </Text>
      </Pressable>
      {isListening && <IconButton icon="x" label={t('common:cancel')} onPress={stopTurn} />}
      {phase === 'answering' && (
        <IconButton icon="circle-stop" label={t('common:stop')} onPress={stopTurn} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: 'auto' },
  microphoneButton: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  microphoneLabel: { textAlign: 'center' },
});
