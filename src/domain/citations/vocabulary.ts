import { createWordSet } from './tokens';

export const ARTICLE_MARKERS = createWordSet(`§ §§ art arts artt artikel artikeln artikels article
  articles articolo articoli ст арт статья статьи статье статью статьей статей статьям статьями
  статьях čl član člana članu članom članovi članova članove članovima članak članka članku člankom
  чл члан члана члану чланом чланови чланова члановима`);

export const PARAGRAPH_MARKERS = createWordSet(`abs absatz absatzes absätze absätzen al alinéa
  alinéas cpv capoverso capoversi comma commi par para paras paragraph paragraphs paragraphe
  paragrafo subsection абз абзац абзаца абзаце абзацу абзацем абзацы ч часть части частью п пункт
  пункта пункте пункту пунктом пункты st stav stava stavu stavom stavovi stavak stavka став става ставу`);

/** Subdivisions of a paragraph, which a citation does not keep. */
export const SUBDIVISION_MARKERS = createWordSet(`lit litera bst buchst buchstabe buchstaben ziff
  ziffer ziffern nr satz halbsatz let lett lettre lettres lettera lettere letter letters ch chiffre
  chiffres phrase phr n no nos num numero number cifra frase periodo item point sentence subpara
  subparagraph лит буква буквы пп подп подпункт подпункта предложение t tač tačka tačke tački tačku
  točka slovo alineja тач тачка`);

/** "And the following", and similar additions without a number. */
export const CONTINUATION_PHRASES = [
  'et seq',
  'et seqq',
  'et ss',
  'et s',
  'et suiv',
  'et suivants',
  'e seg',
  'e segg',
  'e ss',
  'e seguenti',
  'and following',
  'und folgende',
  'и далее',
  'и сл',
  'и след',
  'i dalje',
  'i sl',
  'in fine',
  'f',
  'ff',
  's',
  'ss',
  'seg',
  'segg',
  'sq',
  'sqq',
];

/** Words that join two numbers of a list or range, or two articles of a chain ("i.V.m."). */
export const SEPARATORS = createWordSet(`, ; & + / - ‐ – — und oder sowie bzw bis i v m ivm in
  verbindung mit and or to through conjunction with et ou à ainsi que e ed o od all nonché и или по до
  ili do te`);

/** Articles and prepositions between a number and an act, or before a repeated article marker. */
export const LINKING_WORDS = createWordSet(`des der dem im vom von of the in du de la le les l ' ’
  del della dello dell all lo gli iz из`);

/** The words before "art." in "règles de l'art", "state of the art" and "auf diese Art". */
export const IDIOM_PATTERN =
  /(regles? de l ['’]|etat de l ['’]|of (- )?the( -)?|dieser?|jeder|aller|anderer?)$/;

/** Ordinals that number a paragraph or sentence; the index is the number minus one. */
export const ORDINAL_WORDS = [
  'erster ersten first premier première primo prima',
  'zweiter zweiten second seconde deuxième secondo seconda',
  'dritter dritten third troisième terzo terza',
  'vierter vierten fourth quatrième quarto quarta',
].map(createWordSet);
