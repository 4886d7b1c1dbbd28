/** In the order of the Tools tab. This module imports no calculator, so startup may load it. */
export const CALCULATOR_IDS = [
  'deadline',
  'employmentNotice',
  'salaryContinuation',
  'leaseNotice',
  'rentChange',
  'rentIncreaseTiming',
  'defaultInterest',
  'limitation',
  'inheritance',
] as const;

export type CalculatorId = (typeof CALCULATOR_IDS)[number];

const ARTICLE_IDS_BY_CALCULATOR: Record<CalculatorId, readonly string[]> = {
  deadline: [
    'SchKG 63',
    'SchKG 74',
    'OR 257d',
    'OR 270',
    'OR 270b',
    'OR 273',
    'OR 336b',
    'StPO 354',
    'DBG 132',
    'DBG 133',
    'ATSG 52',
    'ZPO 138',
    'ZPO 142',
    'ZPO 145',
    'ZGB 567',
    'KVG 7',
  ],
  employmentNotice: ['OR 335b', 'OR 335c', 'OR 336c'],
  salaryContinuation: ['OR 324a'],
  leaseNotice: ['OR 266a', 'OR 266c', 'OR 266d', 'OR 266e', 'OR 266l'],
  rentChange: ['OR 269a', 'OR 270a', 'VMWG 12', 'VMWG 12a', 'VMWG 13', 'VMWG 16'],
  rentIncreaseTiming: ['OR 269d'],
  defaultInterest: ['OR 102', 'OR 104', 'OR 105'],
  limitation: [
    'OR 60',
    'OR 67',
    'OR 127',
    'OR 128',
    'OR 128a',
    'OR 135',
    'OR 137',
    'OR 210',
    'OR 371',
    'SchKG 149a',
  ],
  inheritance: ['ZGB 457', 'ZGB 458', 'ZGB 459', 'ZGB 462', 'ZGB 470', 'ZGB 471', 'ZGB 472'],
};

/** Returns the calculators that apply articleIds (such as "OR 336c"), in the order of articleIds. */
export function findCalculatorsForArticles(articleIds: readonly string[]): CalculatorId[] {
  const calculatorIds = articleIds.flatMap(articleId =>
    CALCULATOR_IDS.filter(id => ARTICLE_IDS_BY_CALCULATOR[id].includes(articleId)),
  );
  return [...new Set(calculatorIds)];
}
