import type { CalculatorId } from '../../domain/calculators/catalog';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { createInputs } from '../../domain/forms/formInputs';
import { parseForm } from '../../domain/forms/parseForm';
import { loadTemplate } from '../../domain/templates/catalog';
import { createI18n } from '../../i18n/createI18n';
import { CALCULATORS } from './definitions';
import { createTemplateInputs } from './templateLinks';

const DEFAULTS = { today: '2027-01-08' };

/** Follows a calculator's link to templateId. Returns the inputs of the template's visible fields. */
async function getPrefilledInputs(
  calculatorId: CalculatorId,
  templateId: string,
  calculatorInputs: FormInputs,
): Promise<FormInputs> {
  const { form, getOutcome } = CALCULATORS[calculatorId];
  const { values, issues } = parseForm(form, createInputs(form.fields, DEFAULTS, calculatorInputs));
  if (!values) throw new Error(`calculatorInputs has issues: ${JSON.stringify(issues)}`);
  const i18n = await createI18n('en');
  const outcome = getOutcome(values, i18n.getFixedT('en', 'calculators'));
  const link = [
    'template' in outcome ? outcome.template : undefined,
    'alternativeTemplate' in outcome ? outcome.alternativeTemplate : undefined,
  ].find(candidate => candidate?.templateId === templateId);
  if (!link) throw new Error(`The outcome has no link to templateId=${templateId}`);

  const { fields } = await loadTemplate(templateId);
  const inputs = createInputs(fields, DEFAULTS, createTemplateInputs(link, form.fields, values));
  const { hiddenPaths } = parseForm({ fields }, inputs);
  return Object.fromEntries(Object.entries(inputs).filter(([key]) => !hiddenPaths.has(key)));
}

const SLIP = {
  receiptMethod: 'collectionSlip',
  attemptDate: '04.01.2027',
  collectedDate: '07.01.2027',
};
const DELIVERY = { receiptMethod: 'handedOver', deliveryDate: '05.01.2027' };
const LEASE_TERMS = {
  endDates: 'otherMonths',
  terminationMonths: [{ month: '4' }],
  noticeMonths: '4',
};
const LEASE_NOTICE = { ...LEASE_TERMS, noticeReceiptDate: '05.01.2027', isFamilyHome: true };
const EMPLOYMENT_NOTICE = {
  employmentStartDate: '01.05.2023',
  contractualNoticeMonths: '3',
  noticeReceiptDate: '08.01.2027',
  statedEndDate: '30.04.2027',
  absences: [{ type: 'illness', startDate: '01.03.2027', endDate: '05.03.2027' }],
};
const RENT = {
  netRent: '2’000.00',
  lastFixingDate: '01.04.2024',
  oldPriceIndex: '106.2',
  newPriceIndex: '107.5',
};

test.each<[CalculatorId, string, FormInputs]>([
  ['leaseNotice', 'termination-notice', { noticeGivenBy: 'tenant', ...LEASE_NOTICE }],
  ['leaseNotice', 'termination-notice', { noticeGivenBy: 'landlord', ...LEASE_NOTICE }],
  ['employmentNotice', 'termination-notice', { noticeGivenBy: 'employee', ...EMPLOYMENT_NOTICE }],
  ['employmentNotice', 'termination-notice', { noticeGivenBy: 'employer', ...EMPLOYMENT_NOTICE }],
  ['rentChange', 'rent-reduction-request', RENT],
  ['rentChange', 'rent-increase-challenge', { ...RENT, newReferenceRate: '2' }],
  ['rentChange', 'rent-increase-challenge', { ...RENT, demandedRent: '2’100.00' }],
  ['deadline', 'administrative-objection', { deadlineType: 'taxAssessmentObjection', ...SLIP }],
  [
    'deadline',
    'administrative-objection',
    { deadlineType: 'socialInsuranceObjection', ...DELIVERY },
  ],
  [
    'defaultInterest',
    'payment-reminder',
    {
      principal: '900.00',
      defaultDate: '01.03.2026',
      payments: [{ date: '01.06.2026', amount: '100.00' }],
    },
  ],
])('%s passes its inputs unchanged to %s (case %#)', async (calculatorId, templateId, inputs) => {
  expect(await getPrefilledInputs(calculatorId, templateId, inputs)).toMatchObject(inputs);
});

test.each<[CalculatorId, string, FormInputs, FormInputs]>([
  [
    'employmentNotice',
    'dismissal-objection',
    { noticeGivenBy: 'employer', ...EMPLOYMENT_NOTICE },
    EMPLOYMENT_NOTICE,
  ],
  [
    'leaseNotice',
    'lease-termination-challenge',
    { noticeGivenBy: 'landlord', ...LEASE_NOTICE, usesOfficialForm: false },
    { ...DELIVERY, usesOfficialForm: false, isFamilyHome: true, isSpouseIncluded: false },
  ],
  [
    'rentIncreaseTiming',
    'rent-increase-challenge',
    { ...LEASE_TERMS, receiptDate: '05.01.2027', hasReasons: false },
    { ...LEASE_TERMS, ...DELIVERY, hasReasons: false },
  ],
  ['deadline', 'rent-increase-challenge', { deadlineType: 'rentIncreaseChallenge', ...SLIP }, SLIP],
  [
    'deadline',
    'lease-termination-challenge',
    { deadlineType: 'leaseTerminationChallenge', ...SLIP },
    SLIP,
  ],
  ['deadline', 'penalty-order-objection', { deadlineType: 'penaltyOrderObjection', ...SLIP }, SLIP],
  [
    'deadline',
    'payment-order-objection',
    { deadlineType: 'paymentOrderObjection', ...SLIP },
    { deliveryDate: SLIP.collectedDate },
  ],
  [
    'deadline',
    'dismissal-objection',
    { deadlineType: 'abusiveDismissalObjection', employmentEndDate: '31.03.2027' },
    { statedEndDate: '31.03.2027' },
  ],
  [
    'deadline',
    'health-insurance-cancellation',
    { deadlineType: 'healthInsuranceCancellation', premiumYear: '2028' },
    { premiumYear: '2028' },
  ],
  [
    'inheritance',
    'will-draft',
    { hasSpouse: true, livingChildCount: '2' },
    { hasSpouse: true, childCount: '2' },
  ],
])(
  '%s prefills the matching fields of %s',
  async (calculatorId, templateId, inputs, expectedInputs) => {
    expect(await getPrefilledInputs(calculatorId, templateId, inputs)).toMatchObject(
      expectedInputs,
    );
  },
);

test.each([
  ['debtor', 'debt-collector-dispute'],
  ['creditor', 'debt-enforcement-request'],
])('limitation leads a %s to %s', async (role, templateId) => {
  const inputs = { role, claimType: 'general', startDate: '01.03.2020' };
  expect(await getPrefilledInputs('limitation', templateId, inputs)).toHaveProperty('recipient');
});
