import type { Language } from '../language';

interface CitationWords {
  article: string;
  /** The inflected forms of `article`, by the word that precedes it. */
  articleByPrecedingWord?: ReadonlyMap<string, string>;
  paragraph: string;
  letter: string;
  number: string;
  following: string;
  /** Returns the text between an article number and actName. */
  getActPrefix: (actName: string) => string;
}

export const CITATION_WORDS: Record<Language, CitationWords> = {
  de: {
    article: 'Artikel',
    paragraph: 'Absatz',
    letter: 'Buchstabe',
    number: 'Ziffer',
    following: 'und folgende',
    getActPrefix: () => ' ',
  },
  en: {
    article: 'Article',
    paragraph: 'paragraph',
    letter: 'letter',
    number: 'number',
    following: 'and following',
    getActPrefix: actName => (actName.startsWith('Ordinance') ? ' of ' : ' of the '),
  },
  fr: {
    article: 'article',
    paragraph: 'alinéa',
    letter: 'lettre',
    number: 'chiffre',
    following: 'et suivants',
    getActPrefix(actName) {
      if (actName.startsWith('Code')) return ' du ';
      return actName.startsWith('Ordonnance') ? ' de l’' : ' de la ';
    },
  },
  it: {
    article: 'articolo',
    paragraph: 'capoverso',
    letter: 'lettera',
    number: 'numero',
    following: 'e seguenti',
    getActPrefix(actName) {
      if (actName.startsWith('Codice')) return ' del ';
      return actName.startsWith('Ordinanza') ? ' dell’' : ' della ';
    },
  },
  ru: {
    article: 'статья',
    articleByPrecedingWord: new Map([
      ['согласно', 'статье'],
      ['по', 'статье'],
      ['в', 'статье'],
      ['со', 'статьёй'],
      ['основании', 'статьи'],
    ]),
    paragraph: 'часть',
    letter: 'буква',
    number: 'пункт',
    following: 'и следующие',
    // The act's name is in the nominative, so it follows as an apposition.
    getActPrefix: () => ', ',
  },
  'sr-Latn': {
    article: 'član',
    articleByPrecedingWord: new Map([
      ['prema', 'članu'],
      ['po', 'članu'],
      ['u', 'članu'],
      ['sa', 'članom'],
      ['osnovu', 'člana'],
    ]),
    paragraph: 'stav',
    letter: 'slovo',
    number: 'tačka',
    following: 'i sledeći',
    getActPrefix: () => ', ',
  },
};
