import { useTranslation } from 'react-i18next';
import { formatCitation } from '../../domain/law/formatCitation';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { ListRow } from '../../ui/ListRow';

export interface EntryRowProps {
  entryId: string;
  /** Empty for an article without a heading. */
  title: string;
  isRepealed?: boolean;
}

export function EntryRow({ entryId, title, isRepealed }: EntryRowProps) {
  const { t } = useTranslation('law');
  const navigation = useNavigation();
  const uiLanguage = useSetting('uiLanguage');
  return (
    <ListRow
      title={isRepealed ? t('official.repealed') : title || t('official.title')}
      subtitle={formatCitation(entryId, uiLanguage)}
      onPress={() => navigation.openRoute({ name: 'lawEntry', entryId })}
    />
  );
}
