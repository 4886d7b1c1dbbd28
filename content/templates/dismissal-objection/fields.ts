import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { employmentNoticeForm } from '../../calculators/employmentNoticeForm';
import { EMPLOYMENT_TERMS_FIELDS } from '../common/employmentNotice';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';

const { noticeReceiptDate, statedEndDate, absences } = employmentNoticeForm.fields;

export const fields = {
  ...EMPLOYMENT_TERMS_FIELDS,
  noticeReceiptDate: {
    ...noticeReceiptDate,
    section: ['Dismissal', 'Kündigung', 'Licenciement', 'Licenziamento', 'Увольнение', 'Otkaz'],
  },
  statedEndDate,
  hasWrittenReasons: {
    kind: 'boolean',
    label: [
      'I have the reasons in writing',
      'Ich habe eine schriftliche Begründung',
      'J’ai reçu les motifs par écrit',
      'Ho la motivazione scritta',
      'У меня есть письменное обоснование',
      'Imam pisano obrazloženje',
    ],
  },
  objectionReasons: {
    kind: 'multiline',
    isOptional: true,
    draftInstruction:
      'State factually, in the first person, why the employee considers the dismissal abusive. Name no diagnosis and do not accept the dismissal.',
    label: [
      'Why is the dismissal abusive?',
      'Warum ist die Kündigung missbräuchlich?',
      'Pourquoi le congé est-il abusif ?',
      'Perché la disdetta è abusiva?',
      'Почему увольнение недобросовестно?',
      'Zašto je otkaz zloupotreba?',
    ],
    hint: [
      'The objection is valid without reasons. Name no diagnosis.',
      'Die Einsprache gilt auch ohne Begründung. Nennen Sie keine Diagnose.',
      'L’opposition vaut même sans motifs. N’indiquez aucun diagnostic.',
      'L’opposizione vale anche senza motivi. Non indichi alcuna diagnosi.',
      'Возражение действительно и без обоснования. Не называйте диагноз.',
      'Prigovor važi i bez obrazloženja. Ne navodite dijagnozu.',
    ],
  },
  absences,
  enclosesCertificate: {
    kind: 'boolean',
    initialValue: true,
    when: { absences: true },
    label: [
      'I enclose the medical certificate or call-up order',
      'Ich lege das Arztzeugnis oder Aufgebot bei',
      'Je joins le certificat médical ou l’ordre de marche',
      'Allego il certificato medico o l’ordine di marcia',
      'Прилагаю справку врача или повестку',
      'Prilažem lekarsko uverenje ili poziv za službu',
    ],
  },
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: [
      'Employer',
      'Arbeitgeber',
      'Employeur',
      'Datore di lavoro',
      'Работодатель',
      'Poslodavac',
    ],
  },
  sender: SENDER_FIELD,
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
