import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { restrictFields } from '../../../src/domain/forms/restrictFields';
import {
  BIRTH_DATE_FIELD,
  GENDER_FIELD,
  PLACE_AND_DATE_FIELDS,
  SENDER_FIELD,
} from '../common/fields';
import { SIGNATORIES_FIELD } from '../common/signatories';
import { getCodedPhraseWarning } from './getCodedPhraseWarning';

export const IS_REQUEST = { purpose: 'request' };
export const IS_ISSUED = { purpose: ['final', 'interim', 'confirmation'] };
export const HAS_ASSESSMENT = { purpose: ['final', 'interim'] };

export const REFERENCE_TITLES = {
  final: [
    'Employment reference',
    'Arbeitszeugnis',
    'Certificat de travail',
    'Attestato di lavoro',
    'Характеристика с места работы',
    'Svedočanstvo o radu',
  ],
  interim: [
    'Interim reference',
    'Zwischenzeugnis',
    'Certificat de travail intermédiaire',
    'Attestato di lavoro intermedio',
    'Промежуточная характеристика',
    'Privremeno svedočanstvo o radu',
  ],
  confirmation: [
    'Confirmation of employment',
    'Arbeitsbestätigung',
    'Attestation de travail',
    'Conferma d’impiego',
    'Справка с места работы',
    'Potvrda o zaposlenju',
  ],
} as const;

const RATING_OPTIONS = {
  veryGood: ['Very good', 'Sehr gut', 'Très bien', 'Ottimo', 'Очень хорошо', 'Vrlo dobro'],
  good: ['Good', 'Gut', 'Bien', 'Buono', 'Хорошо', 'Dobro'],
  satisfactory: [
    'Satisfactory',
    'Genügend',
    'Suffisant',
    'Sufficiente',
    'Удовлетворительно',
    'Zadovoljavajuće',
  ],
  custom: [
    'In my own words only',
    'Nur in eigenen Worten',
    'Avec mes propres mots',
    'Solo con parole mie',
    'Только своими словами',
    'Samo svojim rečima',
  ],
} as const;

const ASSESSMENT_FIELDS = {
  duties: {
    kind: 'group',
    label: [
      'Main duties',
      'Hauptaufgaben',
      'Tâches principales',
      'Mansioni principali',
      'Основные обязанности',
      'Glavni zadaci',
    ],
    itemLabel: ['Duty', 'Aufgabe', 'Tâche', 'Mansione', 'Обязанность', 'Zadatak'],
    addLabel: [
      'Add duty',
      'Aufgabe hinzufügen',
      'Ajouter une tâche',
      'Aggiungi mansione',
      'Добавить обязанность',
      'Dodaj zadatak',
    ],
    fields: {
      duty: {
        kind: 'text',
        label: ['Description', 'Beschreibung', 'Description', 'Descrizione', 'Описание', 'Opis'],
      },
    },
  },
  performance: {
    kind: 'select',
    section: ['Assessment', 'Beurteilung', 'Appréciation', 'Valutazione', 'Оценка', 'Ocena'],
    label: [
      'Performance',
      'Leistung',
      'Qualité du travail',
      'Prestazioni',
      'Результаты работы',
      'Učinak',
    ],
    options: RATING_OPTIONS,
  },
  performanceDetails: {
    kind: 'multiline',
    isOptional: true,
    getWarning: getCodedPhraseWarning,
    label: [
      'Knowledge, way of working, achievements',
      'Fachwissen, Arbeitsweise, Erfolge',
      'Connaissances, méthode de travail, réussites',
      'Conoscenze, metodo di lavoro, successi',
      'Знания, стиль работы, достижения',
      'Znanje, način rada, uspesi',
    ],
  },
  conduct: {
    kind: 'select',
    label: ['Conduct', 'Verhalten', 'Conduite', 'Condotta', 'Поведение', 'Ponašanje'],
    options: RATING_OPTIONS,
  },
  conductDetails: {
    kind: 'multiline',
    isOptional: true,
    getWarning: getCodedPhraseWarning,
    label: [
      'Teamwork, leadership, trustworthiness',
      'Zusammenarbeit, Führung, Vertrauenswürdigkeit',
      'Esprit d’équipe, encadrement, loyauté',
      'Collaborazione, conduzione, affidabilità',
      'Работа в команде, руководство, надёжность',
      'Timski rad, rukovođenje, pouzdanost',
    ],
  },
  hasCustomerContact: {
    kind: 'boolean',
    label: [
      'The job involves contact with customers',
      'Die Stelle umfasst Kundenkontakt',
      'Le poste implique des contacts avec la clientèle',
      'L’impiego comporta contatti con la clientela',
      'Работа связана с клиентами',
      'Posao uključuje kontakt sa klijentima',
    ],
  },
} as const satisfies Fields;

