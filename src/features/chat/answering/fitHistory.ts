import type { LanguageModel } from '../../../inference/LanguageModel';
import { type AnsweredTurn, buildMessages, type Turn } from './buildPrompt';

/** Enough for 200 words of Russian, the most expensive of the six languages. */
export const RESERVED_OUTPUT_TOKEN_COUNT = 640;
/** An upper bound for the role markers that a chat template adds to a message. */
const MESSAGE_OVERHEAD_TOKEN_COUNT = 8;

/** Returns what the prompt leaves of the context beside the answer. It is negative on overflow. */
export async function countFreeTokens(
  languageModel: LanguageModel,
  systemPrompt: string,
  history: readonly AnsweredTurn[],
  turn: Turn,
): Promise<number> {
  const maxTokenCount = (await languageModel.getContextTokenCount()) - RESERVED_OUTPUT_TOKEN_COUNT;
  const contents = buildMessages(systemPrompt, history, turn).map(message => message.content);
  const contentTokenCount = await languageModel.countTokens(contents.join('\n'));
  return maxTokenCount - contentTokenCount - contents.length * MESSAGE_OVERHEAD_TOKEN_COUNT;
}

/**
 * Returns history unchanged while the prompt fits the context. Otherwise it drops all earlier
 * passages, then the oldest turns. Any change invalidates the KV cache, so it frees half of the
 * history's budget at once, which lets the next turns be appended again.
 */
export async function fitHistory(
  languageModel: LanguageModel,
  systemPrompt: string,
  history: AnsweredTurn[],
  turn: Turn,
): Promise<AnsweredTurn[]> {
  if (history.length === 0) return history;
  const countRemainingTokens = (turns: AnsweredTurn[]) =>
    countFreeTokens(languageModel, systemPrompt, turns, turn);

  if ((await countRemainingTokens(history)) >= 0) return history;
  const historyBudget = await countRemainingTokens([]);
  let keptTurns: AnsweredTurn[] = [];
  for (const answeredTurn of [...history].reverse()) {
    const turns = [{ ...answeredTurn, passages: [], notes: [] }, ...keptTurns];
    const minFreeTokenCount = keptTurns.length === 0 ? 0 : historyBudget / 2;
    if ((await countRemainingTokens(turns)) < minFreeTokenCount) break;
    keptTurns = turns;
  }
  return keptTurns;
}
