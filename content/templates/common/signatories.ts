import type { Field } from '../../../src/domain/forms/FormDefinition';
import type { ContentNode } from '../../../src/domain/templates/Template';

/** The people who sign for an organisation. Two cover a joint signing authority. */
export const SIGNATORIES_FIELD = {
  kind: 'group',
  maxCount: 2,
  label: [
    'Who signs?',
    'Wer unterschreibt?',
    'Qui signe ?',
    'Chi firma?',
    'Кто подписывает?',
    'Ko potpisuje?',
  ],
  itemLabel: ['Signature', 'Unterschrift', 'Signature', 'Firma', 'Подпись', 'Potpis'],
  addLabel: [
    'Add signature',
    'Unterschrift hinzufügen',
    'Ajouter une signature',
    'Aggiungi firma',
    'Добавить подпись',
    'Dodaj potpis',
  ],
  fields: {
    signatoryName: {
      kind: 'text',
      keyboard: 'name',
      label: ['Name', 'Name', 'Nom', 'Nome', 'Имя и фамилия', 'Ime i prezime'],
    },
    signatoryRole: {
      kind: 'text',
      label: ['Role', 'Stellung', 'Qualité', 'Ruolo', 'Должность подписанта', 'Funkcija'],
    },
  },
} as const satisfies Field;

/** Needs the fields `sender` and `signatories`. */
export const ORGANISATION_SIGNATURES: ContentNode = {
  signatures: [{ forEach: 'signatories', text: '{signatoryName}, {signatoryRole}\n{sender.name}' }],
};
