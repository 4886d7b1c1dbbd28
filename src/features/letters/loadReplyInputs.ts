import type { AppDatabase } from '../../database/AppDatabase';
import { getSenderProfile } from '../../database/contacts';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import type { LetterDetails } from '../../domain/letters/analyzeLetter';
import type { ReplyPrefill } from '../../domain/letters/prefill';

/** Adds the language of the letter to reply and, without a sender profile, its addressee as the sender. */
export async function loadReplyInputs(
  database: AppDatabase,
  reply: ReplyPrefill,
  { addressee, language }: LetterDetails,
): Promise<FormInputs> {
  const hasProfile = (await getSenderProfile(database)).name !== '';
  const senderInputs = hasProfile ? {} : { sender: addressee, signingPlace: addressee?.town };
  return { ...reply.initialValues, ...senderInputs, documentLanguage: language };
}
