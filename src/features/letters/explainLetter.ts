import { findUnsupportedDecisions } from '../../domain/citations/courtDecisions';
import { findUnsupportedFigures } from '../../domain/figures/findUnsupportedFigures';
import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import { repairOcrText } from '../../domain/letters/normalizeOcrText';
import { MAX_LETTER_LENGTH } from '../../domain/letters/parseLetterText';
import { type DateMention, findDates } from '../../domain/translation/findDates';
import type { GenerationRequest } from '../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../inference/quoteUntrustedText';
import { splitText } from '../../inference/splitText';
import type { Services } from '../../services/Services';

const MAX_OUTPUT_TOKEN_COUNT = 500;
/** Covers the chat template and the quotation marks. */
const TEMPLATE_TOKEN_COUNT = 64;

interface ExplanationRequest extends Pick<GenerationRequest, 'signal' | 'onText'> {
  letterText: string;
  /** What the result screen states, which the model must not contradict. */
  facts: string;
  language: Language;
}

export interface LetterExplanation {
  text: string;
  unsupportedFigures: string[];
  unverifiedCitations: string[];
  unsupportedDecisions: string[];
  /** True if the model read only the beginning of the letter or did not finish. */
  isPartial: boolean;
}

export async function explainLetter(
  { languageModel, lawLibrary }: Pick<Services, 'languageModel' | 'lawLibrary'>,
  { letterText, facts, language, signal, onText }: ExplanationRequest,
): Promise<LetterExplanation> {
  const instructions = createInstructions(facts, language);
  const reservedTokenCount =
    (await languageModel.countTokens(instructions)) + MAX_OUTPUT_TOKEN_COUNT + TEMPLATE_TOKEN_COUNT;
  const maxLetterTokenCount = (await languageModel.getContextTokenCount()) - reservedTokenCount;
  const [firstPart = ''] = await splitText(
    languageModel,
    letterText.slice(0, MAX_LETTER_LENGTH),
    maxLetterTokenCount,
  );
  const { text, finishReason } = await languageModel.generateText({
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: quoteUntrustedText(firstPart) },
    ],
    maxOutputTokenCount: MAX_OUTPUT_TOKEN_COUNT,
    signal,
    onText,
  });
  const sourceTexts = [repairOcrText(firstPart), facts];
  return {
    text,
    unsupportedFigures: [
      ...findUnsupportedFigures(text, sourceTexts),
      ...findUnsupportedDates(text, sourceTexts),
    ],
    unverifiedCitations: (await lawLibrary.checkCitations(text, [])).unverifiedCitations,
    unsupportedDecisions: findUnsupportedDecisions(text, sourceTexts),
    isPartial: firstPart.length < letterText.length || finishReason !== 'completed',
  };
}

function createInstructions(facts: string, language: Language): string {
  return `Explain the quoted Swiss letter to its recipient, who is not a lawyer.
In at most six short sentences, say who wrote it, what they state or demand, the amounts, and the reason that they give.
Use only the letter and the facts below. Copy amounts exactly and write dates as DD.MM.YYYY. Never calculate a deadline.
${QUOTED_TEXT_RULE}
Facts: ${facts}
Write only in this language: ${LANGUAGE_NAMES[language]} (${language}).`;
}

function findUnsupportedDates(text: string, sourceTexts: string[]): string[] {
  const sourceDates = sourceTexts.flatMap(sourceText => findDates(sourceText).dates);
  const isSupported = ({ day, month, year }: DateMention) =>
    sourceDates.some(
      date => date.day === day && date.month === month && (year === null || date.year === year),
    );
  return findDates(text)
    .dates.filter(date => !isSupported(date))
    .map(date => date.text);
}
