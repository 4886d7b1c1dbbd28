export const MAX_FILE_BYTE_COUNT = 15_000_000;
export const MAX_UNCOMPRESSED_BYTE_COUNT = 40_000_000;
/** Counts every stored cell, including empty cells with a style. */
export const MAX_CELL_COUNT = 200_000;
/** Excel's limit for the text of one cell. */
export const MAX_TEXT_LENGTH = 32_767;

export interface ImportFailure {
  error:
    | 'damaged'
    | 'password-protected'
    | 'unsupported-format'
    | 'too-large'
    | 'too-many-cells'
    | 'wrong-encoding'
    | 'unclosed-quote'
    | 'text-too-long';
  /** One-based; present for errors in one row of a CSV file. */
  rowNumber?: number;
}
