/** Logs the type and stack of error. Its message is left out, because it can quote user text. */
export function logError(error: unknown): void {
  console.warn(error instanceof Error ? error.stack?.replace(error.message, '') : typeof error);
}
