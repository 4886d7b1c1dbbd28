import fc from 'fast-check';
import { getLetterText } from '../../../test/support/letters';
import { addDays, formatDate } from '../calendarDate';
import { analyzeLetter } from './analyzeLetter';
import { findLetterDates } from './findLetterDates';
import { parseLetterText } from './parseLetterText';
import { findSpecialCase } from './findSpecialCase';
import { getEmploymentEndDate } from './letterDeadline';
import { LETTER_TYPES } from './letterTypes';
import { MAX_LETTER_LENGTH } from './parseLetterText';

const getDetails = (text: string) => analyzeLetter(text).details;
const dateArbitrary = fc
  .integer({ min: 0, max: 1500 })
  .map(dayCount => addDays('2025-01-01', dayCount));

describe('the date of the letter', () => {
  test.each([
    'Bern, 1. März 2027',
    'Bern, den l. Marz 2O27',
    'Bern 01.03.27',
    'Genève, le ler mars 2027',
    'Lugano, 1° rnarzo 2027',
    'Datum\n2027-03-01',
    'Strafbefehl vom 1. März 2027',
  ])('is read from %j', text => {
    expect(getDetails(text).letterDate).toBe('2027-03-01');
  });

  test.each([
    'Geburtsdatum: 12.03.2020',
    'Muster Hans, 12.03.1985',
    'Fälligkeitsdatum: 31.03.2027',
    'Ihr Schreiben vom 22. Februar 2027',
    'Abgabe: Mittwoch, 31. März 2027',
  ])('is not taken from %j', line => {
    expect(getDetails(`${line}\n\nVerfügung vom 1. März 2027`).letterDate).toBe('2027-03-01');
  });

  test('is missing if the only date is a due date', () => {
    expect(getDetails('Zahlbar bis 31.03.2027').letterDate).toBeUndefined();
  });

  test.each([
    ['is garbled', 'Biel, 5. M#r~ 2O2?\nMietzinserhöhung\n\n01.07.2027'],
    ['is absent and a due date follows its label', 'Décision de taxation\nTerme 02.04.2027'],
    ['is absent and an empty line follows a label', 'Entrée en vigueur\n\n01.07.2027'],
    ['is absent and a tax period stands alone', 'Veranlagung\n\n01.01.2026 - 31.12.2026'],
  ])('is missing if the dateline %s', (_description, text) => {
    expect(getDetails(text).letterDate).toBeUndefined();
  });

  test('is the earliest date of a table row', () => {
    expect(getDetails('Zahlbar bis Datum\n20.03.2027 18.02.2027').letterDate).toBe('2027-02-18');
  });

  test('is the earlier of two datelines', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (first, second) => {
        const text = `Bern, ${formatDate(first)}\n\nThun, ${formatDate(second)}`;
        expect(getDetails(text).letterDate).toBe([first, second].sort()[0]);
      }),
    );
  });
});

describe('a letter that refers to an earlier decision', () => {
  const getLetterDate = (subject: string, sentence: string) =>
    getDetails(
      `Ausgleichskasse Bern\nBern, 22.2.2027\n${subject}\nGuten Tag\n${sentence}\nEinsprache innert 30 Tagen.`,
    ).letterDate;

  test.each([
    'Wir senden Ihnen die Verfügung vom 2. Februar 2027 nochmals.',
    'Beiliegend finden Sie unsere Verfügung vom 2. Februar 2027.',
  ])('has the date of the original in %j', sentence => {
    expect(getLetterDate('Verfügung', sentence)).toBe('2027-02-02');
  });

  test('has no date if it resends an undated original', () => {
    expect(
      getLetterDate('Verfügung', 'Sie haben unser Einschreiben nicht abgeholt.'),
    ).toBeUndefined();
  });

  test.each([
    ['replaces it', 'Verfügung', 'Dies ersetzt die Verfügung vom 2. Januar 2027 vollständig.'],
    [
      'rules on an objection',
      'Einspracheentscheid',
      'Wir bestätigen die Verfügung vom 2. Januar 2027.',
    ],
    ['encloses another type', 'Verfügung', 'Beilage: Kopie der Kündigung vom 2. Januar 2027'],
  ])('keeps its own date if it %s', (_description, subject, sentence) => {
    expect(getLetterDate(subject, sentence)).toBe('2027-02-22');
  });
});

describe('the date of service', () => {
  test('is read from the certificate of service', () => {
    expect(getDetails('Bern, 1.3.2027\n\nZugestellt am 04.03.2027').serviceDate).toBe('2027-03-04');
  });

  test.each([
    'Die Mahnung wurde am 04.02.2027 zugestellt.',
    'Die Wohnung ist bis 31.03.2027 zu übergeben.',
    'Die Wohnung ist am 31.03.2027 zu übergeben.',
    'La remise des clés aura lieu le 31 mars 2027.',
    'Le certificat vous sera remis le 31 mars 2027.',
  ])('is not taken from %j', sentence => {
    expect(getDetails(`Bern, 1.3.2027\n\n${sentence}`).serviceDate).toBeUndefined();
  });
});

