import { filterEntries, findTemplatesForArticles, TEMPLATE_CATALOG } from './catalog';

test('lists 27 distinct templates', () => {
  expect(new Set(TEMPLATE_CATALOG.map(entry => entry.id)).size).toBe(27);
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
