import { SPECIAL_LEAVE_TYPES } from '../../../src/domain/calculators/blockingPeriods';
import type { FormValues, RuleIssue } from '../../../src/domain/forms/FormDefinition';
import type { TemplateRule } from '../../../src/domain/templates/Template';
import { employmentNoticeForm } from '../../calculators/employmentNoticeForm';

const { fields } = employmentNoticeForm;

/** OR 336c changes on the next day. */
export const BLOCKING_PERIODS_VALID_UNTIL_DATE = '2027-06-30';

export const EMPLOYMENT_TERMS_FIELDS = {
  employmentType: {
    ...fields.employmentType,
    section: [
      'Employment',
      'Arbeitsverhältnis',
      'Rapports de travail',
      'Rapporto di lavoro',
      'Трудовой договор',
      'Radni odnos',
    ],
  },
  employmentStartDate: fields.employmentStartDate,
  contractualNoticeMonths: { ...fields.contractualNoticeMonths, min: 1 },
  probationMonths: fields.probationMonths,
  isContractSignedOnStartDate: {
    ...fields.isContractSignedOnStartDate,
    when: { probationMonths: true },
  },
} as const;

export const EMPLOYMENT_TYPE_RULE: TemplateRule = {
  field: 'employmentType',
  severity: 'error',
  when: { employmentType: ['fixedTerm', 'apprenticeship', 'publicEmployment', 'summaryDismissal'] },
  text: [
    'This letter covers only ordinary notice in a permanent job under private law. Your case has other rules, some with very short deadlines: get advice today.',
    'Dieser Brief gilt nur für die ordentliche Kündigung einer unbefristeten privatrechtlichen Stelle. Für Ihren Fall gelten andere Regeln mit teils sehr kurzen Fristen: Lassen Sie sich heute beraten.',
    'Cette lettre ne vaut que pour le congé ordinaire d’un emploi de droit privé de durée indéterminée. Votre cas suit d’autres règles, aux délais parfois très courts : demandez conseil aujourd’hui.',
    'Questa lettera vale solo per la disdetta ordinaria di un impiego privato a tempo indeterminato. Al Suo caso si applicano altre regole, con termini a volte molto brevi: chieda consulenza oggi.',
    'Это письмо подходит только для обычного расторжения бессрочного договора по частному праву. В вашем случае правила иные, а сроки бывают очень короткими: обратитесь за консультацией сегодня.',
    'Ovo pismo važi samo za redovan otkaz privatnopravnog ugovora na neodređeno vreme. Za vaš slučaj važe druga pravila, ponekad sa vrlo kratkim rokovima: potražite savet danas.',
  ],
};

export function isSpecialLeaveItem({ type }: { type: string }): boolean {
  return SPECIAL_LEAVE_TYPES.some(leaveType => leaveType === type);
}

type EmploymentValues = Omit<FormValues<typeof fields>, 'noticeGivenBy'>;

/** Applies the calculator's date checks. Returns no issue while the employment fields are hidden. */
export function checkEmploymentDates(values: Partial<EmploymentValues>): RuleIssue[] {
  if (!values.employmentStartDate) return [];
  // The employment fields are visible together, and the checks do not read noticeGivenBy.
  return employmentNoticeForm.checkValues?.(values as FormValues<typeof fields>) ?? [];
}
