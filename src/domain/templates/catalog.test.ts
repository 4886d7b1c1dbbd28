import { readdirSync } from 'node:fs';
import { INVOICE_TEMPLATE_IDS } from '../invoice/Invoice';
import { filterEntries, findTemplatesForArticles, TEMPLATE_CATALOG } from './catalog';

test('lists 27 distinct templates', () => {
  expect(new Set(TEMPLATE_CATALOG.map(entry => entry.id)).size).toBe(27);
});

test('registers every template directory', () => {
  const directoryNames = readdirSync('content/templates').filter(
    name => name !== 'catalog' && name !== 'common',
  );
  const registeredEntries = TEMPLATE_CATALOG.filter(entry => entry.importTemplate);
  expect(new Set(registeredEntries.map(entry => entry.id))).toEqual(new Set(directoryNames));
});

test('only the invoice and the quote have no template module', () => {
  const entries = TEMPLATE_CATALOG.filter(entry => !entry.importTemplate);
  expect(new Set(entries.map(entry => entry.id))).toEqual(new Set(INVOICE_TEMPLATE_IDS));
});

test('finds a template by a German term under a Russian UI', () => {
  expect(filterEntries(TEMPLATE_CATALOG, 'zahlungsbefehl', 'ru')).toMatchObject([
    { id: 'payment-order-objection' },
  ]);
});

test('ranks the template of the best-matching article first', () => {
  expect(findTemplatesForArticles(['ZGB 505', 'BV 8', 'OR 270b'])).toMatchObject([
    { id: 'will-draft' },
    { id: 'rent-increase-challenge' },
  ]);
});
