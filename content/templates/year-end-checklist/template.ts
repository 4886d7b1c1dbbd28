import { isConditionMet, type UnknownValues } from '../../../src/domain/forms/condition';
import { LANGUAGES } from '../../../src/domain/language';
import {
  type ContentNode,
  defineTemplate,
  type NextStep,
} from '../../../src/domain/templates/Template';
import { accountsSection, staffSection, vatSection } from './businessSections';
import { computeValues } from './computeValues';
import { fields, IS_BUSINESS } from './fields';
import { insuranceSection, taxSection } from './privateSections';
import type { TaskSection } from './TaskSection';

const SECTIONS = [accountsSection, vatSection, staffSection, insuranceSection, taxSection];
const DATED_TASKS = SECTIONS.flatMap(listDatedTasks);

function createSectionNode({ when, heading, tasks }: TaskSection): ContentNode {
  return { when, content: [{ heading }, { style: 'check', list: tasks }] };
}

/** Returns the tasks of section that have a deadline, with the section's condition added. */
function listDatedTasks(section: TaskSection): NextStep[] {
  return section.tasks
    .filter(task => task.deadline)
    .map(task => ({
      ...task,
      when: values => isConditionMet(section.when, values) && isConditionMet(task.when, values),
    }));
}

function isOverdue({ deadline }: NextStep, values: UnknownValues): boolean {
  return deadline !== undefined && String(values[deadline.dateKey]) < String(values.today);
}

function createReminderStep(task: NextStep): NextStep {
  return { ...task, when: values => isConditionMet(task.when, values) && !isOverdue(task, values) };
}

export const template = defineTemplate({
  fields,
  // The list is for the user alone, so it can be exported in every UI language.
  languages: LANGUAGES,
  computeValues,
  rules: [
    {
      field: 'taxReturnDate',
      severity: 'error',
      when: ({ taxReturnDate, yearEndDate }) =>
        taxReturnDate !== undefined && taxReturnDate <= yearEndDate,
      text: [
        'The return for {year} is due after that year has ended.',
        'Die Steuererklärung {year} ist erst nach Ablauf dieses Jahres fällig.',
        'La déclaration {year} n’est due qu’après la fin de cette année-là.',
        'La dichiarazione {year} va inoltrata solo dopo la fine di quell’anno.',
        'Декларацию за {year} год подают после его окончания.',
        'Prijava za {year} podnosi se tek po isteku te godine.',
      ],
    },
  ],
  warnings: [
    {
      when: values =>
        DATED_TASKS.some(task => isConditionMet(task.when, values) && isOverdue(task, values)),
      text: [
        'Some dates for {year} have passed. Reminders are offered only for those still ahead.',
        'Einzelne Termine für {year} sind schon vorbei. Erinnerungen gibt es nur für die noch bevorstehenden.',
        'Certaines échéances de {year} sont déjà passées. Seules celles à venir donnent lieu à un rappel.',
        'Alcune scadenze del {year} sono già passate. I promemoria sono proposti solo per quelle future.',
        'Часть сроков за {year} год уже прошла. Напоминания предлагаются только для предстоящих.',
        'Neki rokovi za {year} već su prošli. Podsetnici se nude samo za predstojeće.',
      ],
    },
  ],
  content: [
    {
      title: [
        'Year-end checklist {year}',
        'Checkliste zum Jahresende {year}',
        'Liste de contrôle de fin d’année {year}',
        'Lista di controllo di fine anno {year}',
        'Список дел на конец {year} года',
        'Kontrolna lista za kraj {year}. godine',
      ],
    },
    { when: { canton: false }, text: '{legalFormLabel}' },
    {
      when: { canton: true },
      text: [
        '{legalFormLabel}, canton: {canton}',
        '{legalFormLabel}, Kanton {canton}',
        '{legalFormLabel}, canton : {canton}',
        '{legalFormLabel}, Cantone: {canton}',
        '{legalFormLabel}, кантон {canton}',
        '{legalFormLabel}, kanton {canton}',
      ],
    },
    ...SECTIONS.map(createSectionNode),
    {
      when: IS_BUSINESS,
      note: [
        'The dates assume that the financial year is the calendar year.',
        'Die Termine gelten, wenn das Geschäftsjahr dem Kalenderjahr entspricht.',
        'Les échéances supposent que l’exercice coïncide avec l’année civile.',
        'Le scadenze presuppongono che l’esercizio coincida con l’anno civile.',
        'Сроки указаны для финансового года, совпадающего с календарным.',
        'Rokovi važe ako se poslovna godina poklapa sa kalendarskom.',
      ],
    },
  ],
  nextSteps: [
    {
      text: [
        'Print the list, tick off what is done and save the deadlines that apply to you.',
        'Drucken Sie die Liste aus, haken Sie Erledigtes ab und speichern Sie die Fristen, die Sie betreffen.',
        'Imprimez la liste, cochez ce qui est fait et enregistrez les délais qui vous concernent.',
        'Stampi la lista, spunti ciò che è fatto e salvi i termini che La riguardano.',
        'Распечатайте список, отмечайте сделанное и сохраните сроки, которые вас касаются.',
        'Odštampajte listu, štiklirajte urađeno i sačuvajte rokove koji se odnose na vas.',
      ],
    },
    ...DATED_TASKS.map(createReminderStep),
  ],
});
