import { formatCitation } from '../../domain/law/formatCitation';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { ListRow } from '../../ui/ListRow';

export function EntryRow({ entryId, title }: { entryId: string; title: string }) {
  const navigation = useNavigation();
  const uiLanguage = useSetting('uiLanguage');
  return (
    <ListRow
      title={title}
      subtitle={formatCitation(entryId, uiLanguage)}
      onPress={() => navigation.openRoute({ name: 'lawEntry', entryId })}
    />
  );
}
