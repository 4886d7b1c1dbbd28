import { z } from 'zod';

export const ARCHIVE_FORMAT = 'swiss-legal-ai-export';
export const ARCHIVE_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** The fields that every format version keeps, so that an older app recognises a newer archive. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  formatVersion: z.number(),
  schemaVersion: z.number(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  /** ISO 8601. */
  createdAt: z.string(),
  /** By table name. */
  rowCounts: z.record(z.string(), z.number()),
  /** Each is both an entry name and a path in the data directory. */
  filePaths: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type ArchiveFailure =
  | { code: 'damaged' | 'foreign' | 'newer' }
  | { code: 'insufficient-storage'; requiredByteCount: number };

export function getTableEntryName(tableName: string): string {
  return `data/${tableName}.jsonl`;
}
