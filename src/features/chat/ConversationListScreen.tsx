import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseExpertId } from '../../../content/experts/experts';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { useLiveQuery } from '../../common/useLiveQuery';
import {
  type Conversation,
  conversationsTable,
  queryConversations,
} from '../../database/conversations';
import { formatDateTime } from '../../domain/calendarDate';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme';
import { StarterQuestions } from './StarterQuestions';
import { useConversationMenu } from './useConversationMenu';

const PAGE_SIZE = 50;

export function ConversationListScreen({ notice }: { notice: ReactNode }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isAiAvailable = useAccess('ai').denial === null;
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const totalCount = useLiveQuery(
    conversationsTable,
    useCallback(database => database.countRows(conversationsTable), []),
  );
  const conversations = useLiveQuery(
    conversationsTable,
    useCallback(
      database => queryConversations(database, { searchText, limit }),
      [searchText, limit],
    ),
  );
  const openConversation = (draftText?: string) =>
    navigation.openRoute({ name: 'conversation', draftText });

  const header = (
    <Column style={{ paddingTop: SPACING.sm }}>
      {notice}
      <AccessNotice action="ai" />
      <Column gap="xl">
        <View>
          <ListRow
            icon="mail-open"
            title={t('list.understandLetter')}
            subtitle={t('list.understandLetterHint')}
            onPress={() => navigation.openRoute({ name: 'letterAssistant' })}
          />
          <ListRow
            icon="book-open"
            title={t('list.searchLaw')}
            subtitle={t('list.searchLawHint')}
            onPress={() => navigation.openRoute({ name: 'lawBrowser', initialQuery: searchText })}
          />
        </View>
        <Section
          title={t(totalCount === 0 && isAiAvailable ? 'starterTitle' : 'list.conversations')}
          gap="md"
        >
          {Boolean(totalCount) && (
            <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
          )}
        </Section>
      </Column>
    </Column>
  );

  function renderEmptyList() {
    if (!conversations || totalCount === undefined) return <LoadingIndicator />;
    if (totalCount > 0) {
      return (
        <EmptyState icon="search" title={t('list.noMatchTitle')} text={t('list.noMatchText')} />
      );
    }
    if (isAiAvailable) return <StarterQuestions expertId="law" onSelect={openConversation} />;
    return (
      <EmptyState icon="message-square" title={t('list.emptyTitle')} text={t('list.emptyText')} />
    );
  }

  return (
    <FixedScreen
      title={t('list.title')}
      footer={
        <Row>
          <View style={{ flex: 1 }}>
            <Button
              icon="plus"
              label={t('list.ask')}
              isDisabled={!isAiAvailable}
              onPress={openConversation}
            />
          </View>
          <IconButton
            icon="mic"
            label={t('voice.title')}
            isDisabled={!isAiAvailable}
            onPress={() => navigation.openRoute({ name: 'voiceAssistant' })}
          />
        </Row>
      }
    >
      <ScreenList
        data={conversations}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={
          conversations?.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined
        }
      />
    </FixedScreen>
  );
}

function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const showMenu = useConversationMenu();
  const { id, title, expertId, updatedAt } = conversation;
  return (
    <ListRow
      title={title}
      subtitle={`${t(`experts.${parseExpertId(expertId)}.name`)} · ${formatDateTime(updatedAt)}`}
      maxLineCount={2}
      onPress={() => navigation.openRoute({ name: 'conversation', conversationId: id })}
      control={
        <IconButton
          icon="ellipsis"
          label={t('common:moreFor', { title })}
          onPress={() => showMenu(conversation)}
        />
      }
    />
  );
}
