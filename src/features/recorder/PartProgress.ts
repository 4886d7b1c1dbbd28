/** The part of a transcription or of the notes that is being processed. */
export interface PartProgress {
  partIndex: number;
  partCount: number;
}
