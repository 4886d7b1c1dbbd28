import fc from 'fast-check';
import { formatAmount } from '../money';
import { type KeyDetails, removeUnsupportedDetails } from './keyDetails';

const TEXT = `Betreibungsamt Zürich 4, 5. Januar 2027
Zahlen Sie CHF 1'250.00 und Fr. 74.– bis 31.01.2027 auf CH93 0076 2011 6238 5295 7.`;
const NO_DETAILS: KeyDetails = {
  sender: '',
  date: '',
  subject: '',
  amounts: [],
  iban: '',
  requestedAction: '',
};

function checkDetails(details: Partial<KeyDetails>, text = TEXT): KeyDetails {
  return removeUnsupportedDetails({ ...NO_DETAILS, ...details }, text);
}

test.each<Partial<KeyDetails>>([
  { date: '5. Januar 2027' },
  { sender: 'Betreibungsamt Zürich 4' },
  { amounts: [{ label: 'Forderung', amount: 'CHF 1250.00' }] },
  { amounts: [{ label: 'Kosten', amount: '74.00' }] },
  { iban: 'CH9300762011623852957' },
  { requestedAction: 'Bis 31.01.2027 CHF 1’250 zahlen' },
])('keeps %j, which the text states', details => {
  expect(checkDetails(details)).toMatchObject(details);
});

test.each<Partial<KeyDetails>>([
  { date: '5. Februar 2027' },
  { date: '1.01.2027' },
  { amounts: [{ label: 'Teil', amount: '250.00' }] },
  { amounts: [{ label: 'Summe', amount: 'CHF 1324.00' }] },
  { amounts: [{ label: 'Währung', amount: 'EUR 1250.00' }] },
  { iban: 'CH93 0076 2011 6238 5295 8' },
  { iban: 'CH93 0076 2011 6238 5295' },
  { requestedAction: 'CHF 1500 zahlen' },
  { subject: 'Frist bis 5. März 2027' },
])('drops %j, which the text does not state', details => {
  expect(checkDetails(details)).toEqual(NO_DETAILS);
});

test('keeps an amount exactly if it equals the one in the text', () => {
  const cents = fc.integer({ min: 1, max: 99_999_999 });
  fc.assert(
    fc.property(cents, cents, fc.boolean(), (statedCents, otherCents, isCopied) => {
      const extractedCents = isCopied ? statedCents : otherCents;
      const amounts = [{ label: '', amount: formatAmount(extractedCents) }];
      expect(checkDetails({ amounts }, `Total ${formatAmount(statedCents)}.`).amounts).toHaveLength(
        Number(extractedCents === statedCents),
      );
    }),
  );
});
