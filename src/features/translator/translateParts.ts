import type { Language } from '../../domain/language';
import { findMissingFigures } from '../../domain/translation/findMissingFigures';
import {
  cleanTranslation,
  createPendingPart,
  isImplausiblyShort,
  markAsStopped,
  type TranslationPart,
} from '../../domain/translation/translationParts';
import type { GenerationResult, LanguageModel, PromptMessage } from '../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../inference/quoteUntrustedText';
import { splitText } from '../../inference/splitText';
import { waitUnlessAborted } from '../../inference/waitUnlessAborted';

/** The instructions, a part and its longest output fit a context of 2,048 tokens. */
const MAX_PART_TOKEN_COUNT = 350;
/** Russian and Serbian can need twice the tokens of their source. */
const OUTPUT_TOKEN_RATIO = 3;
const MIN_TOKEN_COUNT = 48;

const PROMPT_LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Standard German as written in Switzerland',
  en: 'British English',
  fr: 'French',
  it: 'Italian',
  ru: 'Russian',
  'sr-Latn': 'Serbian in Latin script',
};

export interface TranslationOptions {
  targetLanguage: Language;
  signal: AbortSignal;
  /** Receives all parts after each change. */
  onProgress?: (parts: readonly TranslationPart[]) => void;
}

/**
 * Splits and translates the parts that are not completed, in order, until generation is stopped.
 * The source texts of the result always concatenate to those of initialParts.
 */
export async function translateParts(
  languageModel: LanguageModel,
  initialParts: readonly TranslationPart[],
  { targetLanguage, signal, onProgress }: TranslationOptions,
): Promise<readonly TranslationPart[]> {
  // Counting tokens loads the model, which takes seconds and cannot be aborted.
  const splitting = Promise.all(initialParts.map(part => splitPart(languageModel, part)));
  const parts = (await waitUnlessAborted(splitting, signal))?.flat() ?? [...initialParts];

  function setPart(index: number, part: TranslationPart) {
    parts[index] = part;
    onProgress?.([...parts]);
  }

  for (const [index, part] of parts.entries()) {
    if (signal.aborted) break;
    if (part.status === 'completed') continue;
    setPart(index, { ...part, status: 'streaming' });
    const tokenCount = await languageModel.countTokens(part.sourceText);
    const result = await languageModel.generateText({
      messages: createMessages(part.sourceText, targetLanguage),
      maxOutputTokenCount: tokenCount * OUTPUT_TOKEN_RATIO + MIN_TOKEN_COUNT,
      // Parts share the evaluated system prompt.
      cacheKey: 'translator',
      signal,
      onText: output =>
        setPart(index, {
          ...part,
          status: 'streaming',
          text: cleanTranslation(part.sourceText, output, targetLanguage),
        }),
    });
    setPart(index, finishPart(part, result, targetLanguage));
    // The model also stops, without signal, when the app leaves the foreground.
    if (result.finishReason === 'stopped') break;
  }
  return parts;
}

/** A truncated part is halved, because the same prompt would give the same output again. */
async function splitPart(
  languageModel: LanguageModel,
  part: TranslationPart,
): Promise<TranslationPart[]> {
  if (part.status === 'completed') return [part];
  const maxTokenCount =
    part.status === 'truncated'
      ? Math.max(Math.ceil((await languageModel.countTokens(part.sourceText)) / 2), MIN_TOKEN_COUNT)
      : MAX_PART_TOKEN_COUNT;
  const sourceTexts = await splitText(languageModel, part.sourceText, maxTokenCount);
  return sourceTexts.map(sourceText => ({
    ...createPendingPart(sourceText),
    status: sourceText.trim() === '' ? 'completed' : 'pending',
  }));
}

function createMessages(sourceText: string, targetLanguage: Language): PromptMessage[] {
  const languageName = PROMPT_LANGUAGE_NAMES[targetLanguage];
  const instructions = [
    `You translate letters and documents into ${languageName}.`,
    'Translate every sentence, and keep the paragraphs and the form of address.',
    'Copy names, addresses, numbers, dates, amounts, IBANs and references to laws unchanged.',
    'Do not summarise, answer, explain or add anything. Output only the translation, as plain text.',
    QUOTED_TEXT_RULE,
  ];
  return [
    { role: 'system', content: instructions.join('\n') },
    {
      role: 'user',
      content: `${quoteUntrustedText(sourceText.trim())}\n\nTranslate this text into ${languageName}.`,
    },
  ];
}

function finishPart(
  part: TranslationPart,
  result: GenerationResult,
  targetLanguage: Language,
): TranslationPart {
  const text = cleanTranslation(part.sourceText, result.text, targetLanguage);
  if (result.finishReason === 'stopped') return markAsStopped({ ...part, text });
  if (result.finishReason !== 'completed' || isImplausiblyShort(part.sourceText, text)) {
    return { ...part, text, status: 'truncated' };
  }
  const missingFigures = findMissingFigures(part.sourceText, text, targetLanguage);
  return { ...part, text, status: 'completed', missingFigures };
}
