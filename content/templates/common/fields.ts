import type { Field, Fields } from '../../../src/domain/forms/FormDefinition';

export const SENDER_FIELD = {
  kind: 'party',
  role: 'sender',
  label: [
    'Your details',
    'Ihre Angaben',
    'Vos coordonnées',
    'I Suoi dati',
    'Ваши данные',
    'Vaši podaci',
  ],
} as const satisfies Field;

/** The last fields of a form. The letter heads and PLACE_AND_DATE print them. */
export const PLACE_AND_DATE_FIELDS = {
  signingPlace: {
    kind: 'text',
    keyboard: 'name',
    profileKey: 'town',
    section: [
      'Place and date',
      'Ort und Datum',
      'Lieu et date',
      'Luogo e data',
      'Место и дата',
      'Mesto i datum',
    ],
    label: ['Place', 'Ort', 'Lieu', 'Luogo', 'Место', 'Mesto'],
  },
  signingDate: {
    kind: 'date',
    isInitiallyToday: true,
    label: ['Date', 'Datum', 'Date', 'Data', 'Дата', 'Datum'],
  },
} as const satisfies Fields;

/** For gendered wording, as in {gender|die Mieterin|der Mieter}. */
export const GENDER_FIELD = {
  kind: 'select',
  label: [
    'Wording in the document',
    'Bezeichnung im Dokument',
    'Forme dans le document',
    'Forma nel documento',
    'Род в тексте документа',
    'Rod u tekstu dokumenta',
  ],
  options: {
    feminine: ['Feminine', 'Weiblich', 'Féminin', 'Femminile', 'Женский', 'Ženski'],
    masculine: ['Masculine', 'Männlich', 'Masculin', 'Maschile', 'Мужской', 'Muški'],
  },
} as const satisfies Field;

export const BIRTH_DATE_FIELD = {
  kind: 'date',
  isBirthDate: true,
  label: [
    'Date of birth',
    'Geburtsdatum',
    'Date de naissance',
    'Data di nascita',
    'Дата рождения',
    'Datum rođenja',
  ],
} as const satisfies Field;
