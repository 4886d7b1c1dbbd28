/** The confirmation word is DELETE in every UI language. Keyboards add spaces and change case. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === 'DELETE';
}
