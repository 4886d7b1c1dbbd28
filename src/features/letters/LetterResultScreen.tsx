import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LETTER_FORM_TEXTS } from '../../../content/letters/formTexts';
import { DeadlineResultView } from '../../common/deadlines/DeadlineResultView';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { getTemplateRoute } from '../../common/documents/getTemplateRoute';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import { useTask } from '../../common/useTask';
import type { StoredDocument } from '../../database/documents';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { parseForm } from '../../domain/forms/parseForm';
import { analyzeLetter } from '../../domain/letters/analyzeLetter';
import { findSpecialCase } from '../../domain/letters/findSpecialCase';
import {
  type CalculatorPrefill,
  createCalculatorPrefill,
  createReplyPrefill,
  type ReplyPrefill,
} from '../../domain/letters/prefill';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ExplanationSection } from './ExplanationSection';
import { Guidance } from './Guidance';
import {
  getLetterDeadline,
  isEndDateEstimated,
  LETTER_FIELDS,
  type LetterValues,
} from './letterForm';
import { loadReplyInputs } from './loadReplyInputs';

export function LetterResultScreen({
  documentId,
  inputs,
}: {
  documentId: string;
  inputs: FormInputs;
}) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <LetterResult document={document} inputs={inputs} />}
    </DocumentLoader>
  );
}

function parseLetterInputs(inputs: FormInputs): LetterValues {
  const { values } = parseForm({ fields: LETTER_FIELDS }, inputs);
  if (!values)
    throw new Error('The route letterResult requires inputs that parse against LETTER_FIELDS');
  return values;
}

function LetterResult({ document, inputs }: { document: StoredDocument; inputs: FormInputs }) {
  const { t } = useTranslation('letters');
  const localizeText = useTextLocalizer();
  const { openRoute } = useNavigation();
  const { database } = useServices();
  const { runTask } = useTask();
  const values = parseLetterInputs(inputs);
  const analysis = useMemo(() => analyzeLetter(document.body), [document.body]);
  const specialCase = findSpecialCase(analysis, values.letterType);
  const guidanceId = specialCase ?? values.letterType;
  // An objection under OR 336b needs a notice period, which a summary dismissal lacks.
  const deadline = specialCase === 'summaryDismissal' ? null : getLetterDeadline(analysis, values);
  // A reply must not quote an estimate as the end date that the employer stated.
  const answers = isEndDateEstimated(analysis, inputs)
    ? { ...values, employmentEndDate: undefined }
    : values;
  const reply = specialCase ? null : createReplyPrefill(answers, analysis.details);
  const calculator = createCalculatorPrefill(answers, analysis.details, specialCase);
  const title = localizeText(LETTER_FORM_TEXTS.letterTypes[values.letterType]);
  const meaning = t(`guidance.${guidanceId}.meaning`);

  async function openReply(prefill: ReplyPrefill) {
    const replyInputs = await loadReplyInputs(database, prefill, analysis.details);
    openRoute(getTemplateRoute(prefill.templateId, replyInputs));
  }

  async function openCalculator(prefill: CalculatorPrefill) {
    const replyInputs = reply ? await loadReplyInputs(database, reply, analysis.details) : {};
    openRoute({ name: 'legalCalculator', ...prefill, replyInputs });
  }

  const advice = (
    <>
      {calculator && (
        <Button
          variant="secondary"
          icon="calculator"
          label={t(`result.calculators.${calculator.calculatorId}`)}
          onPress={() => void runTask(() => openCalculator(calculator))}
        />
      )}
      <Guidance guidanceId={guidanceId} />
      <ExplanationSection document={document} facts={`${title}. ${meaning}`} />
    </>
  );
  return (
    <Screen
      title={title}
      footer={
        reply && (
          <Button label={t('result.reply')} onPress={() => void runTask(() => openReply(reply))} />
        )
      }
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
