import type { SpecialCase } from './findSpecialCase';
import { calculateLetterDeadline } from './letterDeadline';
import { parseLetterText } from './parseLetterText';

function calculateTaxDeadline(text: string, specialCase: SpecialCase) {
  return calculateLetterDeadline(
    parseLetterText(text),
    { deadlineType: 'taxAssessmentObjection', deliveryDate: '2027-02-02' },
    specialCase,
  );
}

test('a preliminary decision has the period that it states', () => {
  expect(
    calculateTaxDeadline('Nehmen Sie innert 20 Tagen Stellung.', 'preliminaryDecision'),
  ).toMatchObject({ deadlineDate: '2027-02-22' });
});

test('a preliminary decision without a stated period has no computed deadline', () => {
  expect(calculateTaxDeadline('Nehmen Sie Stellung.', 'preliminaryDecision')).toBeNull();
});

test('a court appeal cites the article on appeals instead of that on objections', () => {
  expect(calculateTaxDeadline('Einspracheentscheid', 'courtAppeal')).toMatchObject({
    articleIds: ['DBG 140', 'DBG 133'],
  });
});
