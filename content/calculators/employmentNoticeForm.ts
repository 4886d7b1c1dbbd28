import { checkDateOrder } from '../../src/domain/calculators/checkDateOrder';
import { defineForm } from '../../src/domain/forms/FormDefinition';
import { ABSENCES_FIELD } from './absencesField';
import { SHARED_TEXTS } from './sharedTexts';

export const employmentNoticeForm = defineForm({
  fields: {
    employmentType: {
      kind: 'select',
      initialValue: 'openEnded',
      label: [
        'Your situation',
        'Ihre Situation',
        'Votre situation',
        'La sua situazione',
        'Ваша ситуация',
        'Vaša situacija',
      ],
      options: {
        openEnded: [
          'Permanent job, private employer',
          'Unbefristet, privater Arbeitgeber',
          'Durée indéterminée, employeur privé',
          'Durata indeterminata, datore privato',
          'Бессрочный договор, частный работодатель',
          'Na neodređeno, privatni poslodavac',
        ],
        fixedTerm: [
          'Fixed-term contract',
          'Befristeter Vertrag',
          'Contrat de durée déterminée',
          'Contratto a tempo determinato',
          'Срочный договор',
          'Ugovor na određeno',
        ],
        apprenticeship: [
          'Apprenticeship',
          'Lehrvertrag',
          'Apprentissage',
          'Tirocinio',
          'Ученический договор',
          'Ugovor o učenju zanata',
        ],
        publicEmployment: [
          'Public-law employment',
          'Öffentlich-rechtliche Anstellung',
          'Emploi de droit public',
          'Impiego di diritto pubblico',
          'Государственная служба',
          'Javna služba',
        ],
        summaryDismissal: [
          'Notice with immediate effect',
          'Fristlose Kündigung',
          'Résiliation immédiate',
          'Risoluzione immediata',
          'Немедленное расторжение',
          'Otkaz bez otkaznog roka',
        ],
      },
    },
    contractualNoticeMonths: {
      kind: 'number',
      label: SHARED_TEXTS.noticeMonths,
      max: 24,
      isOptional: true,
      hint: [
        'Check the contract and any collective agreement. If empty, the statutory period applies.',
        'Prüfen Sie Vertrag und GAV. Ohne Angabe gilt die gesetzliche Frist.',
        'Vérifiez le contrat et la CCT. Sans indication, le délai légal s’applique.',
        'Controlli contratto e CCL. Se vuoto, vale il termine legale.',
        'Проверьте трудовой и коллективный договоры. Если не заполнено, действует срок по закону.',
        'Proverite ugovor i kolektivni ugovor. Ako je prazno, važi zakonski rok.',
      ],
    },
    employmentStartDate: { kind: 'date', label: SHARED_TEXTS.employmentStartDate },
    probationMonths: {
      kind: 'number',
      initialValue: '1',
      max: 12,
      label: [
        'Probation in months',
        'Probezeit in Monaten',
        'Temps d’essai en mois',
        'Periodo di prova in mesi',
        'Испытательный срок, месяцев',
        'Probni rad u mesecima',
      ],
    },
    isContractSignedOnStartDate: {
      kind: 'boolean',
      label: [
        'Contract made on the first working day',
        'Vertrag am ersten Arbeitstag geschlossen',
        'Contrat conclu le premier jour de travail',
        'Contratto concluso il primo giorno di lavoro',
        'Договор заключён в первый рабочий день',
        'Ugovor zaključen prvog radnog dana',
      ],
    },
    noticeGivenBy: {
      kind: 'select',
      label: SHARED_TEXTS.noticeGivenBy,
      section: ['Notice', 'Kündigung', 'Congé', 'Disdetta', 'Уведомление', 'Otkaz'],
      options: {
        employer: [
          'Employer',
          'Arbeitgeber',
          'Employeur',
          'Datore di lavoro',
          'Работодатель',
          'Poslodavac',
        ],
        employee: [
          'Employee',
          'Arbeitnehmer/in',
          'Employé·e',
          'Dipendente',
          'Работник',
          'Zaposleni',
        ],
      },
    },
    noticeReceiptDate: {
      kind: 'date',
      label: SHARED_TEXTS.noticeReceiptDate,
      hint: SHARED_TEXTS.noticeReceiptDateHint,
    },
    statedEndDate: {
      kind: 'date',
      isOptional: true,
      label: [
        'End date in the notice',
        'Enddatum laut Kündigung',
        'Date de fin selon le congé',
        'Data di fine secondo la disdetta',
        'Дата окончания в уведомлении',
        'Datum prestanka u otkazu',
      ],
    },
    absences: ABSENCES_FIELD,
  },
  checkValues: values => [
    ...checkDateOrder('noticeReceiptDate', values.noticeReceiptDate, values.employmentStartDate),
    ...values.absences.flatMap(({ startDate, endDate, birthDate }, index) => [
      ...checkDateOrder(`absences.${index}.endDate`, endDate, startDate),
      ...checkDateOrder(`absences.${index}.birthDate`, birthDate, startDate),
    ]),
  ],
});
