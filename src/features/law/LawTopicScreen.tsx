import { useTranslation } from 'react-i18next';
import type { LawTopic } from '../../domain/law/LawEntry';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { EntryRow } from './EntryRow';
import { useLawEntries } from './useLawEntries';

export function LawTopicScreen({ topic }: { topic: LawTopic }) {
  const { t } = useTranslation('law');
  const entries = useLawEntries();
  return (
    <FixedScreen title={t(`topics.${topic}`)}>
      {entries ? (
        <ScreenList
          data={entries.filter(entry => entry.topic === topic)}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <EntryRow entryId={item.id} title={item.title} />}
        />
      ) : (
        <LoadingIndicator />
      )}
    </FixedScreen>
  );
}
