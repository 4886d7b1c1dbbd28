import { z } from 'zod';
import { createSlide, joinLines, type Slide } from '../../../domain/presentation/Presentation';
import { generateJson } from '../../../inference/generateJson';
import type { LanguageModel } from '../../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../../inference/quoteUntrustedText';
import { splitText } from '../../../inference/splitText';

/** About the transcript of a 90-minute meeting. */
export const MAX_SOURCE_LENGTH = 80_000;

const MAX_OUTPUT_TOKEN_COUNT = 1_600;
/** Reserved for the system prompt and the chat template. */
const INSTRUCTION_TOKEN_COUNT = 350;
const MAX_BULLET_COUNT = 5;
const MAX_SLIDE_COUNTS = { singlePart: 6, eachOfSeveralParts: 3 };

const TASK_PROMPTS = {
  topic:
    'Draft a short presentation on the quoted topic. State no figure, date or article of law that the topic does not give.',
  document: 'Summarise the quoted document as presentation slides. Use only facts that it states.',
};

export interface DraftRequest {
  sourceKind: keyof typeof TASK_PROMPTS;
  text: string;
  signal: AbortSignal;
  /** Receives an estimate from 0 to 1. */
  onProgress: (fraction: number) => void;
}

function createDraftSchema(maxSlideCount: number) {
  const slideSchema = z.object({
    heading: z.string(),
    bullets: z.array(z.string()).min(1).max(MAX_BULLET_COUNT),
    notes: z.string(),
  });
  return z.object({ title: z.string(), slides: z.array(slideSchema).min(1).max(maxSlideCount) });
}

function createSystemPrompt(sourceKind: DraftRequest['sourceKind'], maxSlideCount: number): string {
  return [
    TASK_PROMPTS[sourceKind],
    'Write in the language of the quoted text, without Markdown.',
    `Answer as JSON: a short "title" and at most ${maxSlideCount} "slides", each with a "heading",`,
    'three or four "bullets" of at most ten words, and "notes": two sentences for the speaker to say.',
    QUOTED_TEXT_RULE,
  ].join(' ');
}

/**
 * Returns a title slide and the drafted slides, or null if signal stops the generation. A text that
 * exceeds the context is drafted part by part, so that its end is not dropped.
 */
export async function generateSlides(
  languageModel: LanguageModel,
  { sourceKind, text, signal, onProgress }: DraftRequest,
): Promise<Slide[] | null> {
  const contextTokenCount = await languageModel.getContextTokenCount();
  const maxOutputTokenCount = Math.min(MAX_OUTPUT_TOKEN_COUNT, Math.floor(contextTokenCount / 2));
  const partTokenCount = contextTokenCount - maxOutputTokenCount - INSTRUCTION_TOKEN_COUNT;
  const parts = await splitText(languageModel, text, partTokenCount);
  const maxSlideCount =
    parts.length === 1 ? MAX_SLIDE_COUNTS.singlePart : MAX_SLIDE_COUNTS.eachOfSeveralParts;

  const slides: Slide[] = [];
  for (const [partIndex, part] of parts.entries()) {
    const draft = await generateJson(languageModel, createDraftSchema(maxSlideCount), {
      messages: [
        { role: 'system', content: createSystemPrompt(sourceKind, maxSlideCount) },
        { role: 'user', content: quoteUntrustedText(part) },
      ],
      maxOutputTokenCount,
      signal,
      onText(json) {
        const draftedSlideCount = json.split('"notes"').length - 1;
        onProgress((partIndex + draftedSlideCount / maxSlideCount) / parts.length);
      },
    });
    if (!draft) return null;
    if (partIndex === 0)
      slides.push(createSlide({ layout: 'title', title: normalizeLine(draft.title) }));
    for (const { heading, bullets, notes } of draft.slides) {
      const bulletText = joinLines(bullets.map(normalizeLine));
      slides.push(
        createSlide({
          title: normalizeLine(heading),
          text: bulletText,
          notes: normalizeLine(notes),
        }),
      );
    }
  }
  return slides;
}

/** Swiss spelling has no ß. */
function normalizeLine(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/ß/g, 'ss').trim();
}
