import type { Party } from '../party';

export interface Company {
  /** Nine digits, without CHE. */
  uid: string;
  /** The registered name and the legal address. */
  party: Party;
  cantonCode: string;
  status: 'active' | 'provisional' | 'deleted' | 'unknown';
  vatStatus: 'registered' | 'not-registered' | 'unknown';
}

export type CompanyQuery =
  { kind: 'name'; name: string } | { kind: 'uid'; uid: string } | { kind: 'invalid-uid' };

const UID_DIGITS = '(\\d{3})[\\s.-]?(\\d{3})[\\s.-]?(\\d{3})(?!\\d)';
const PREFIXED_UID_PATTERN = new RegExp(
  `\\bCHE[\\s.:\\u2010-\\u2015-]{0,3}(?:${UID_DIGITS}|\\d{3}\\.?\\d{3})`,
  'i',
);
const BARE_UID_PATTERN = new RegExp(`^${UID_DIGITS}$`);
const CHECK_DIGIT_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4];
/** The register returns nothing for a shorter name. */
const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 255;

function hasValidCheckDigit(uid: string): boolean {
  const sum = CHECK_DIGIT_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(uid[index]),
    0,
  );
  return uid.length === 9 && (11 - (sum % 11)) % 11 === Number(uid[8]);
}

/** Returns the query for a UID that text contains, or null if it contains none. */
export function findUidQuery(text: string): CompanyQuery | null {
  const match = PREFIXED_UID_PATTERN.exec(text) ?? BARE_UID_PATTERN.exec(text.trim());
  if (!match) return null;
  const uid = match.slice(1).join('');
  return hasValidCheckDigit(uid) ? { kind: 'uid', uid } : { kind: 'invalid-uid' };
}

/** Parses a typed company name or UID. Returns null for a name that is too short. */
export function parseCompanyInput(input: string): CompanyQuery | null {
  const name = input
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH);
  return findUidQuery(name) ?? (name.length < MIN_NAME_LENGTH ? null : { kind: 'name', name });
}

/** Formats uid as CHE-123.456.788. */
export function formatUid(uid: string): string {
  return `CHE-${uid.slice(0, 3)}.${uid.slice(3, 6)}.${uid.slice(6)}`;
}

export function getRegisterUrl(uid: string): string {
  return `https://www.uid.admin.ch/Detail.aspx?uid_id=${formatUid(uid)}`;
}
