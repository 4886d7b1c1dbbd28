import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/deadlines/useToday';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { createInputs } from '../../domain/forms/formInputs';
import type { CalculatorParams } from '../../navigation/routes/calculators';
import { useNavigation } from '../../navigation/useNavigation';
import { CALCULATORS } from './definitions';

interface CalculatorFormScreenProps extends CalculatorParams {
  initialValues?: FormInputs;
}

export function CalculatorFormScreen({
  calculatorId,
  replyInputs,
  initialValues,
}: CalculatorFormScreenProps) {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const today = useToday();
  const definition = CALCULATORS[calculatorId].form;
  const form = useForm({
    definition,
    initialInputs: createInputs(definition.fields, { today }, initialValues),
    onSubmit: values =>
      navigation.openRoute({ name: 'calculatorResult', calculatorId, replyInputs, values }),
  });
  useDiscardGuard(form.formik.dirty && form.formik.submitCount === 0);
  return (
    <DefinedFormScreen
      title={t(`titles.${calculatorId}`)}
      form={form}
      submitLabel={t('calculate')}
    />
  );
}
