import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTask } from '../../common/useTask';
import type { Message } from '../../database/conversations';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SCREEN_MARGIN, SPACING, useColors } from '../../ui/theme';
import type { ChatSession } from './answering/ChatSession';
import { AnswerView } from './AnswerView';

/** Within this distance of the end, in points, the list follows a growing answer. */
const FOLLOW_DISTANCE = 48;

interface MessageListProps {
  session: ChatSession;
  canAsk: boolean;
  emptyState: ReactElement;
  /** Must be memoized, or every question renders again. */
  onEdit: (question: Message) => void;
  onRetry: (question: Message) => void;
}

export function MessageList({ session, canAsk, emptyState, onEdit, onRetry }: MessageListProps) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const { runTask } = useTask();
  const { messages, isAnswering } = useStore(session.store);
  const lastQuestion = messages.at(-2);
  const { listProps, isFollowing, scrollToEnd } = useFollowingScroll(lastQuestion?.id, isAnswering);
  const hasEarlierMessages = (messages[0]?.sequenceNumber ?? 0) > 0;

  function renderMessage({ item: message, index }: { item: Message; index: number }) {
    if (message.role === 'user') return <QuestionView question={message} onEdit={onEdit} />;
    const props = { answer: message, questionText: messages[index - 1]?.text ?? '' };
    if (message !== messages.at(-1)) return <AnswerView {...props} />;
    const retryAnswer = canAsk && lastQuestion ? () => onRetry(lastQuestion) : undefined;
    return <AnswerView {...props} isAnswering={isAnswering} onRetry={retryAnswer} />;
  }

  return (
    <>
      <ScreenList
        {...listProps}
        data={messages}
        renderItem={renderMessage}
        // Paging bounds the row count, and scrolling to the end needs every row's real height.
        initialNumToRender={Math.max(messages.length, 1)}
        contentContainerStyle={styles.content}
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          hasEarlierMessages ? (
            <Button
              variant="secondary"
              label={t('showEarlier')}
              onPress={() => runTask(() => session.loadEarlierMessages())}
            />
          ) : null
        }
        ListFooterComponent={
          <Text variant="caption" color="secondaryText">
            {t('disclaimer')}
          </Text>
        }
      />
      {!isFollowing && lastQuestion && (
        <View
          style={[
            styles.endButton,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <IconButton icon="arrow-down" label={t('scrollToEnd')} onPress={scrollToEnd} />
        </View>
      )}
    </>
  );
}

/** Keeps the end of the list in view, from each new question until the user scrolls up. */
function useFollowingScroll(lastQuestionId: string | undefined, isAnswering: boolean) {
  const ref = useRef<FlatList<Message>>(null);
  const metricsRef = useRef({ offset: 0, contentHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);
  useEffect(() => setIsFollowing(true), [lastQuestionId]);
  const hasAnsweredRef = useRef(false);
  useEffect(() => {
    hasAnsweredRef.current ||= isAnswering;
  }, [isAnswering]);

  // FlatList's own scrollToEnd estimates from the rows, and misses the padding and new text.
  const scrollToEnd = () =>
    ref.current?.scrollToOffset({ offset: metricsRef.current.contentHeight, animated: false });

  function followEnd() {
    if (isFollowing && lastQuestionId) scrollToEnd();
  }

  function handleContentSize(_width: number, contentHeight: number) {
    metricsRef.current.contentHeight = contentHeight;
    // What appears under a finished answer must not push its warning off a small screen.
    if (isAnswering || !hasAnsweredRef.current) followEnd();
  }

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const offset = nativeEvent.contentOffset.y;
    const endDistance =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    if (endDistance <= FOLLOW_DISTANCE) setIsFollowing(true);
    else if (offset < metricsRef.current.offset) setIsFollowing(false);
    metricsRef.current.offset = offset;
  }

  const listProps = {
    ref,
    onLayout: followEnd,
    onContentSizeChange: handleContentSize,
    onScroll: handleScroll,
  };
  return { listProps, isFollowing, scrollToEnd };
}

const QuestionView = memo(function QuestionView({
  question,
  onEdit,
}: { question: Message } & Pick<MessageListProps, 'onEdit'>) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.question, { backgroundColor: colors.surface }]}>
      <Text selectable style={styles.questionText}>
        {question.text}
      </Text>
      <IconButton icon="pencil" label={t('editQuestion')} onPress={() => onEdit(question)} />
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.lg, gap: SPACING.lg },
  question: { alignItems: 'flex-start', paddingLeft: SPACING.md, borderRadius: CORNER_RADIUS },
  questionText: { flex: 1, paddingVertical: SPACING.md, fontWeight: '500' },
  endButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
