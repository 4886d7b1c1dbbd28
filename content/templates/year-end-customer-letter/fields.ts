import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';

export const IS_EMAIL = { channel: 'email' };

export const fields = {
  channel: {
    kind: 'select',
    initialValue: 'letter',
    label: [
      'How will you send it?',
      'Wie versenden Sie den Brief?',
      'Comment l’enverrez-vous ?',
      'Come la invierà?',
      'Как вы его отправите?',
      'Kako ga šaljete?',
    ],
    options: {
      letter: [
        'By post, with an address',
        'Per Post, mit Adresse',
        'Par la poste, avec adresse',
        'Per posta, con indirizzo',
        'Почтой, с адресом',
        'Poštom, sa adresom',
      ],
      circular: [
        'On paper, without an address',
        'Auf Papier, ohne Adresse',
        'Sur papier, sans adresse',
        'Su carta, senza indirizzo',
        'На бумаге, без адреса',
        'Na papiru, bez adrese',
      ],
      email: ['By e-mail', 'Per E-Mail', 'Par e-mail', 'Per e-mail', 'По эл. почте', 'Imejlom'],
    },
  },
  hasPermission: {
    kind: 'boolean',
    when: IS_EMAIL,
    label: [
      'All recipients have consented, or are customers who were told that they can opt out',
      'Alle Angeschriebenen haben eingewilligt oder wurden beim Kauf auf die Abmeldemöglichkeit hingewiesen',
      'Tous les destinataires ont consenti ou ont été informés, lors d’un achat, qu’ils pouvaient refuser',
      'Tutti i destinatari hanno acconsentito o sono stati informati all’acquisto di potersi opporre',
      'Все получатели дали согласие или при покупке узнали о праве отказаться',
      'Svi primaoci su pristali ili su pri kupovini obavešteni da mogu da se odjave',
    ],
  },
  optOutEmail: {
    kind: 'text',
    keyboard: 'email',
    profileKey: 'email',
    when: IS_EMAIL,
    label: [
      'E-mail address for opting out',
      'E-Mail-Adresse für Abmeldungen',
      'Adresse e-mail de désinscription',
      'Indirizzo e-mail per disiscriversi',
      'Эл. адрес для отказа от рассылки',
      'Imejl adresa za odjavu',
    ],
  },
  sender: SENDER_FIELD,
  recipient: {
    kind: 'party',
    role: 'recipient',
    when: { channel: 'letter' },
    label: ['Customer', 'Kundin oder Kunde', 'Client ou cliente', 'Cliente', 'Клиент', 'Klijent'],
  },
  salutation: {
    kind: 'text',
    isOptional: true,
    section: ['Content', 'Inhalt', 'Contenu', 'Contenuto', 'Содержание', 'Sadržaj'],
    label: [
      'Personal salutation',
      'Persönliche Anrede',
      'Formule d’appel personnelle',
      'Saluto personale',
      'Личное обращение',
      'Lično obraćanje',
    ],
  },
  message: {
    kind: 'multiline',
    isOptional: true,
    draftInstruction:
      'A short, warm paragraph in a year-end letter from a small business to its customers, written as "we", without salutation or closing.',
    label: [
      'Your message',
      'Ihre Botschaft',
      'Votre message',
      'Il Suo messaggio',
      'Ваше сообщение',
      'Vaša poruka',
    ],
    hint: [
      'Thanks and good wishes are already in the letter.',
      'Dank und gute Wünsche stehen bereits im Brief.',
      'Les remerciements et les vœux figurent déjà dans la lettre.',
      'Ringraziamenti e auguri sono già nella lettera.',
      'Благодарность и пожелания уже есть в письме.',
      'Zahvalnost i želje su već u pismu.',
    ],
  },
  hasClosingDays: {
    kind: 'boolean',
    label: [
      'Announce closing days',
      'Betriebsferien ankündigen',
      'Annoncer une fermeture',
      'Annunciare una chiusura',
      'Сообщить о нерабочих днях',
      'Najaviti neradne dane',
    ],
  },
  firstClosedDate: {
    kind: 'date',
    when: { hasClosingDays: true },
    label: [
      'Closed from',
      'Geschlossen ab',
      'Fermé dès le',
      'Chiuso dal',
      'Закрыто с',
      'Zatvoreno od',
    ],
  },
  lastClosedDate: {
    kind: 'date',
    when: { hasClosingDays: true },
    label: [
      'Up to and including',
      'Bis und mit',
      'Jusqu’au (inclus)',
      'Fino al (compreso)',
      'По (включительно)',
      'Zaključno sa',
    ],
  },
  hasChanges: {
    kind: 'boolean',
    label: [
      'Announce new prices or other changes',
      'Neue Preise oder andere Änderungen ankündigen',
      'Annoncer de nouveaux prix ou d’autres changements',
      'Annunciare nuovi prezzi o altre modifiche',
      'Сообщить о новых ценах или других изменениях',
      'Najaviti nove cene ili druge izmene',
    ],
  },
  changes: {
    kind: 'multiline',
    when: { hasChanges: true },
    label: [
      'What changes?',
      'Was ändert sich?',
      'Qu’est-ce qui change ?',
      'Che cosa cambia?',
      'Что меняется?',
      'Šta se menja?',
    ],
  },
  changeDate: {
    kind: 'date',
    when: { hasChanges: true },
    label: ['Valid from', 'Gültig ab', 'Valable dès le', 'Valido dal', 'Действует с', 'Važi od'],
  },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
