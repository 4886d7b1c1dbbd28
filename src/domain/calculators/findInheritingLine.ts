import { addFractions, createFraction, type Fraction } from './fraction';

export const SIBLING_KINDS = ['full', 'paternalHalf', 'maternalHalf'] as const;
type SiblingKind = (typeof SIBLING_KINDS)[number];

export interface Relatives {
  /** childCount is the number of children who take the place of a predeceased child. */
  children?: readonly { isAlive?: boolean; childCount?: number }[];
  isFatherAlive?: boolean;
  isMotherAlive?: boolean;
  /** Includes a predeceased sibling with descendants, who then share that sibling's part. */
  siblings?: readonly SiblingKind[];
  hasGrandparentalLine?: boolean;
}

export interface HeirIdentity {
  /** Such as `spouse`, `child2`, `child2Child1` or `sibling1`. */
  id: string;
  relation:
    | 'spouse'
    | 'child'
    | 'grandchild'
    | 'father'
    | 'mother'
    | 'sibling'
    | 'paternalHalf'
    | 'maternalHalf'
    | 'grandparentalLine'
    | 'canton';
  /** The 1-based position of a child, grandchild or sibling. */
  position?: number;
  /** The position of a grandchild's parent. */
  parentPosition?: number;
}

interface LineMember extends HeirIdentity {
  /** The share of what the whole line inherits. */
  share: Fraction;
}

export interface InheritingLine {
  kind: 'descendants' | 'parentalLine' | 'grandparentalLine' | 'noRelatives';
  members: LineMember[];
}

/** Returns the nearest line with a survivor, which excludes all others (ZGB 457 to 459, 466). */
export function findInheritingLine(relatives: Relatives): InheritingLine {
  const descendants = listDescendants(relatives);
  if (descendants.length > 0) return { kind: 'descendants', members: descendants };
  const parentalLine = listParentalLine(relatives);
  if (parentalLine.length > 0) return { kind: 'parentalLine', members: parentalLine };
  const share = createFraction(1);
  return relatives.hasGrandparentalLine
    ? {
        kind: 'grandparentalLine',
        members: [{ id: 'grandparentalLine', relation: 'grandparentalLine', share }],
      }
    : { kind: 'noRelatives', members: [{ id: 'canton', relation: 'canton', share }] };
}

function listDescendants({ children = [] }: Relatives): LineMember[] {
  const branchCount = children.filter(child => child.isAlive || child.childCount).length;
  return children.flatMap(({ isAlive, childCount = 0 }, childIndex): LineMember[] => {
    const position = childIndex + 1;
    if (isAlive)
      return [
        {
          id: `child${position}`,
          relation: 'child',
          position,
          share: createFraction(1, branchCount),
        },
      ];
    return Array.from({ length: childCount }, (_, grandchildIndex) => ({
      id: `child${position}Child${grandchildIndex + 1}`,
      relation: 'grandchild',
      position: grandchildIndex + 1,
      parentPosition: position,
      share: createFraction(1, branchCount * childCount),
    }));
  });
}

function listParentalLine({
  isFatherAlive,
  isMotherAlive,
  siblings = [],
}: Relatives): LineMember[] {
  const paternalSide: HeirIdentity[] = isFatherAlive
    ? [{ id: 'father', relation: 'father' }]
    : listSiblingsOfSide(siblings, 'paternalHalf');
  const maternalSide: HeirIdentity[] = isMotherAlive
    ? [{ id: 'mother', relation: 'mother' }]
    : listSiblingsOfSide(siblings, 'maternalHalf');
  const sides = [paternalSide, maternalSide].filter(side => side.length > 0);

  // A full sibling can inherit on both sides.
  const memberById = new Map<string, LineMember>();
  for (const side of sides) {
    for (const heir of side) {
      const previousShare = memberById.get(heir.id)?.share ?? createFraction(0);
      const share = addFractions(previousShare, createFraction(1, sides.length * side.length));
      memberById.set(heir.id, { ...heir, share });
    }
  }
  return [...memberById.values()];
}

function listSiblingsOfSide(
  siblings: readonly SiblingKind[],
  halfKind: SiblingKind,
): HeirIdentity[] {
  return siblings.flatMap((kind, index): HeirIdentity[] =>
    kind === 'full' || kind === halfKind
      ? [
          {
            id: `sibling${index + 1}`,
            relation: kind === 'full' ? 'sibling' : kind,
            position: index + 1,
          },
        ]
      : [],
  );
}
