import type { FormInputs } from '../../domain/forms/FormDefinition';

export type LettersRoute =
  /** Explains the letter in a stored document; without documentId, it first asks for a letter. */
  | { name: 'letterAssistant'; documentId?: string }
  | { name: 'letterText' }
  /** inputs are those of the confirmation form, which has validated them. */
  | { name: 'letterResult'; documentId: string; inputs: FormInputs };
