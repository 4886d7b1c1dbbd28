import { EXPERTS, type ExpertId, SHARED_RULES } from '../../../../content/experts/experts';
import type { VersionCode } from '../../../database/conversations';
import { type CalendarDate, formatDate } from '../../../domain/calendarDate';
import type { PromptMessage } from '../../../inference/LanguageModel';

/** A source text in the prompt. */
export interface Passage {
  /** How the answer cites the passage, as in "Art. 269d OR". */
  label: string;
  text: string;
  /** Set on a passage of the law. */
  articleId?: string;
  /** What the user is told about the version of that article. */
  versionCodes?: VersionCode[];
}

export interface Turn {
  passages: Passage[];
  question: string;
  /** Instructions for this question only. */
  notes: string[];
}

export interface AnsweredTurn extends Turn {
  questionId: string;
  answer: string;
}

export function buildSystemPrompt(expertId: ExpertId, currentDate: CalendarDate): string {
  const dateNote = `Today is ${formatDate(currentDate)}.`;
  return [EXPERTS[expertId].systemPrompt, SHARED_RULES, dateNote].join('\n\n');
}

/**
 * Each turn adds only the passages that no earlier turn holds, and adds them before its question.
 * A prompt therefore starts with the previous prompt, and then with text that is known before Send.
 */
export function buildMessages(
  systemPrompt: string,
  history: readonly AnsweredTurn[],
  turn: Turn,
): PromptMessage[] {
  return [
    { role: 'system', content: systemPrompt },
    ...history.flatMap((answeredTurn, index): PromptMessage[] => [
      { role: 'user', content: formatTurn(answeredTurn, history.slice(0, index)) },
      { role: 'assistant', content: answeredTurn.answer },
    ]),
    { role: 'user', content: formatTurn(turn, history) },
  ];
}

export function includesPassage(passages: readonly Passage[], { label, text }: Passage): boolean {
  return passages.some(passage => passage.label === label && passage.text === text);
}

export function selectNewPassages(
  passages: readonly Passage[],
  history: readonly Turn[],
): Passage[] {
  return passages.filter(passage => !history.some(turn => includesPassage(turn.passages, passage)));
}

export function formatPassage({ label, text }: Passage): string {
  return `[${label}] ${text}\n\n`;
}

function formatTurn({ passages, question, notes }: Turn, history: readonly Turn[]): string {
  const sourceText = selectNewPassages(passages, history).map(formatPassage).join('');
  return question === '' ? sourceText : `${sourceText}Question: ${question}\n\n${notes.join(' ')}`;
}
