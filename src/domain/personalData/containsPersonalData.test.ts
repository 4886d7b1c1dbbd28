import fc from 'fast-check';
import { formatDate, toCalendarDate } from '../calendarDate';
import { formatMoney } from '../money';
import { containsPersonalData } from './containsPersonalData';

test.each([
  'AHV756/1234/5678/97',
  '756. 1234. 5678. 97',
  '756, 1234, 5678, 97',
  "756'1234'5678'97",
  '７５６．１２３４．５６７８．９７',
  '756\u200b1234\u200b5678\u200b97',
  'sieben fünf sechs eins zwei drei vier fünf sechs sieben acht neun sieben',
  '756 Punkt 1234 Punkt 5678 Punkt 97',
  'alte Nummer 123.45.678.113',
  'счёт СН93 0076 2011 6238 5295 7',
  'CH 93 0076 2011 6238 5295 7',
  'ch93.0076.2011.6238.5295.7',
  'CH93\n0076\n2011\n6238\n5295\n7',
  'FR14 2004 1010 0505 0001 3M02 606',
  'IT60 X054 2811 1010 0000 0123 456',
  'LI21 0881 0000 2324 013A A',
  'nl91abna0417164300',
  'MT84 MALT 0110 0001 2345 MTLC AST0 01S',
  'IBAN 9300762011623852957',
  'račun 160-5100123456789-12',
  'jürg+miete@bücher.example',
  'иван@пример.рф',
  'anna @ example.com',
  'anna(at)example.com',
  'anna [at] example [dot] com',
  'anna at example dot com',
  'anna.muster at example.com',
  'marie arobase exemple point ch',
  'иван собака example точка ru',
  'ivan at example.com',
  '756.1234.5678',
  '4111 **** **** 1111',
  '+41 79 250.50 12',
  '+41790001234',
  '079/000 12 34',
  '079.000.12.34',
  '(044) 000 11 22',
  '079 – 000 12 34',
  '06.00.00.12.34',
  '06 01 02 03 04',
  '+33 6 00 00 12 34',
  'chiamami al 347 000 1234',
  'chiamami al 347 0001234',
  'il mio numero è 3470001234',
  '8 (916) 000-12-34',
  '064/000-1234',
  '(202) 555-0123',
  'Zürich 8004 079 000 12 34',
  '4111-1111-1111-1112',
  '4111 1111 1111 1111 12/28 123',
  '5555.5555.5555.4444',
  '2200 1234 5678 9010',
  'bezahlt mit 1234 5678 9012 3456',
  'Diners 3056 930902 5904',
  'mit 4222222222222 bezahlt',
])('detects %j', text => {
  expect(containsPersonalData(text)).toBe(true);
});

test.each([
  'CHE 123 456 788',
  'CH-020.3.912.345-6',
  '0.25 0.50 0.75 1.00',
  'vom 01.02.2026 - 03.04.2026',
  'dal 01.02.26 al 03.04.26',
  '01/2026-09/2026',
  'Termin 08.01.2027 09.30',
  'offen 08.00-12.00 13.30-17.00',
  'Löhne 4500 4600 4700 4800',
  'les impôts de 2021 2022 2023 2024 2025',
  '1 756 000 000 франков',
  'EUR 1.756.000,00',
  'ISBN 978-3-03-123456-7',
  'Referenz 21 00000 00003 13947 14300 09017',
  'RF18 5390 0754 7034',
  'ISIN CH0012032048',
  'Einschreiben 98.00.123456.12345678 und RR123456789CH',
  'SR 0.142.112.681',
  'SR 0.831.109.268.1',
  'Art. 271 272 273 274 OR',
  'Rechnung 2026-00123',
  'Koordinaten 47.376887, 8.541694',
  'IP 192.168.10.12',
  'Miete 1500 + 250.00 300.00',
  'Look at admin.ch',
  '10 Stück @12.50',
  'Folge @mieterverband',
  'Handy 1299.00 gekauft',
])('accepts %j', text => {
  expect(containsPersonalData(text)).toBe(false);
});

test('detects an AHV number with any digits and separator', () => {
  const separators = fc.constantFrom('', '.', ' ', '-', '\u00a0', '–', '/', '_');
  fc.assert(
    fc.property(fc.stringMatching(/^\d{10}$/), separators, (digits, separator) => {
      const groups = ['756', digits.slice(0, 4), digits.slice(4, 8), digits.slice(8)];
      expect(containsPersonalData(`Nr. ${groups.join(separator)}?`)).toBe(true);
    }),
    {
      examples: [
        ['1234201112', '-'],
        ['2011201220', ' '],
      ],
    },
  );
});

test('accepts any amount with a date', () => {
  fc.assert(
    fc.property(fc.nat(1e10), fc.integer({ min: 0, max: 2e12 }), (cents, timeMs) => {
      expect(
        containsPersonalData(`${formatMoney(cents)} ${formatDate(toCalendarDate(timeMs))}`),
      ).toBe(false);
    }),
  );
});