describe('the end of employment', () => {
  test.each([
    ['a date', 'Wir kündigen per 31. Mai 2027.', '2027-05-31'],
    ['a month end', 'Nous résilions le contrat pour fin mai 2027.', '2027-05-31'],
    ['a date without a year', 'Wir kündigen per 31. Mai.', '2027-05-31'],
    ['a period', 'Wir kündigen mit einer Frist von zwei Monaten auf Monatsende.', '2027-05-31'],
    ['immediate effect', 'Wir kündigen fristlos.', '2027-03-10'],
    [
      'only the end of insurance',
      'Wir kündigen. Die Versicherung endet am 1. Juli 2027.',
      '2027-03-10',
    ],
    ['a misread year', 'Wir kündigen per 31. Mai 2077.', '2027-03-10'],
  ])('of a notice with %s is the earliest possible', (_description, sentence, expectedDate) => {
    expect(getEmploymentEndDate(analyzeLetter(`Bern, 10.3.2027\n\n${sentence}`))).toBe(
      expectedDate,
    );
  });
});

describe('details', () => {
  test.each([
    ['de-payment-order-served', 'caseNumber', '226041877'],
    ['fr-penalty-fare', 'caseNumber', 'PE26.014482'],
    ['it-payment-order-served', 'creditor', 'Garage Ceresio SA'],
    ['it-payment-order-served', 'language', 'it'],
    ['de-collector-items', 'totalCents', 36_965],
    ['de-rent-increase-form', 'rentCents', { oldValue: 180_000, newValue: 187_200 }],
    ['fr-rent-increase-form', 'rentCents', { oldValue: 152_000, newValue: 159_600 }],
    ['fr-rent-form-checkboxes', 'rentCents', { oldValue: 160_000, newValue: 168_000 }],
    ['de-rent-increase-form', 'referenceRate', { oldValue: 1.25, newValue: 1.5 }],
    ['de-rent-increase-form', 'priceIndex', { oldValue: 104.6, newValue: 107.2 }],
    ['de-lease-termination-form', 'premises', '2½-Zimmer-Wohnung, Landstrasse 77'],
    [
      'de-rent-increase-form',
      'statedReasons',
      'Referenzzinssatz von 1.25 % auf 1.50 %: 3.00 % Teuerung, Landesindex von 104.6 auf 107.2 Punkte: 1.00 %',
    ],
    ['de-premium-policy', 'premiumYear', 2027],
    ['de-tax-discretionary', 'taxYear', 2025],
  ] as const)('%s has its %s', (letterId, key, expected) => {
    expect(getDetails(getLetterText(letterId))[key]).toEqual(expected);
  });

  test('the sender is found below the addressee', () => {
    const { sender } = getDetails(
      'Frau\nAna Muster\nWeg 1\n3000 Bern\n\nBetreibungsamt Zürich 4\nHohlstrasse 35\n8004 Zürich',
    );
    expect(sender).toMatchObject({
      name: 'Betreibungsamt Zürich 4',
      street: 'Hohlstrasse',
      buildingNumber: '35',
      postalCode: '8004',
    });
  });

  test('the creditor is not taken for the sender', () => {
    expect(
      getDetails('Zahlungsbefehl\nGläubiger: Muster AG, Weg 1, 3000 Bern').sender,
    ).toBeUndefined();
  });

  test('an agency is not taken for the landlord', () => {
    expect(getDetails(getLetterText('de-rent-increase-letter')).landlord).toBeUndefined();
  });

  test('the items of a demand exclude its total', () => {
    expect(getDetails(getLetterText('de-collector-items')).claimItems).toEqual([
      { itemType: 'principal', amountCents: 18_990 },
      { itemType: 'interest', amountCents: 475 },
      { itemType: 'damage', amountCents: 14_500 },
      { itemType: 'otherFee', amountCents: 3000 },
    ]);
  });
});

test.each([
  ['de-order-bill-of-exchange', 'billOfExchange'],
  ['de-order-with-back-page', undefined],
  ['fr-disability-refusal', 'courtAppeal'],
  ['de-tax-objection-ruling', 'courtAppeal'],
  ['de-rent-arrears-warning', 'rentArrears'],
  ['fr-dismissal-insurer-employer', undefined],
])('the special case of %s is %s', (letterId, expected) => {
  const analysis = analyzeLetter(getLetterText(letterId));
  expect(findSpecialCase(analysis, analysis.letterType)).toBe(expected);
});

test('text after MAX_LETTER_LENGTH is ignored', () => {
  expect(
    getDetails(`${'Text\n'.repeat(MAX_LETTER_LENGTH)}Bern, 1.3.2027`).letterDate,
  ).toBeUndefined();
});

test('any text yields a letter type', () => {
  const fragments = getLetterText('de-rent-increase-form').split(/(?= )/);
  const fragment = fc.oneof(fc.constantFrom('\n', ...fragments), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(fragment, { size: 'medium' }), parts => {
      expect(LETTER_TYPES).toContain(analyzeLetter(parts.join('')).letterType);
    }),
  );
});

test.each([
  ['a reference row with initials', 'Ihr Zeichen Kunden-Nr. Datum\nrw/cd 12-345 3.2.27'],
  ['a row under a dispatch date column', 'Incarto Data di spedizione Anno\n1.234 03.02.2027 2026'],
  ['a dateline with a weekday', 'Le Locle, le mercredi 3 février 2027'],
])('finds the letter date in %s', (_layout, text) => {
  expect(findLetterDates(parseLetterText(text), 'other').letterDate).toBe('2027-02-03');
});
