import fc from 'fast-check';
import { respondAsFocbs } from '../../../dev/fakes/research/respondAsFocbs';
import { respondAsUidRegister } from '../../../dev/fakes/research/respondAsUidRegister';
import { createSuccess, parseResponse } from '../ResearchResult';
import { parseCompanies } from './fetchCompanies';
import { parseRateTable } from './fetchRateTable';

const RATES_XML = respondAsFocbs({ url: 'd=20270107', timeoutMs: 0 }).body;
const COMPANIES_XML = respondAsUidRegister({
  url: '',
  body: '<a:organisationName>Muster<',
  timeoutMs: 0,
}).body;

const parseRates = (xml: string) => parseRateTable(xml, '2027-01-08', 'de').rates;

/** Generates xml with up to 20 characters replaced by arbitrary text. */
function generateCorruptedXml(xml: string) {
  return fc
    .tuple(fc.nat(xml.length), fc.nat(20), fc.string())
    .map(([index, length, text]) => xml.slice(0, index) + text + xml.slice(index + length));
}

test('rejects rates that do not apply on the date', () => {
  expect(() => parseRateTable(RATES_XML, '2027-01-09', 'de')).toThrow('gueltigkeit');
});

test('rejects every truncated rate table', () => {
  fc.assert(
    fc.property(fc.nat(RATES_XML.length - 1), length => {
      expect(() => parseRates(RATES_XML.slice(0, length))).toThrow();
    }),
  );
});

test('a corrupted rate table gives a failure or positive prices', () => {
  fc.assert(
    fc.property(generateCorruptedXml(RATES_XML), body => {
      const result = parseResponse(createSuccess({ body }), parseRates);
      return !result.isOk || result.value.every(rate => Number(rate.chfPrice) > 0);
    }),
  );
});

test('a corrupted register response gives a failure or complete UIDs', () => {
  fc.assert(
    fc.property(generateCorruptedXml(COMPANIES_XML), body => {
      const result = parseResponse(createSuccess({ body }), parseCompanies);
      return !result.isOk || result.value.every(company => company.uid.length === 9);
    }),
  );
});

test('leaves out only the currency whose price is missing', () => {
  const rates = parseRates(RATES_XML.replace('2.4500', ''));
  expect(rates.map(rate => rate.currency)).toEqual(['CHF', 'EUR', 'USD', 'GBP', 'JPY', 'RSD']);
});

test('reads a deleted company with a terminated VAT entry', () => {
  expect(parseCompanies(COMPANIES_XML)[2]).toMatchObject({
    status: 'deleted',
    vatStatus: 'not-registered',
  });
});
