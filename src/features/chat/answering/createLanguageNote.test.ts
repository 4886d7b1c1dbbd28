import type { Language } from '../../../domain/language';
import { createLanguageNote } from './createLanguageNote';

test('a question that names no language gets only the rule', () => {
  expect(createLanguageNote('Can I work in Germany?', 'en')).toBe('Answer in English.');
});

test.each<[string, Language, string]>([
  ['Schreib meiner Nachbarin auf Französisch', 'de', 'in einer anderen Sprache'],
  ['Write to my landlord in German', 'en', 'in another language'],
  ['Écris-lui en allemand', 'fr', 'dans une autre langue'],
  ['Scrivi la lettera in tedesco', 'it', "in un'altra lingua"],
  ['Напиши арендодателю по-немецки', 'ru', 'на другом языке'],
  ['Napiši pismo na nemačkom', 'sr-Latn', 'na drugom jeziku'],
])('"%s" permits a text in another language', (question, language, expectedText) => {
  expect(createLanguageNote(question, language)).toContain(expectedText);
});
