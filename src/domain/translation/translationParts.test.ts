import { cleanTranslation } from './translationParts';

test('removes bold markers that the model added', () => {
  expect(cleanTranslation('Mahnung', '**Reminder**', 'en')).toBe('Reminder');
});

test('keeps the asterisks of a masked number', () => {
  expect(cleanTranslation('Karte **** 1234', 'Card **** 1234', 'en')).toBe('Card **** 1234');
});
