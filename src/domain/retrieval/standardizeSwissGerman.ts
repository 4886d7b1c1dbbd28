/** Folded function words that Standard German lacks. */
const DIALECT_PATTERN =
  /^(isch|nod|nid|nut|cha|chan|chani|han|hani|het|mini|minere|mis|mim|gsi|oppis|scho|wott|wenni|woni|dorfi|mussi|vo|uf)$/;

/** Regular sound correspondences, applied to folded words in this order. */
const SPELLING_RULES: readonly [RegExp, string][] = [
  [/^ch(?!ef)/, 'k'],
  [/(?<!t)sch(?=[tp])/g, 's'],
  [/^uf/, 'auf'],
  [/^us/, 'aus'],
  [/^g(?=[fhkmswz])/, 'ge'],
  [/ii/g, 'ei'],
  [/uu/g, 'au'],
  [/(?<=...)ige?$/, 'ung'],
];

export function isSwissGerman(foldedWords: readonly string[]): boolean {
  return foldedWords.some(word => DIALECT_PATTERN.test(word));
}

/** Approximates the Standard German spelling: "betriibig" becomes "betreibung". */
export function standardizeSwissGerman(foldedWord: string): string {
  return SPELLING_RULES.reduce(
    (word, [pattern, replacement]) => word.replace(pattern, replacement),
    foldedWord,
  );
}
