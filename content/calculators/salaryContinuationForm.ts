import { checkDateOrder } from '../../src/domain/calculators/checkDateOrder';
import { defineForm } from '../../src/domain/forms/FormDefinition';
import { SHARED_TEXTS } from './sharedTexts';

export const salaryContinuationForm = defineForm({
  fields: {
    hasDailySicknessInsurance: {
      kind: 'boolean',
      label: [
        'The employer has daily sickness insurance',
        'Es besteht eine Krankentaggeldversicherung',
        'L’employeur a une assurance d’indemnités journalières',
        'Il datore ha un’assicurazione d’indennità giornaliera',
        'У работодателя есть страховка суточных по болезни',
        'Poslodavac ima osiguranje dnevne naknade za bolovanje',
      ],
      hint: [
        'See your contract or payslip.',
        'Siehe Vertrag oder Lohnabrechnung (KTG).',
        'Voir le contrat ou la fiche de salaire.',
        'Veda il contratto o la busta paga.',
        'См. договор или расчётный лист (KTG).',
        'Pogledajte ugovor ili obračun plate (KTG).',
      ],
    },
    isAccident: {
      kind: 'boolean',
      label: [
        'The cause is an accident',
        'Die Ursache ist ein Unfall',
        'La cause est un accident',
        'La causa è un infortunio',
        'Причина — несчастный случай',
        'Uzrok je nezgoda',
      ],
    },
    scale: {
      kind: 'select',
      label: [
        'Canton of the workplace',
        'Kanton des Arbeitsorts',
        'Canton du lieu de travail',
        'Cantone del luogo di lavoro',
        'Кантон места работы',
        'Kanton mesta rada',
      ],
      options: {
        zurich: [
          'ZH, SH, TG (Zurich scale)',
          'ZH, SH, TG (Zürcher Skala)',
          'ZH, SH, TG (échelle zurichoise)',
          'ZH, SH, TG (scala zurighese)',
          'ZH, SH, TG (цюрихская шкала)',
          'ZH, SH, TG (ciriška skala)',
        ],
        basel: [
          'BS, BL (Basel scale)',
          'BS, BL (Basler Skala)',
          'BS, BL (échelle bâloise)',
          'BS, BL (scala basilese)',
          'BS, BL (базельская шкала)',
          'BS, BL (bazelska skala)',
        ],
        bernOrZurich: [
          'ZG, GR (Bern or Zurich scale)',
          'ZG, GR (Berner oder Zürcher Skala)',
          'ZG, GR (échelle bernoise ou zurichoise)',
          'ZG, GR (scala bernese o zurighese)',
          'ZG, GR (бернская или цюрихская шкала)',
          'ZG, GR (bernska ili ciriška skala)',
        ],
        bern: [
          'Any other canton (Bern scale)',
          'Anderer Kanton (Berner Skala)',
          'Autre canton (échelle bernoise)',
          'Altro Cantone (scala bernese)',
          'Другой кантон (бернская шкала)',
          'Drugi kanton (bernska skala)',
        ],
      },
    },
    employmentStartDate: { kind: 'date', label: SHARED_TEXTS.employmentStartDate },
    absenceStartDate: {
      kind: 'date',
      label: [
        'First day of illness',
        'Erster Krankheitstag',
        'Premier jour de maladie',
        'Primo giorno di malattia',
        'Первый день болезни',
        'Prvi dan bolesti',
      ],
    },
    incapacityPercent: {
      kind: 'number',
      min: 1,
      max: 100,
      initialValue: '100',
      label: [
        'Incapacity for work, in %',
        'Arbeitsunfähigkeit, in %',
        'Incapacité de travail, en %',
        'Inabilità al lavoro, in %',
        'Нетрудоспособность, %',
        'Nesposobnost za rad, u %',
      ],
    },
    isLongTermContract: {
      kind: 'boolean',
      label: [
        'Fixed term or notice period of more than three months',
        'Befristung oder Kündigungsfrist über drei Monate',
        'Durée déterminée ou délai de congé de plus de trois mois',
        'Durata determinata o preavviso di oltre tre mesi',
        'Срок договора или уведомления больше трёх месяцев',
        'Određeno trajanje ili otkazni rok duži od tri meseca',
      ],
    },
  },
  checkValues: values =>
    checkDateOrder('absenceStartDate', values.absenceStartDate, values.employmentStartDate),
});
