import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import type { LetterHeadNode } from '../../../src/domain/templates/Template';

export const PLACE_AND_DATE: LocalizedText = [
  '{signingPlace}, {signingDate}',
  '{signingPlace}, {signingDate}',
  '{signingPlace}, le {signingDate}',
  '{signingPlace}, {signingDate}',
  '{signingPlace}, {signingDate}',
  '{signingPlace}, {signingDate}',
];

/** Needs the party fields `sender` and `recipient`, and PLACE_AND_DATE_FIELDS. */
export const LETTER_HEAD: LetterHeadNode = {
  sender: 'sender',
  recipient: 'recipient',
  dateLine: PLACE_AND_DATE,
};

export const REGISTERED_LETTER_HEAD: LetterHeadNode = {
  ...LETTER_HEAD,
  deliveryNote: [
    'Registered mail',
    'Einschreiben',
    'Recommandé',
    'Raccomandata',
    'Заказное письмо',
    'Preporučeno',
  ],
};

export const SALUTATION: LocalizedText = [
  'Dear Sir or Madam,',
  'Sehr geehrte Damen und Herren',
  'Madame, Monsieur,',
  'Gentili signore, egregi signori,',
  'Уважаемые дамы и господа!',
  'Poštovani,',
];

export const CLOSING: LocalizedText = [
  'Yours faithfully,',
  'Freundliche Grüsse',
  'Veuillez agréer, Madame, Monsieur, mes salutations distinguées.',
  'Distinti saluti',
  'С уважением',
  'S poštovanjem',
];

export const ENCLOSURES: LocalizedText = [
  'Enclosures',
  'Beilagen',
  'Annexes',
  'Allegati',
  'Приложения',
  'Prilozi',
];
