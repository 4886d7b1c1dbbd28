import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActVersions } from '../../common/law/useActDownloads';
import { ACTS, getActAbbreviation } from '../../domain/law/acts';
import { LAW_TOPICS, type LawEntry } from '../../domain/law/LawEntry';
import type { LawRoute } from '../../navigation/routes/law';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { ChipSelector } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { ScreenList } from '../../ui/Screen';
import { ActDownloadsLink } from './ActDownloadsLink';
import { useLawEntries } from './useLawEntries';

const GROUPINGS = ['topics', 'acts'] as const;

type Grouping = (typeof GROUPINGS)[number];

interface EntryGroup {
  title: string;
  subtitle: string;
  route: LawRoute;
}

/** Lists the topics or the acts, each with its number of entries. */
export function LawCatalog() {
  const { t } = useTranslation('law');
  const navigation = useNavigation();
  const uiLanguage = useSetting('uiLanguage');
  const [grouping, setGrouping] = useState<Grouping>('topics');
  const entries = useLawEntries();
  const versions = useActVersions();
  if (!entries || !versions) return <LoadingIndicator />;

  const formatEntryCount = (includesEntry: (entry: LawEntry) => boolean) =>
    t('entryCount', { count: entries.filter(includesEntry).length });
  const describeAct = (actId: string) =>
    versions.some(version => version.actId === actId)
      ? t('browser.fullText')
      : formatEntryCount(entry => entry.act === actId);
  const groups: EntryGroup[] =
    grouping === 'topics'
      ? LAW_TOPICS.map(topic => ({
          title: t(`topics.${topic}`),
          subtitle: formatEntryCount(entry => entry.topic === topic),
          route: { name: 'lawTopic', topic },
        }))
      : ACTS.map(({ id, names }) => ({
          title: names[uiLanguage],
          subtitle: `${getActAbbreviation(id, uiLanguage)} · ${describeAct(id)}`,
          route: { name: 'lawAct', actId: id },
        }));

  return (
    <ScreenList
      data={groups}
      keyExtractor={group => group.title}
      ListHeaderComponent={
        <ChipSelector
          label={t('browser.grouping')}
          options={GROUPINGS.map(value => ({ value, label: t(`browser.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      }
      ListFooterComponent={<ActDownloadsLink />}
      renderItem={({ item: { title, subtitle, route } }) => (
        <ListRow title={title} subtitle={subtitle} onPress={() => navigation.openRoute(route)} />
      )}
    />
  );
}
