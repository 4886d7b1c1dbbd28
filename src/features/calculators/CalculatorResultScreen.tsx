import { useTranslation } from 'react-i18next';
import { RefusalNotice } from '../../common/calculators/RefusalNotice';
import { DeadlineResultView } from '../../common/deadlines/DeadlineResultView';
import { getTemplateRoute } from '../../common/documents/getTemplateRoute';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { UnknownValues } from '../../domain/forms/condition';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import type { CalculatorParams } from '../../navigation/routes/calculators';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CALCULATORS } from './definitions';
import { FigureList } from './FigureList';
import { listAnswers } from './formatValues';
import { SummaryView } from './SummaryView';
import { createTemplateInputs, type TemplateLink } from './templateLinks';

interface CalculatorResultScreenProps extends CalculatorParams {
  values: UnknownValues;
}

export function CalculatorResultScreen({
  calculatorId,
  replyInputs,
  values,
}: CalculatorResultScreenProps) {
  const { t } = useTranslation('calculators');
  const { t: translateCommon } = useTranslation('common');
  const localizeText = useTextLocalizer();
  const navigation = useNavigation();
  const { form, getOutcome } = CALCULATORS[calculatorId];
  const outcome = getOutcome(values, t);
  const template = outcome.status === 'unsupported' ? undefined : outcome.template;
  const alternativeTemplate =
    outcome.status === 'summary' ? outcome.alternativeTemplate : undefined;

  function getTemplateButtonProps(link: TemplateLink, baseInputs?: FormInputs) {
    const inputs = { ...baseInputs, ...createTemplateInputs(link, form.fields, values) };
    return {
      label: t(`templates.${link.templateId}`),
      onPress: () => navigation.openRoute(getTemplateRoute(link.templateId, inputs)),
    };
  }

  return (
    <Screen
      title={t(`titles.${calculatorId}`)}
      footer={template && <Button {...getTemplateButtonProps(template, replyInputs)} />}
    >
      {outcome.status === 'unsupported' && <RefusalNotice reason={outcome.reason} />}
      {outcome.status === 'summary' && (
        <SummaryView calculatorId={calculatorId} summary={outcome} />
      )}
      {outcome.status === 'deadline' && (
        <DeadlineResultView deadlineType={outcome.deadlineType} result={outcome.result} />
      )}
      {alternativeTemplate && (
        <Button variant="secondary" {...getTemplateButtonProps(alternativeTemplate)} />
      )}
      <Section title={t('sections.inputs')} gap="md">
        <FigureList
          figures={listAnswers(form.fields, values, {
            localizeText,
            yesText: translateCommon('yes'),
          })}
        />
        <Button
          variant="link"
          icon="pencil"
          label={t('changeInputs')}
          onPress={() => navigation.goBack()}
        />
      </Section>
    </Screen>
  );
}
