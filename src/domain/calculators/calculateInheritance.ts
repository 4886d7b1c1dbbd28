import type { CalendarDate } from '../calendarDate';
import { createRefusal, type Explanation, type Refusal, type Step } from './explanation';
import {
  findInheritingLine,
  type HeirIdentity,
  type InheritingLine,
  type Relatives,
} from './findInheritingLine';
import {
  createFraction,
  formatFraction,
  type Fraction,
  multiplyFractions,
  subtractFractions,
} from './fraction';

const CURRENT_LAW_START_DATE = '2023-01-01';
const ZERO = createFraction(0);
const HALF = createFraction(1, 2);
const WHOLE = createFraction(1);

/** spouseShare is the share of a spouse beside that line (ZGB 462). */
const LINE_RULES = {
  descendants: { spouseShare: HALF, articleId: 'ZGB 457' },
  parentalLine: { spouseShare: createFraction(3, 4), articleId: 'ZGB 458' },
  grandparentalLine: { spouseShare: WHOLE, articleId: 'ZGB 459' },
  noRelatives: { spouseShare: WHOLE, articleId: 'ZGB 466' },
};

export interface InheritanceInput extends Relatives {
  deathDate: CalendarDate;
  /** Also true for a registered partner. */
  hasSpouse?: boolean;
  /** Divorce proceedings on a joint petition, or after two years' separation (ZGB 472). */
  isQualifyingDivorcePending?: boolean;
}

/** Shares are fractions of the estate, such as "3/8". */
export interface HeirShares {
  statutoryShare: string;
  compulsoryPortion: string;
}

export interface Inheritance extends Explanation {
  status: 'valid';
  /** By HeirIdentity.id. */
  heirs: Record<string, HeirShares>;
  /** The same heirs in display order, with their relation to the deceased. */
  heirList: (HeirIdentity & HeirShares)[];
  disposableShare: string;
}

interface Allocation {
  heir: HeirIdentity;
  statutoryShare: Fraction;
  compulsoryPortion: Fraction;
}

/** Returns statutory shares and compulsory portions (ZGB 457 to 462, 470 to 472). */
export function calculateInheritance(input: InheritanceInput): Inheritance | Refusal {
  if (input.deathDate < CURRENT_LAW_START_DATE) return createRefusal('deathBefore2023');

  const line = findInheritingLine(input);
  const allocations = allocateEstate(input, line);
  const disposableShare = allocations
    .map(allocation => allocation.compulsoryPortion)
    .reduce(subtractFractions, WHOLE);
  return {
    status: 'valid',
    heirs: Object.fromEntries(
      allocations.map(allocation => [allocation.heir.id, formatShares(allocation)]),
    ),
    heirList: allocations.map(allocation => ({ ...allocation.heir, ...formatShares(allocation) })),
    disposableShare: formatFraction(disposableShare),
    ...explainInheritance(input, line, allocations),
  };
}

function allocateEstate(
  { hasSpouse, isQualifyingDivorcePending }: InheritanceInput,
  line: InheritingLine,
): Allocation[] {
  const spouseShare = hasSpouse ? LINE_RULES[line.kind].spouseShare : ZERO;
  const lineShare = subtractFractions(WHOLE, spouseShare);
  const spouse: Allocation = {
    heir: { id: 'spouse', relation: 'spouse' },
    statutoryShare: spouseShare,
    compulsoryPortion: isQualifyingDivorcePending ? ZERO : multiplyFractions(spouseShare, HALF),
  };
  // During a qualifying divorce, the portions are those of an unmarried person (ZGB 472 II).
  const descendantsPortion = multiplyFractions(
    isQualifyingDivorcePending ? WHOLE : lineShare,
    HALF,
  );
  const relatives = line.members.map(({ share, ...heir }) => ({
    heir,
    statutoryShare: multiplyFractions(share, lineShare),
    compulsoryPortion:
      line.kind === 'descendants' ? multiplyFractions(share, descendantsPortion) : ZERO,
  }));
  return [spouse, ...relatives].filter(allocation => allocation.statutoryShare.numerator > 0);
}

function formatShares({ statutoryShare, compulsoryPortion }: Allocation): HeirShares {
  return {
    statutoryShare: formatFraction(statutoryShare),
    compulsoryPortion: formatFraction(compulsoryPortion),
  };
}

function explainInheritance(
  input: InheritanceInput,
  line: InheritingLine,
  allocations: readonly Allocation[],
): Explanation {
  const { spouseShare, articleId } = LINE_RULES[line.kind];
  const steps: Step[] = [];
  const articleIds: string[] = [];
  if (input.hasSpouse) {
    steps.push({ code: 'spouseShare', values: { share: formatFraction(spouseShare) } });
    articleIds.push('ZGB 462');
  }
  if (allocations.some(({ heir }) => heir.relation !== 'spouse')) {
    steps.push({ code: line.kind });
    articleIds.push(articleId);
  }
  steps.push({ code: 'compulsoryPortions' });
  articleIds.push('ZGB 470', 'ZGB 471');
  if (input.hasSpouse && input.isQualifyingDivorcePending) {
    steps.push({ code: 'divorcePending' });
    articleIds.push('ZGB 472');
  }
  return { steps, warnings: [{ code: 'estateScope' }], articleIds };
}
