import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CALCULATOR_DATA_DATES } from '../../../content/rates/calculatorDataDates';
import type { CalculatorId } from '../../domain/calculators/catalog';
import type { Explanation } from '../../domain/calculators/explanation';
import { formatDate } from '../../domain/calendarDate';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useToday } from '../deadlines/useToday';
import { ArticleChips } from '../law/ArticleChips';
import { formatStep, formatWarning } from './formatNotes';

interface ExplanationViewProps {
  calculatorId: CalculatorId;
  explanation: Explanation;
}

/** Shows a result's warnings, steps and articles, and the date of its data. */
export function ExplanationView({ calculatorId, explanation }: ExplanationViewProps) {
  const { t } = useTranslation('calculators');
  const today = useToday();
  const { dataDate, validUntilDate } = CALCULATOR_DATA_DATES[calculatorId];
  const [mainWarning, ...otherWarnings] = explanation.warnings;
  return (
    <Column gap="xl">
      {validUntilDate !== undefined && today > validUntilDate && (
        <Banner tone="warning" text={t('outdated', { date: formatDate(validUntilDate) })} />
      )}
      {mainWarning && <Banner tone="warning" text={formatWarning(t, mainWarning)} />}
      <Section title={t('sections.steps')} gap="md">
        {explanation.steps.map((step, index) => (
          <Row key={index} accessible style={styles.step}>
            <Text style={styles.stepNumber}>{index + 1}</Text>
            <Text style={styles.stepText}>{formatStep(t, step)}</Text>
          </Row>
        ))}
      </Section>
      {otherWarnings.length > 0 && (
        <Section title={t('sections.warnings')} gap="md">
          {otherWarnings.map(warning => (
            <Text key={warning.code}>{formatWarning(t, warning)}</Text>
          ))}
        </Section>
      )}
      <Section title={t('sections.articles')} gap="sm">
        <ArticleChips articleIds={explanation.articleIds} />
        <Text variant="caption" color="secondaryText">
          {t('dataDate', { date: formatDate(dataDate) })}
        </Text>
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: { minWidth: SPACING.lg, fontWeight: '700' },
  stepText: { flex: 1 },
});
