import { z } from 'zod';
import { foldText } from '../text/foldText';

/** An empty string means that the document does not state the value. */
export const keyDetailsSchema = z.object({
  sender: z.string().max(120),
  date: z.string().max(40),
  subject: z.string().max(160),
  amounts: z.array(z.object({ label: z.string().max(60), amount: z.string().max(30) })).max(6),
  iban: z.string().max(42),
  requestedAction: z.string().max(400),
});

export type KeyDetails = z.infer<typeof keyDetailsSchema>;

/** A number or numeric date with its inner punctuation, or a word. */
const TOKEN_PATTERN = /\d+(?:[.,/-]\d+)*|\p{L}+/gu;
const GROUP_SEPARATOR_PATTERN = /(\d)['’‘`´\u00a0\u202f ](?=\d{3}(?!\d))/g;
const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

/** Returns the tokens of text between single spaces, so that a substring search matches whole tokens. */
function joinTokens(text: string): string {
  const tokens = foldText(text).replace(GROUP_SEPARATOR_PATTERN, '$1').match(TOKEN_PATTERN) ?? [];
  return ` ${tokens.map(token => token.replace(',', '.').replace(/^(\d+)\.00$/, '$1')).join(' ')} `;
}

/** Returns the numbers of text, each date with a month name ("5. Januar 2027") as one entry. */
function listFigures(text: string): string[] {
  return joinTokens(text).match(/\b\d{1,2} (?:er )?\p{L}+ (?:19|20)\d\d\b|\d\S*/gu) ?? [];
}

/**
 * Removes each date, amount and IBAN that documentText does not contain. A sender, subject, label
 * or requested action with such a figure is removed whole.
 */
export function removeUnsupportedDetails(details: KeyDetails, documentText: string): KeyDetails {
  const documentTokens = joinTokens(documentText);
  const isQuoted = (value: string) =>
    /\d/.test(value) && documentTokens.includes(joinTokens(value));
  const checkWording = (text: string) => (listFigures(text).every(isQuoted) ? text.trim() : '');
  const iban = details.iban.replace(/\s/g, '').toUpperCase();
  const hasIban =
    IBAN_PATTERN.test(iban) &&
    new RegExp(`${[...iban].join('\\s*')}(?! ?\\d)`, 'i').test(documentText);
  return {
    sender: checkWording(details.sender),
    date: isQuoted(details.date) ? details.date : '',
    subject: checkWording(details.subject),
    amounts: details.amounts
      .filter(({ amount }) => isQuoted(amount))
      .map(({ label, amount }) => ({ label: checkWording(label), amount })),
    iban: hasIban ? details.iban : '',
    requestedAction: checkWording(details.requestedAction),
  };
}
