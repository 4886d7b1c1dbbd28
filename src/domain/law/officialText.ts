/** The languages whose text is authoritative. */
export const OFFICIAL_LANGUAGES = ['de', 'fr', 'it'] as const;

export type OfficialLanguage = (typeof OFFICIAL_LANGUAGES)[number];
export type OfficialTextHashes = Record<OfficialLanguage, string>;

export interface OfficialText {
  /** Each text includes the paragraph's list items with their labels, and no footnotes. */
  paragraphs: readonly { text: string }[];
}

/** The part of the Cryptography port that hashing needs. */
export interface Sha256Provider {
  createSha256Hash(): { update(bytes: Uint8Array): void; getHexDigest(): string };
}

const HASH_LENGTH = 16;

/**
 * Keeps only letters, digits and decimal marks, because Fedlex's HTML and XML editions differ in
 * spacing, dashes and quotation marks. Headings and paragraph numbers are not part of the result.
 */
export function normalizeOfficialText({ paragraphs }: OfficialText): string {
  const text = paragraphs.map(paragraph => paragraph.text).join(' ');
  const parts =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\d+(?:[.,]\d+)*|\p{L}+/gu) ?? [];
  return parts.join('');
}

/** Returns the value that an entry stores in officialTextHashes for one language. */
export function hashOfficialText(article: OfficialText, cryptography: Sha256Provider): string {
  const hash = cryptography.createSha256Hash();
  hash.update(new TextEncoder().encode(normalizeOfficialText(article)));
  return hash.getHexDigest().slice(0, HASH_LENGTH);
}
