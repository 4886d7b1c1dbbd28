import type { Message } from '../../../database/conversations';
import type { Exchange } from './AnswerGenerator';

const MAX_TITLE_LENGTH = 80;

/** Returns the start of a conversation's first question, on one line and cut between words. */
export function createTitle(question: string): string {
  const characters = [...question.trim().replace(/\s+/g, ' ')];
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${title.replace(/ \S*$/, '')}…` : title;
}

/** Returns the messages before firstExcludedMessage, or all of them without one. */
export function selectMessagesBefore(
  messages: Message[],
  firstExcludedMessage?: Message,
): Message[] {
  const endSequenceNumber = firstExcludedMessage?.sequenceNumber ?? Infinity;
  return messages.filter(message => message.sequenceNumber < endSequenceNumber);
}

/** Returns each question that received text as its answer. */
export function listExchanges(messages: readonly Message[]): Exchange[] {
  return messages.flatMap((question, index) => {
    const answer = messages[index + 1];
    return question.role === 'user' && answer?.role === 'assistant' && answer.text !== ''
      ? { questionId: question.id, question: question.text, answer: answer.text }
      : [];
  });
}
