import type { CalendarDate } from '../calendarDate';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type Step,
  type Warning,
} from './explanation';
import { getWorkingDayOnOrBefore } from './holidays';
import {
  explainNoticePeriod,
  findLeaseEnd,
  findLeaseTermsError,
  type LeaseEnd,
  type LeaseTerms,
} from './leaseTerms';

export interface LeaseNoticeInput extends LeaseTerms {
  noticeGivenBy: 'tenant' | 'landlord';
  noticeReceiptDate: CalendarDate;
  /** Given orally, by e-mail or otherwise without a valid signature. */
  isNotInWriting?: boolean;
  usesOfficialForm?: boolean;
  isFamilyHome?: boolean;
  /** The spouse consented to the tenant's notice, or was served separately by the landlord. */
  isSpouseIncluded?: boolean;
  cantonalHolidays?: readonly CalendarDate[];
}

export interface ValidLeaseNotice extends LeaseEnd, Explanation {
  status: 'valid';
  /** The last working day on or before latestReceiptDate. */
  recommendedReceiptDate: CalendarDate;
}

export type LeaseNoticeResult = ValidLeaseNotice | (Explanation & { status: 'void' }) | Refusal;

/** Returns the end of a lease after an ordinary notice (OR 266a to 266e, 266l to 266o). */
export function calculateLeaseNotice(input: LeaseNoticeInput): LeaseNoticeResult {
  const advice: Warning = {
    code: input.noticeGivenBy === 'landlord' ? 'contestTermination' : 'postEarly',
  };
  const formDefects = listFormDefects(input);
  if (formDefects.length > 0) {
    return {
      status: 'void',
      steps: formDefects,
      warnings: [advice],
      articleIds: ['OR 266l', 'OR 266m', 'OR 266n', 'OR 266o'],
    };
  }
  const termsError = findLeaseTermsError(input);
  if (termsError) return createRefusal(termsError);

  const leaseEnd = findLeaseEnd(input, input.noticeReceiptDate);
  // Contested: OR 78 could move a weekend date forward. The earlier day is safe.
  const recommendedReceiptDate = getWorkingDayOnOrBefore(
    leaseEnd.latestReceiptDate,
    input.cantonalHolidays,
  );
  const { steps, warnings, articleIds } = explainNoticePeriod(input);
  steps.push({ code: 'leaseEnd', values: { ...leaseEnd } });
  if (recommendedReceiptDate !== leaseEnd.latestReceiptDate) {
    steps.push({ code: 'previousWorkingDay', values: { date: recommendedReceiptDate } });
  }
  // Contested: whether a furnished room is a dwelling under OR 266l. It can reverse the result.
  const formWarnings: Warning[] =
    input.propertyType === 'furnishedRoom' ? [{ code: 'furnishedRoomForm' }] : [];
  return {
    status: 'valid',
    ...leaseEnd,
    recommendedReceiptDate,
    steps,
    warnings: [...formWarnings, advice, ...warnings],
    articleIds,
  };
}

function listFormDefects(input: LeaseNoticeInput): Step[] {
  if (input.propertyType !== 'dwelling' && input.propertyType !== 'businessPremises') return [];
  const isLandlord = input.noticeGivenBy === 'landlord';
  const defects: Step[] = [];
  if (input.isNotInWriting) defects.push({ code: 'notInWriting' });
  if (isLandlord && !input.usesOfficialForm) defects.push({ code: 'noOfficialForm' });
  if (input.isFamilyHome && !input.isSpouseIncluded) {
    defects.push({ code: isLandlord ? 'noSpouseService' : 'noSpouseConsent' });
  }
  return defects;
}