const EMPLOYEE_FIELDS = {
  firstName: {
    kind: 'text',
    keyboard: 'name',
    section: [
      'Employee',
      'Angestellte Person',
      'Personne employée',
      'Dipendente',
      'Работник',
      'Zaposleno lice',
    ],
    label: ['First name', 'Vorname', 'Prénom', 'Nome proprio', 'Имя', 'Ime'],
  },
  lastName: {
    kind: 'text',
    keyboard: 'name',
    label: ['Surname', 'Nachname', 'Nom de famille', 'Cognome', 'Фамилия', 'Prezime'],
  },
  gender: GENDER_FIELD,
  birthDate: BIRTH_DATE_FIELD,
  jobTitle: {
    kind: 'text',
    section: ['Employment', 'Anstellung', 'Emploi', 'Impiego', 'Работа', 'Zaposlenje'],
    label: ['Job title', 'Funktion', 'Fonction', 'Funzione', 'Должность', 'Radno mesto'],
  },
  workloadPercent: {
    kind: 'number',
    isOptional: true,
    min: 1,
    max: 100,
    label: [
      'Workload in %',
      'Pensum in %',
      'Taux d’activité en %',
      'Grado d’occupazione in %',
      'Занятость в %',
      'Obim rada u %',
    ],
  },
  startDate: {
    kind: 'date',
    label: [
      'Start of employment',
      'Eintritt',
      'Début de l’emploi',
      'Inizio dell’impiego',
      'Начало работы',
      'Početak radnog odnosa',
    ],
  },
  endDate: {
    kind: 'date',
    when: { purpose: 'final' },
    label: [
      'End of employment',
      'Austritt',
      'Fin de l’emploi',
      'Fine dell’impiego',
      'Окончание работы',
      'Kraj radnog odnosa',
    ],
  },
} as const satisfies Fields;

export const fields = {
  purpose: {
    kind: 'select',
    initialValue: 'final',
    label: [
      'What would you like to write?',
      'Was möchten Sie schreiben?',
      'Que souhaitez-vous rédiger ?',
      'Che cosa desidera scrivere?',
      'Что вы хотите составить?',
      'Šta želite da napišete?',
    ],
    options: {
      ...REFERENCE_TITLES,
      request: [
        'Request to my employer',
        'Zeugnisgesuch an meinen Arbeitgeber',
        'Demande à mon employeur',
        'Richiesta al mio datore di lavoro',
        'Запрос моему работодателю',
        'Zahtev mom poslodavcu',
      ],
    },
  },
  requestedType: {
    kind: 'select',
    when: IS_REQUEST,
    label: [
      'What do you need?',
      'Was benötigen Sie?',
      'De quoi avez-vous besoin ?',
      'Di che cosa ha bisogno?',
      'Что вам нужно?',
      'Šta vam je potrebno?',
    ],
    options: REFERENCE_TITLES,
  },
  isConfirmationRequested: {
    kind: 'boolean',
    when: { purpose: 'confirmation' },
    label: [
      'The employee asked for a confirmation without an assessment',
      'Die Person hat eine Bestätigung ohne Beurteilung verlangt',
      'La personne a demandé une attestation sans appréciation',
      'La persona ha chiesto una conferma senza valutazione',
      'Работник попросил справку без оценки',
      'Zaposleni je tražio potvrdu bez ocene',
    ],
  },
  sender: SENDER_FIELD,
  recipient: {
    kind: 'party',
    role: 'recipient',
    when: IS_REQUEST,
    label: [
      'Employer',
      'Arbeitgeber',
      'Employeur',
      'Datore di lavoro',
      'Работодатель',
      'Poslodavac',
    ],
  },
  ...restrictFields(IS_ISSUED, EMPLOYEE_FIELDS),
  confirmedEndDate: {
    ...EMPLOYEE_FIELDS.endDate,
    isOptional: true,
    when: { purpose: 'confirmation' },
  },
  leavingReason: {
    kind: 'select',
    when: { purpose: 'final' },
    initialValue: 'unstated',
    label: [
      'Reason for leaving',
      'Austrittsgrund',
      'Motif du départ',
      'Motivo della partenza',
      'Причина ухода',
      'Razlog odlaska',
    ],
    options: {
      unstated: [
        'Do not state',
        'Nicht nennen',
        'Ne pas l’indiquer',
        'Non indicarlo',
        'Не указывать',
        'Ne navoditi',
      ],
      resignation: [
        'Own request',
        'Eigener Wunsch',
        'Démission',
        'Dimissioni',
        'По собственному желанию',
        'Na lični zahtev',
      ],
      fixedTerm: [
        'End of the fixed term',
        'Ablauf der Befristung',
        'Fin de la durée convenue',
        'Fine della durata pattuita',
        'Истёк срок договора',
        'Istek ugovorenog roka',
      ],
      economic: [
        'Economic reasons',
        'Wirtschaftliche Gründe',
        'Motifs économiques',
        'Motivi economici',
        'Экономические причины',
        'Ekonomski razlozi',
      ],
    },
  },
  isLeavingRegretted: {
    kind: 'boolean',
    when: { purpose: 'final' },
    label: [
      'We regret the departure',
      'Wir bedauern den Austritt',
      'Nous regrettons ce départ',
      'Siamo dispiaciuti per la partenza',
      'Мы сожалеем об уходе',
      'Žalimo zbog odlaska',
    ],
  },
  ...restrictFields(HAS_ASSESSMENT, ASSESSMENT_FIELDS),
  signatories: { ...SIGNATORIES_FIELD, when: IS_ISSUED },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
