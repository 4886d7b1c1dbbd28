import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findCalculatorsForArticles } from '../../domain/calculators/catalog';
import { findTemplatesForArticles } from '../../domain/templates/catalog';
import { useNavigation } from '../../navigation/useNavigation';
import { ListRow } from '../../ui/ListRow';
import { getTemplateRoute } from '../documents/getTemplateRoute';
import { useTextLocalizer } from '../forms/useTextLocalizer';

interface ArticleToolsProps {
  /** Most relevant first. */
  articleIds: readonly string[];
  /** The maximum number of templates, and of calculators. Unlimited by default. */
  limitPerKind?: number;
}

/** Offers the templates and calculators that apply articleIds, best first. */
export function ArticleTools({ articleIds, limitPerKind }: ArticleToolsProps) {
  const { t } = useTranslation(['law', 'calculators']);
  const localizeText = useTextLocalizer();
  const { openRoute } = useNavigation();
  const templates = findTemplatesForArticles(articleIds).slice(0, limitPerKind);
  const calculatorIds = findCalculatorsForArticles(articleIds).slice(0, limitPerKind);
  if (templates.length + calculatorIds.length === 0) return null;
  return (
    <View>
      {templates.map(template => (
        <ListRow
          key={template.id}
          icon="file-pen-line"
          title={localizeText(template.title)}
          subtitle={t('tools.template')}
          onPress={() => openRoute(getTemplateRoute(template.id))}
        />
      ))}
      {calculatorIds.map(calculatorId => (
        <ListRow
          key={calculatorId}
          icon="calculator"
          title={t(`calculators:titles.${calculatorId}`)}
          subtitle={t('tools.calculator')}
          onPress={() => openRoute({ name: 'legalCalculator', calculatorId })}
        />
      ))}
    </View>
  );
}
