import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/deadlines/useToday';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import type { StoredDocument } from '../../database/documents';
import { createInputs } from '../../domain/forms/formInputs';
import { analyzeLetter } from '../../domain/letters/analyzeLetter';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { DetailList } from './DetailList';
import { createLetterForm, isEndDateEstimated, suggestInputs } from './letterForm';
import { ReceiptDateChips } from './ReceiptDateChips';
import { TypeChoice } from './TypeChoice';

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

  function renderFieldAction(_field: unknown, path: string) {
    if (path === 'letterType' && analysis.alternativeType) {
      return <TypeChoice letterTypes={[analysis.letterType, analysis.alternativeType]} />;
    }
    if (path === 'employmentEndDate' && isEndDateEstimated(analysis, form.inputs)) {
      return <Banner tone="warning" text={t('confirmation.estimatedEndDate')} />;
    }
    if (path === 'letterDate' && !analysis.details.letterDate && !analysis.details.isRepeated) {
      return <Banner tone="warning" text={t('confirmation.missingDate')} />;
    }
    // "Received today" would refer to the copy, not to the original.
    if (analysis.details.isRepeated) {
      return (
        path === 'receiptMethod' && <Banner tone="warning" text={t('confirmation.repeated')} />
      );
    }
    return <ReceiptDateChips path={path} />;
  }

  return (
    <DefinedFormScreen
      title={t('confirmation.title')}
      form={form}
      submitLabel={t('confirmation.submit')}
      introduction={
        analysis.letterType === 'other' && !analysis.alternativeType ? (
          <Banner text={t('confirmation.unrecognized')} />
        ) : (
          <Text color="secondaryText">{t('confirmation.text')}</Text>
        )
      }
      renderFieldAction={renderFieldAction}
    >
      <DetailList
        details={analysis.details}
        isRentIncrease={form.inputs.letterType === 'rent-increase'}
      />
    </DefinedFormScreen>
  );
}
