export type InferenceErrorCode = 'model-load-failed' | 'prompt-too-long' | 'invalid-output';

/** A failure of the language model that the UI explains by its code. */
export class InferenceError extends Error {
  constructor(
    readonly code: InferenceErrorCode,
    message: string,
  ) {
    super(message);
  }
}
