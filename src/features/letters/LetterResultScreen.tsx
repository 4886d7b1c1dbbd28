import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LETTER_FORM_TEXTS } from '../../../content/letters/formTexts';
import { DeadlineResultView } from '../../common/deadlines/DeadlineResultView';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { StoredDocument } from '../../database/documents';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { parseForm } from '../../domain/forms/parseForm';
import { analyzeLetter } from '../../domain/letters/analyzeLetter';
import { findSpecialCase } from '../../domain/letters/findSpecialCase';
import { createCalculatorPrefill, createReplyPrefill } from '../../domain/letters/prefill';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ExplanationSection } from './ExplanationSection';
import { Guidance } from './Guidance';
import { getLetterDeadline, LETTER_FIELDS, type LetterValues } from './letterForm';
import { ReplyButton } from './ReplyButton';

export function LetterResultScreen({
  documentId,
  inputs,
}: {
  documentId: string;
  inputs: FormInputs;
}) {
  const { values } = parseForm({ fields: LETTER_FIELDS }, inputs);
  if (!values)
    throw new Error('The route letterResult requires inputs that parse against LETTER_FIELDS');
  return (
    <DocumentLoader documentId={documentId}>
      {document => <LetterResult document={document} values={values} />}
    </DocumentLoader>
  );
}

function LetterResult({ document, values }: { document: StoredDocument; values: LetterValues }) {
  const { t } = useTranslation('letters');
  const localizeText = useTextLocalizer();
  const { openRoute } = useNavigation();
  const analysis = useMemo(() => analyzeLetter(document.body), [document.body]);
  const specialCase = findSpecialCase(analysis, values.letterType);
  const guidanceId = specialCase ?? values.letterType;
  // An objection under OR 336b needs a notice period, which a summary dismissal lacks.
  const deadline = specialCase === 'summaryDismissal' ? null : getLetterDeadline(analysis, values);
  const reply = specialCase ? null : createReplyPrefill(values, analysis.details);
  const calculator = createCalculatorPrefill(values, analysis.details, specialCase);
  const title = localizeText(LETTER_FORM_TEXTS.letterTypes[values.letterType]);
  const meaning = t(`guidance.${guidanceId}.meaning`);

  const advice = (
    <>
      <Guidance guidanceId={guidanceId} />
      {calculator && (
        <Button
          variant="secondary"
          icon="calculator"
          label={t(`result.calculators.${calculator.calculatorId}`)}
          onPress={() => openRoute({ name: 'legalCalculator', ...calculator })}
        />
      )}
      <ExplanationSection document={document} facts={`${title}. ${meaning}`} />
    </>
  );
  return (
    <Screen
      title={title}
      footer={reply && <ReplyButton reply={reply} details={analysis.details} />}
    >
      <Text>{meaning}</Text>
      {deadline ? (
        <DeadlineResultView {...deadline} documentId={document.id}>
          {advice}
        </DeadlineResultView>
      ) : (
        advice
      )}
      <Text variant="caption" color="secondaryText">
        {t('result.notice')}
      </Text>
    </Screen>
  );
}
