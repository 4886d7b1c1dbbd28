import type { CalculatorId } from '../../../domain/calculators/catalog';
import type { FormInputs } from '../../../domain/forms/FormDefinition';
import { createInputs } from '../../../domain/forms/formInputs';
import { parseForm } from '../../../domain/forms/parseForm';
import { createI18n } from '../../../i18n/createI18n';
import { createTemplateInputs } from '../templateLinks';
import { CALCULATORS } from '.';

function parseInputs(calculatorId: CalculatorId, inputs: FormInputs) {
  const { form } = CALCULATORS[calculatorId];
  const { values, issues } = parseForm(
    form,
    createInputs(form.fields, { today: '2027-01-08' }, inputs),
  );
  if (!values) throw new Error(`The inputs have issues: ${JSON.stringify(issues)}`);
  return values;
}

test.each<[string, CalculatorId, FormInputs, object]>([
  [
    'a dismissal offers the objection by the unextended end',
    'employmentNotice',
    {
      employmentStartDate: '1.5.23',
      noticeGivenBy: 'employer',
      noticeReceiptDate: '8.1.27',
      absences: [{ type: 'illness', startDate: '1.3.27', endDate: '5.3.27' }],
    },
    {
      headline: { value: '30.04.2027' },
      deadline: { recommendedDate: '2027-03-31', delivery: 'arrive' },
    },
  ],
  [
    'a tenant’s notice is due on the working day before a Sunday',
    'leaseNotice',
    {
      endDates: 'otherMonths',
      terminationMonths: [{ month: '4' }],
      noticeGivenBy: 'tenant',
      noticeReceiptDate: '8.1.27',
    },
    { headline: { value: '30.04.2027' }, deadline: { recommendedDate: '2027-01-29' } },
  ],
  [
    'a void rent increase still has its 30 days',
    'rentIncreaseTiming',
    { receiptDate: '5.1.27', hasReasons: false, endDates: 'marchSeptember' },
    { headline: { value: 'Void' }, deadline: { recommendedDate: '2027-02-04', delivery: 'post' } },
  ],
  [
    'an empty old reference rate is looked up by date',
    'rentChange',
    { netRent: "2'000.–", lastFixingDate: '1.4.24' },
    {
      headline: { value: 'CHF\u00a01’886.80' },
      template: { templateId: 'rent-reduction-request' },
    },
  ],
  [
    'a demanded rent is compared with the calculated one',
    'rentChange',
    { netRent: '2000', demandedRent: '2050', lastFixingDate: '1.4.24' },
    { details: [{ note: 'CHF\u00a0163.20 a month more than calculated' }, {}] },
  ],
  [
    'a reference rate other than the published one is warned about',
    'rentChange',
    {
      netRent: '2000',
      lastFixingDate: '1.4.21',
      calculationDate: '1.6.26',
      newReferenceRate: '1.5',
    },
    {
      explanation: {
        warnings: expect.arrayContaining([expect.objectContaining({ code: 'newRateDiffers' })]),
      },
    },
  ],
  [
    'an objection is recommended by a stated end that is too early',
    'employmentNotice',
    {
      employmentStartDate: '1.5.23',
      noticeGivenBy: 'employer',
      noticeReceiptDate: '8.1.27',
      statedEndDate: '28.2.27',
    },
    { deadline: { recommendedDate: '2027-02-26', deadlineDate: '2027-03-31' } },
  ],
  [
    'the disposable share is also shown in francs',
    'inheritance',
    { estateValue: '80000', hasSpouse: true, fullSiblingCount: '1' },
    { headline: { value: '5/8', note: 'CHF\u00a050’000.00' } },
  ],
  [
    'typed amounts reach the interest calculation in francs',
    'defaultInterest',
    { principal: '5000', defaultDate: '31.3.26', payments: [{ date: '14.8.26', amount: '2000' }] },
    { headline: { value: 'CHF\u00a03’155.44' } },
  ],
  [
    'Zug and Grisons show both salary scales',
    'salaryContinuation',
    { scale: 'bernOrZurich', employmentStartDate: '1.1.26', absenceStartDate: '1.2.27' },
    {
      headline: { value: '28.02.2027' },
      details: [{ value: '28.02.2027' }, { value: '28.03.2027' }],
    },
  ],
  [
    'a creditor is shown the five-year period',
    'limitation',
    { role: 'creditor', claimType: 'craftsmanWork', startDate: '1.3.23' },
    { headline: { value: '01.03.2028' } },
  ],
  [
    'a debtor is shown the ten-year period',
    'limitation',
    { role: 'debtor', claimType: 'craftsmanWork', startDate: '1.3.23' },
    { headline: { value: '01.03.2033' } },
  ],
  [
    'the date of a hidden receipt question is ignored',
    'deadline',
    {
      deadlineType: 'penaltyOrderObjection',
      receiptMethod: 'unknown',
      deliveryDate: '8.1.27',
      letterDate: '4.1.27',
    },
    { result: { deadlineDate: '2027-01-14', isEarliest: true } },
  ],
])('%s', async (_name, calculatorId, inputs, expected) => {
  const t = (await createI18n('en')).getFixedT('en', 'calculators');
  expect(CALCULATORS[calculatorId].getOutcome(parseInputs(calculatorId, inputs), t)).toMatchObject(
    expected,
  );
});

test('a template receives values as a user would type them', () => {
  const values = parseInputs('defaultInterest', { principal: '1234,5', defaultDate: '1.3.26' });
  const inputs = createTemplateInputs(
    { templateId: 'payment-reminder' },
    CALCULATORS.defaultInterest.form.fields,
    values,
  );
  expect(inputs).toMatchObject({
    principal: '1’234.50',
    defaultDate: '01.03.2026',
    ratePercent: '5',
  });
});
