import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/deadlines/useToday';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import type { StoredDocument } from '../../database/documents';
import { createInputs } from '../../domain/forms/formInputs';
import { analyzeLetter } from '../../domain/letters/analyzeLetter';
import { getEmploymentEndDate } from '../../domain/letters/letterDeadline';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { DetailList } from './DetailList';
import { createLetterForm, suggestInputs } from './letterForm';
import { ReceiptDateChips } from './ReceiptDateChips';

export function ConfirmationScreen({ document }: { document: StoredDocument }) {
  const { t } = useTranslation('letters');
  const { openRoute } = useNavigation();
  const today = useToday();
  const analysis = useMemo(() => analyzeLetter(document.body), [document.body]);
  const suggestedInputs = useMemo(() => suggestInputs(analysis), [analysis]);
  const definition = useMemo(() => createLetterForm(today), [today]);
  const form = useForm({
    definition,
    initialInputs: createInputs(definition.fields, { today }, suggestedInputs),
    onSubmit: (_values, inputs) =>
      openRoute({ name: 'letterResult', documentId: document.id, inputs }),
  });
  const isEndDateEstimated =
    getEmploymentEndDate(analysis) !== analysis.details.statedEndDate &&
    form.inputs.employmentEndDate === suggestedInputs.employmentEndDate;

  return (
    <DefinedFormScreen
      title={t('confirmation.title')}
      form={form}
      submitLabel={t('confirmation.submit')}
      introduction={
        analysis.letterType === 'other' ? (
          <Banner text={t('confirmation.unrecognized')} />
        ) : (
          <Text color="secondaryText">{t('confirmation.text')}</Text>
        )
      }
      renderFieldAction={(_field, path) =>
        path === 'employmentEndDate' && isEndDateEstimated ? (
          <Banner tone="warning" text={t('confirmation.estimatedEndDate')} />
        ) : (
          <ReceiptDateChips path={path} />
        )
      }
    >
      <DetailList
        details={analysis.details}
        isRentIncrease={form.inputs.letterType === 'rent-increase'}
      />
    </DefinedFormScreen>
  );
}
