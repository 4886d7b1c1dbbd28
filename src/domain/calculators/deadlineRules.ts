export const DEADLINE_TYPES = [
  'paymentOrderObjection',
  'rentIncreaseChallenge',
  'leaseTerminationChallenge',
  'initialRentChallenge',
  'rentArrearsPayment',
  'penaltyOrderObjection',
  'taxAssessmentObjection',
  'socialInsuranceObjection',
  'civilCourt',
  'abusiveDismissalObjection',
  'abusiveDismissalAction',
  'inheritanceDisclaimer',
  'healthInsuranceCancellation',
] as const;

export type DeadlineType = (typeof DEADLINE_TYPES)[number];

/** `post`: handing it to Swiss Post on the last day is on time. `arrive`: it must be received by then. */
export type Delivery = 'post' | 'arrive';

export interface DeadlineRule {
  /**
   * What starts the period. The first three are the receipt of a letter and differ for registered
   * mail that was not handed over. `fixedDate` has no period.
   */
  trigger: 'handover' | 'seventhDay' | 'firstCollection' | 'event' | 'fixedDate';
  /** With neither count, the period is the input's dayCount. */
  dayCount?: number;
  monthCount?: number;
  recess?: 'court' | 'enforcement';
  delivery: Delivery;
  articleIds: string[];
}

export const DEADLINE_RULES: Record<DeadlineType, DeadlineRule> = {
  paymentOrderObjection: {
    trigger: 'handover',
    dayCount: 10,
    recess: 'enforcement',
    delivery: 'post',
    articleIds: ['SchKG 74', 'SchKG 56', 'SchKG 63', 'SchKG 64'],
  },
  rentIncreaseChallenge: {
    trigger: 'seventhDay',
    dayCount: 30,
    delivery: 'post',
    articleIds: ['OR 270b', 'ZPO 143'],
  },
  leaseTerminationChallenge: {
    trigger: 'firstCollection',
    dayCount: 30,
    delivery: 'post',
    articleIds: ['OR 273', 'ZPO 143'],
  },
  initialRentChallenge: {
    trigger: 'event',
    dayCount: 30,
    delivery: 'post',
    articleIds: ['OR 270', 'ZPO 143'],
  },
  rentArrearsPayment: {
    trigger: 'seventhDay',
    dayCount: 30,
    delivery: 'arrive',
    articleIds: ['OR 257d'],
  },
  penaltyOrderObjection: {
    trigger: 'seventhDay',
    dayCount: 10,
    delivery: 'post',
    articleIds: ['StPO 354', 'StPO 85', 'StPO 90', 'StPO 91'],
  },
  taxAssessmentObjection: {
    trigger: 'seventhDay',
    dayCount: 30,
    delivery: 'post',
    articleIds: ['DBG 132', 'DBG 133'],
  },
  socialInsuranceObjection: {
    trigger: 'seventhDay',
    dayCount: 30,
    recess: 'court',
    delivery: 'post',
    articleIds: ['ATSG 52', 'ATSG 38', 'ATSG 39'],
  },
  civilCourt: {
    trigger: 'seventhDay',
    recess: 'court',
    delivery: 'post',
    articleIds: ['ZPO 138', 'ZPO 142', 'ZPO 143', 'ZPO 145'],
  },
  abusiveDismissalObjection: { trigger: 'fixedDate', delivery: 'arrive', articleIds: ['OR 336b'] },
  abusiveDismissalAction: {
    trigger: 'event',
    dayCount: 180,
    delivery: 'post',
    articleIds: ['OR 336b', 'ZPO 143'],
  },
  inheritanceDisclaimer: {
    trigger: 'event',
    monthCount: 3,
    delivery: 'post',
    articleIds: ['ZGB 567'],
  },
  healthInsuranceCancellation: { trigger: 'fixedDate', delivery: 'arrive', articleIds: ['KVG 7'] },
};

/** Returns true if the period of deadlineType starts with the receipt of a letter. */
export function startsWithReceipt(deadlineType: DeadlineType): boolean {
  const { trigger } = DEADLINE_RULES[deadlineType];
  return trigger !== 'event' && trigger !== 'fixedDate';
}
