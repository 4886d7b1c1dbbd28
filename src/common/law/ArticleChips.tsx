import { formatCitation } from '../../domain/law/formatCitation';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';

/** One chip per article id ("OR 336c"), which opens the article's entry. */
export function ArticleChips({ articleIds }: { articleIds: readonly string[] }) {
  const uiLanguage = useSetting('uiLanguage');
  const navigation = useNavigation();
  if (articleIds.length === 0) return null;
  return (
    <Row isWrapping>
      {[...new Set(articleIds)].map(entryId => (
        <Chip
          key={entryId}
          icon="scale"
          label={formatCitation(entryId, uiLanguage)}
          onPress={() => navigation.openRoute({ name: 'lawEntry', entryId })}
        />
      ))}
    </Row>
  );
}
