export const MIN_PASSWORD_LENGTH = 6;

export interface NewPassword {
  password: string;
  repeatedPassword: string;
}

/** Keyboards encode "ü" as one code point or two; both must give the same hash. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function validateNewPassword(values: NewPassword): 'too-short' | 'mismatch' | null {
  const password = normalizePassword(values.password);
  if ([...password].length < MIN_PASSWORD_LENGTH) return 'too-short';
  return password === normalizePassword(values.repeatedPassword) ? null : 'mismatch';
}

/** The duration does not depend on the index of the first differing character. */
export function isEqualInConstantTime(actualHash: string, expectedHash: string): boolean {
  let difference = actualHash.length ^ expectedHash.length;
  for (let index = 0; index < actualHash.length; index += 1) {
    difference |= actualHash.charCodeAt(index) ^ expectedHash.charCodeAt(index);
  }
  return difference === 0;
}
