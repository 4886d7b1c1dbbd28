export type LettersRoute =
  /** Explains the letter in a stored document; without documentId, it first asks for a letter. */
  { name: 'letterAssistant'; documentId?: string };
