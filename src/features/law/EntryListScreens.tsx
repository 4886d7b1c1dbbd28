import { useTranslation } from 'react-i18next';
import { findAct, getActAbbreviation } from '../../domain/law/acts';
import type { LawEntry, LawTopic } from '../../domain/law/LawEntry';
import { useSetting } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { EntryRow } from './EntryRow';
import { useLawEntries } from './useLawEntries';

export function LawTopicScreen({ topic }: { topic: LawTopic }) {
  const { t } = useTranslation('law');
  return (
    <FixedScreen title={t(`topics.${topic}`)}>
      <EntryList includesEntry={entry => entry.topic === topic} />
    </FixedScreen>
  );
}

export function LawActScreen({ actId }: { actId: string }) {
  const uiLanguage = useSetting('uiLanguage');
  return (
    <FixedScreen
      title={getActAbbreviation(actId, uiLanguage)}
      subtitle={findAct(actId)?.names[uiLanguage]}
    >
      <EntryList includesEntry={entry => entry.act === actId} />
    </FixedScreen>
  );
}

function EntryList({ includesEntry }: { includesEntry: (entry: LawEntry) => boolean }) {
  const entries = useLawEntries();
  if (!entries) return <LoadingIndicator />;
  return (
    <ScreenList
      data={entries.filter(includesEntry)}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <EntryRow entryId={item.id} title={item.title} />}
    />
  );
}
