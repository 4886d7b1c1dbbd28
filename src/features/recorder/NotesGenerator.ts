import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import {
  mergeNotes,
  type Notes,
  notesSchema,
  removeUnsupportedDetails,
} from '../../domain/recording/notes';
import { generateJson } from '../../inference/generateJson';
import { InferenceError } from '../../inference/InferenceError';
import type { GenerationRequest, LanguageModel } from '../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../inference/quoteUntrustedText';
import { splitText } from '../../inference/splitText';
import type { PartProgress } from './PartProgress';

const OUTPUT_TOKEN_COUNT = 800;
/** Covers the instructions and the chat template. */
const INSTRUCTION_TOKEN_COUNT = 300;
/** A small model overlooks tasks in a longer part, even if its context would hold it. */
const MAX_PART_TOKEN_COUNT = 2400;

const PART_INSTRUCTION = `You take notes from an excerpt of an automatic transcript. Use only what it says. Answer in JSON.
summary: two or three sentences.
decisions: what was agreed, not what was only proposed. Empty if there is none.
tasks: what someone has to do. Copy owner and dueDate exactly as they are said, or leave them empty.`;
const SUMMARY_INSTRUCTION =
  'These are summaries of consecutive excerpts of one recording. Combine them into one summary of at most eight sentences. Use only what they say. Answer in JSON.';

interface NotesRequest {
  /** The language of the notes, which can differ from the spoken language. */
  language: Language;
  signal: AbortSignal;
  onProgress: (progress: PartProgress) => void;
}

/** Builds notes part by part. After a stop or a failure, the next call reuses the finished parts. */
export class NotesGenerator {
  private readonly notesByPartKey = new Map<string, Notes>();

  constructor(private readonly languageModel: LanguageModel) {}

  /** Resolves to null when request.signal aborts. */
  async generateNotes(transcriptText: string, request: NotesRequest): Promise<Notes | null> {
    const parts = await this.splitIntoParts(transcriptText);
    const needsCombinedSummary = parts.length > 1;
    const partCount = parts.length + (needsCombinedSummary ? 1 : 0);
    const partNotes: Notes[] = [];
    for (const [partIndex, part] of parts.entries()) {
      request.onProgress({ partIndex, partCount });
      const partKey = `${request.language} ${part}`;
      const notes =
        this.notesByPartKey.get(partKey) ?? (await this.extractNotesWithRetry(part, request));
      if (notes === null) return null;
      this.notesByPartKey.set(partKey, notes);
      partNotes.push(notes);
    }
    // Code merges the decisions and tasks, so that the last step cannot drop one.
    const mergedNotes = mergeNotes(partNotes);
    if (!needsCombinedSummary) return mergedNotes;
    request.onProgress({ partIndex: parts.length, partCount });
    const summary = await this.combineSummaries(mergedNotes.summary, request);
    return summary === null ? null : { ...mergedNotes, summary };
  }

  private async splitIntoParts(text: string): Promise<string[]> {
    const contextTokenCount = await this.languageModel.getContextTokenCount();
    const freeTokenCount = contextTokenCount - OUTPUT_TOKEN_COUNT - INSTRUCTION_TOKEN_COUNT;
    return splitText(this.languageModel, text, Math.min(freeTokenCount, MAX_PART_TOKEN_COUNT));
  }

  /** A part with many tasks can exceed OUTPUT_TOKEN_COUNT. It is then processed in smaller pieces. */
  private async extractNotesWithRetry(part: string, request: NotesRequest): Promise<Notes | null> {
    try {
      return await this.extractNotes(part, request);
    } catch (error) {
      if (!(error instanceof InferenceError && error.code === 'invalid-output')) throw error;
    }
    const halfTokenCount = Math.ceil((await this.languageModel.countTokens(part)) / 2);
    const pieceNotes: Notes[] = [];
    for (const piece of await splitText(this.languageModel, part, halfTokenCount)) {
      const notes = await this.extractNotes(piece, request);
      if (notes === null) return null;
      pieceNotes.push(notes);
    }
    return mergeNotes(pieceNotes);
  }

  private async extractNotes(text: string, request: NotesRequest): Promise<Notes | null> {
    const notes = await generateJson(
      this.languageModel,
      notesSchema,
      createGenerationRequest(PART_INSTRUCTION, text, request),
    );
    return notes && removeUnsupportedDetails(notes, text);
  }

  private async combineSummaries(summaries: string, request: NotesRequest): Promise<string | null> {
    const paragraphs: string[] = [];
    for (const part of await this.splitIntoParts(summaries)) {
      const result = await generateJson(
        this.languageModel,
        notesSchema.pick({ summary: true }),
        createGenerationRequest(SUMMARY_INSTRUCTION, part, request),
      );
      if (result === null) return null;
      paragraphs.push(result.summary);
    }
    return paragraphs.join('\n\n');
  }
}

function createGenerationRequest(
  instruction: string,
  text: string,
  { language, signal }: NotesRequest,
): GenerationRequest {
  const languageRule = `Write in this language: ${LANGUAGE_NAMES[language]} (${language}).`;
  return {
    messages: [
      { role: 'system', content: [instruction, languageRule, QUOTED_TEXT_RULE].join('\n') },
      { role: 'user', content: quoteUntrustedText(text) },
    ],
    maxOutputTokenCount: OUTPUT_TOKEN_COUNT,
    signal,
  };
}
