export type StepCode =
  | 'delivered'
  | 'seventhDay'
  | 'firstCollection'
  | 'letterDate'
  | 'ordinaryMail'
  | 'event'
  | 'periodDays'
  | 'periodMonths'
  | 'courtHolidays'
  | 'servedInEnforcementHolidays'
  | 'endsInEnforcementHolidays'
  | 'nextWorkingDay'
  | 'previousWorkingDay'
  | 'arrivalDate'
  | 'probation'
  | 'probationNotice'
  | 'serviceYear'
  | 'noticeMonths'
  | 'noticeDays'
  | 'ordinaryEnd'
  | 'blockingPeriod'
  | 'noticeVoid'
  | 'suspension'
  | 'noSuspension'
  | 'leaseEnd'
  | 'notInWriting'
  | 'noOfficialForm'
  | 'noSpouseConsent'
  | 'noSpouseService'
  | 'noReasons'
  | 'terminationThreat'
  | 'increaseReceipt'
  | 'referenceRate'
  | 'inflation'
  | 'costs'
  | 'rentTotal'
  | 'spouseShare'
  | 'descendants'
  | 'parentalLine'
  | 'grandparentalLine'
  | 'noRelatives'
  | 'compulsoryPortions'
  | 'divorcePending'
  | 'interestSegment'
  | 'payment'
  | 'interestMethod'
  | 'salaryWeeks'
  | 'salaryMonths'
  | 'waitingPeriod'
  | 'salaryPeriod'
  | 'limitationPeriod'
  | 'knowledgePeriod'
  | 'interruption'
  | 'reminder'
  | 'lateInterruption';

export type WarningCode =
  | 'cantonalHolidays'
  | 'objectToday'
  | 'enforcementHolidaysContested'
  | 'serviceExpected'
  | 'probationCapped'
  | 'probationExtraDay'
  | 'offerWork'
  | 'blockingFirstDay'
  | 'quotaBeforeAnniversary'
  | 'workplaceIncapacity'
  | 'otherParentLeave'
  | 'abusiveDismissal'
  | 'payDuration'
  | 'shortNoticeIgnored'
  | 'postEarly'
  | 'contestTermination'
  | 'contestIncrease'
  | 'lateIncrease'
  | 'furnishedRoomForm'
  | 'oldRateDiffers'
  | 'newRateDiffers'
  | 'flatCosts'
  | 'increaseRisk'
  | 'landlordDefences'
  | 'priceIndexBase'
  | 'inflationOmitted'
  | 'estateScope'
  | 'defaultStart'
  | 'overpayment'
  | 'laterPayment'
  | 'scalePractice'
  | 'partialIncapacity'
  | 'bernLongService'
  | 'newServiceYear'
  | 'shortPeriodContested'
  | 'reportDefects'
  | 'mustPlead'
  | 'knowledgeUnknown';

export type RefusalReason =
  | 'missingInput'
  | 'dateOrder'
  | 'outOfRange'
  | 'publicEmployment'
  | 'apprenticeship'
  | 'fixedTerm'
  | 'summaryDismissal'
  | 'shortNotice'
  | 'extendedMaternityLeave'
  | 'careLeave'
  | 'parentDeathLeave'
  | 'aidAbroad'
  | 'missingEndDates'
  | 'parkingSpace'
  | 'indexedRent'
  | 'steppedRent'
  | 'controlledRent'
  | 'renovation'
  | 'referenceRateStep'
  | 'missingPriceIndex'
  | 'missingReferenceRate'
  | 'deathBefore2023'
  | 'dailySicknessInsurance'
  | 'accident';

/** A sentence that the UI translates. A value named `date` or `…Date` is a CalendarDate. */
export interface Note<Code> {
  code: Code;
  values?: Record<string, string | number>;
}

export type Step = Note<StepCode>;
export type Warning = Note<WarningCode>;

export interface Explanation {
  steps: Step[];
  /** The most important first. */
  warnings: Warning[];
  /** Such as "OR 336c". */
  articleIds: string[];
}

/** The result for a case outside a calculator's rules. */
export interface Refusal {
  status: 'unsupported';
  reason: RefusalReason;
}

export function createRefusal(reason: RefusalReason): Refusal {
  return { status: 'unsupported', reason };
}
