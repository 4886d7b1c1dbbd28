import type { Delivery } from '../calculators/deadlineRules';
import type { CalendarDate } from '../calendarDate';
import type { ListBlock, TableColumn } from '../document/DocumentModel';
import type { Condition, UnknownValues } from '../forms/condition';
import type { Fields, FormValues, RuleIssue } from '../forms/FormDefinition';
import type { FormText, LocalizedText } from '../forms/localizedText';
import type { Language } from '../language';
import type { Party } from '../party';
import type { QrBill } from '../qrBill/QrBill';

export interface Repeatable<Values = UnknownValues> {
  /** The key of a group or a computed list. Each item's values join those of the form. */
  forEach?: string;
  /** With forEach, it is checked for each item. */
  when?: Condition<Values>;
}

export type TextItem<Values = UnknownValues> = FormText | (Repeatable<Values> & { text: FormText });

export interface RowItem<Values = UnknownValues> extends Repeatable<Values> {
  label: FormText;
  value: FormText;
}

/** A bare text is a paragraph. docs/templates.md describes the placeholders in texts. */
export type ContentNode<Values = UnknownValues> = FormText | StructuredNode<Values>;

export type StructuredNode<Values = UnknownValues> = Repeatable<Values> & { isLocked?: boolean } & (
    | { title: FormText }
    | { heading: FormText }
    | { subheading: FormText }
    | { text: FormText }
    | { note: FormText }
    | { list: readonly TextItem<Values>[]; style?: ListBlock['style'] }
    /** photo is the key of a photo field, which stands beside the rows if it is filled in. */
    | { rows: readonly RowItem<Values>[]; isTotals?: boolean; photo?: string }
    /** table is the key of a group or a computed list, which gives one row for each item. */
    | { table: string; columns: readonly ColumnNode[] }
    | { letterHead: LetterHeadNode }
    /** qrBill is the key of a computed QrBill, which becomes the payment part. */
    | { qrBill: string }
    | { signatures: readonly TextItem<Values>[] }
    /** With clause, a numbered heading precedes content. Numbers skip no omitted clause. */
    | { clause?: FormText; content: readonly ContentNode<Values>[] }
  );

export interface ColumnNode extends Omit<TableColumn, 'header'> {
  header: FormText;
  cell: FormText;
}

/** sender and recipient are the keys of party values. */
export interface LetterHeadNode {
  sender: string;
  recipient: string;
  dateLine: FormText;
  deliveryNote?: FormText;
}

export interface TemplateRule<Values = UnknownValues> {
  /** The path of the field that shows text while the condition holds. */
  field: string;
  severity: RuleIssue['severity'];
  when: Condition<Values>;
  text: FormText;
}

export interface NextStep<Values = UnknownValues> {
  when?: Condition<Values>;
  text: FormText;
  articleIds?: readonly string[];
  /** A date that the user can save. dateKey is the key of a date field or a computed date. */
  deadline?: { dateKey: string; title: FormText; delivery?: Delivery };
}

export interface Template<Values = UnknownValues> {
  fields: Fields;
  checkValues?: (values: UnknownValues) => RuleIssue[];
  computeValues?: (values: UnknownValues, today: CalendarDate) => UnknownValues;
  /** Recurring wording, used in texts as a placeholder. A term may contain placeholders. */
  terms?: Readonly<Record<string, LocalizedText>>;
  rules?: readonly TemplateRule<Values>[];
  /** Shown above the preview. */
  warnings?: readonly TextItem<Values>[];
  /** The languages in which it can be exported; by default German, French, Italian and English. */
  languages?: readonly Language[];
  /** It is valid only if copied by hand: it gets the draft header and exports only as PDF. */
  isHandwrittenDraft?: boolean;
  /** Where a letter would be void, this replaces content. It is in the UI language and locked. */
  checklist?: { when: Condition<Values>; content: readonly ContentNode<Values>[] };
  /** After this day, the preview says that the template may be outdated. */
  validUntilDate?: CalendarDate;
  content: readonly ContentNode<Values>[];
  nextSteps: readonly NextStep<Values>[];
}

type ComputedValue =
  string | number | boolean | null | undefined | LocalizedText | Party | QrBill | readonly object[];

type TemplateDefinition<F extends Fields, Computed> = {
  fields: F;
  /** Checks that rules cannot express, such as those of a group item or of a reused form. */
  checkValues?: (values: FormValues<F>) => RuleIssue[];
  /** Derives further values. It runs before the rules, so it must accept any parsed values. */
  computeValues?: (values: FormValues<F>, today: CalendarDate) => Computed;
} & Omit<Template<NoInfer<FormValues<F> & Computed>>, 'fields' | 'checkValues' | 'computeValues'>;

/** Type-checks the predicates of a template against its fields and computed values. */
export function defineTemplate<
  const F extends Fields,
  Computed extends Record<string, ComputedValue> = Record<never, never>,
>(definition: TemplateDefinition<F, Computed>): Template {
  // The engine passes only values that it parsed with definition.fields.
  return definition as unknown as Template;
}
