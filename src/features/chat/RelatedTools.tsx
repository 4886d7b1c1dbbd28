import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTemplateRoute } from '../../common/documents/getTemplateRoute';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { Message } from '../../database/conversations';
import { findCalculatorsForArticles } from '../../domain/calculators/catalog';
import { findTemplatesForArticles } from '../../domain/templates/catalog';
import { useNavigation } from '../../navigation/useNavigation';
import { ListRow } from '../../ui/ListRow';

/** An uncited article of a lower rank is too often beside the point. */
const TOP_ARTICLE_COUNT = 3;

/** Offers the template and the calculator that best fit the articles retrieved for answer. */
export function RelatedTools({ answer }: { answer: Message }) {
  const { t } = useTranslation(['chat', 'calculators']);
  const localizeText = useTextLocalizer();
  const { openRoute } = useNavigation();
  const articleIds = answer.retrievedArticleIds.filter(
    (articleId, index) => index < TOP_ARTICLE_COUNT || answer.citations.includes(articleId),
  );
  const [template] = findTemplatesForArticles(articleIds);
  const [calculatorId] = findCalculatorsForArticles(articleIds);
  // "Help me move an appointment" retrieves notice periods, which its answer then does not cite.
  const ignoresLaw = answer.status === 'done' && answer.citations.length === 0;
  if (answer.isWeakMatch || ignoresLaw || (!template && !calculatorId)) return null;
  return (
    <View>
      {template && (
        <ListRow
          icon="file-pen-line"
          title={localizeText(template.title)}
          subtitle={t('answer.template')}
          onPress={() => openRoute(getTemplateRoute(template.id))}
        />
      )}
      {calculatorId && (
        <ListRow
          icon="calculator"
          title={t(`calculators:titles.${calculatorId}`)}
          subtitle={t('answer.calculator')}
          onPress={() => openRoute({ name: 'legalCalculator', calculatorId })}
        />
      )}
    </View>
  );
}
