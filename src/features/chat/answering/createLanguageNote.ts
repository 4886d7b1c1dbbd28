import type { Language } from '../../../domain/language';
import { createKeywordMatcher } from '../../../domain/research/keywords';

/** Written in the language itself, which a small model follows more reliably than a name. */
const LANGUAGE_NOTES: Record<Language, { rule: string; exception: string }> = {
  de: {
    rule: 'Antworte auf Deutsch.',
    exception: 'Wird ein Text in einer anderen Sprache verlangt, schreibe ihn in jener Sprache.',
  },
  en: {
    rule: 'Answer in English.',
    exception: 'If a text in another language is requested, write it in that language.',
  },
  fr: {
    rule: 'Réponds en français.',
    exception: 'Si un texte est demandé dans une autre langue, rédige-le dans cette langue.',
  },
  it: {
    rule: 'Rispondi in italiano.',
    exception: "Se è richiesto un testo in un'altra lingua, scrivilo in quella lingua.",
  },
  ru: {
    rule: 'Отвечай на русском языке.',
    exception: 'Если просят текст на другом языке, напиши его на том языке.',
  },
  'sr-Latn': {
    rule: 'Odgovori na srpskom, latinicom.',
    exception: 'Ako se traži tekst na drugom jeziku, napiši ga na tom jeziku.',
  },
};

const mentionsLanguage = createKeywordMatcher(`
  deutsch, hochdeutsch, ins deutsche, englisch*, französisch*, italienisch*, russisch*, serbisch*, übersetz*,
  german, english, french, italian, russian, serbian, translat*,
  allemand, anglais, français, italien, russe, serbe, tradu*,
  tedesco, inglese, francese, italiano, russo, serbo,
  немецк*, английск*, французск*, итальянск*, русск*, сербск*, переведи*,
  nemačk*, englesk*, francusk*, italijansk*, rusk*, srpsk*, prevedi*`);

/** The rule ends the prompt, so without the exception it would override "Write it in German". */
export function createLanguageNote(question: string, language: Language): string {
  const { rule, exception } = LANGUAGE_NOTES[language];
  return mentionsLanguage(question) ? `${rule} ${exception}` : rule;
}
