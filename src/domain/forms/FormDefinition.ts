import type { Party, SenderProfile } from '../party';
import type { Condition, UnknownValues } from './condition';
import type { FormText } from './localizedText';

interface BaseField {
  label: FormText;
  hint?: FormText;
  /** Starts a section with this heading. A party or a group is a section of its own. */
  section?: FormText;
  isOptional?: boolean;
  /** Reads the parsed values of earlier fields. A hidden field is not validated and has no value. */
  when?: Condition;
}

interface BaseTypedField extends BaseField {
  /** As a user would type it. */
  initialValue?: string;
  /** Prefills the field from the sender profile. */
  profileKey?: keyof SenderProfile;
  /** Receives the trimmed text once it parses, even while other fields are incomplete. */
  getWarning?: (text: string) => FormText | undefined;
}

export interface TextField extends BaseTypedField {
  kind: 'text';
  keyboard?: 'name' | 'code' | 'email' | 'phone' | 'integer';
  maxLength?: number;
}

export interface MultilineField extends BaseTypedField {
  kind: 'multiline';
  maxLength?: number;
  /** Offers AI drafting. Tells the model, in English, what the text is for. */
  draftInstruction?: string;
}

export interface DateField extends BaseTypedField {
  kind: 'date';
  isInitiallyToday?: boolean;
  /** Rejects a two-digit year that would be read as 20xx, because it can also mean 19xx. */
  isBirthDate?: boolean;
}

export interface NumberField extends BaseTypedField {
  kind: 'number';
  /** 0 by default. */
  min?: number;
  max?: number;
  /** 0 by default. */
  maxDecimalCount?: number;
}

/** Its value is in cents. */
export interface MoneyField extends BaseTypedField {
  kind: 'money';
  allowsNegative?: boolean;
}

export interface IbanField extends BaseTypedField {
  kind: 'iban';
  /** Makes an invalid IBAN a warning instead of an error. Its value is then the typed text. */
  allowsInvalid?: boolean;
}

export interface SelectField extends BaseField {
  kind: 'select';
  /** Labels by value. */
  options: Readonly<Record<string, FormText>>;
  initialValue?: string;
}

export interface BooleanField extends BaseField {
  kind: 'boolean';
  initialValue?: boolean;
}

export interface PartyField extends BaseField {
  kind: 'party';
  /** A sender comes from the profile. A recipient is remembered and offered again. */
  role: 'sender' | 'recipient';
}

export interface PhotoField extends BaseField {
  kind: 'photo';
}

/** A repeating group. Unless it is optional, it needs at least one item. */
export interface GroupField extends BaseField {
  kind: 'group';
  fields: Fields;
  /** Names one item; the form appends its number. */
  itemLabel: FormText;
  addLabel: FormText;
  maxCount?: number;
}

/** Shows its label as a banner. It has no value. */
export interface NoticeField extends BaseField {
  kind: 'notice';
  tone: 'info' | 'warning';
}

export type TypedField =
  TextField | MultilineField | DateField | NumberField | MoneyField | IbanField;
export type Field =
  TypedField | SelectField | BooleanField | PartyField | PhotoField | GroupField | NoticeField;

/** Fields by key, in display order. */
export type Fields = Readonly<Record<string, Field>>;

export interface Photo {
  jpegBase64: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** What the user has typed or chosen, by key. It is JSON, so that a draft can be stored. */
export type FormInputs = Record<string, unknown>;

interface ValueByKind {
  text: string;
  multiline: string;
  date: string;
  number: number;
  money: number;
  iban: string;
  party: Party;
  photo: Photo;
}

type MissingValue<F> = F extends { isOptional: true } | { when: unknown } ? undefined : never;

type FieldValue<F> = F extends { kind: 'boolean' }
  ? boolean
  : F extends { kind: 'group'; fields: infer ItemFields extends Fields }
    ? FormValues<ItemFields>[]
    : F extends { kind: 'select'; options: infer Options }
      ? `${keyof Options & (string | number)}` | MissingValue<F>
      : F extends { kind: infer Kind extends keyof ValueByKind }
        ? ValueByKind[Kind] | MissingValue<F>
        : undefined;

/** The parsed values of F. A hidden or empty field is undefined, false or an empty group. */
export type FormValues<F extends Fields> = string extends keyof F
  ? UnknownValues
  : { -readonly [Key in keyof F]: FieldValue<F[Key]> };

/** A violated rule. An error blocks submitting; a warning does not. */
export interface RuleIssue {
  /** The field's path: `iban`, `sender.town` or `lines.0.price`. */
  path: string;
  severity: 'error' | 'warning';
  message: FormText;
}

export type InputErrorCode =
  | 'required'
  | 'choiceRequired'
  | 'itemRequired'
  | 'tooLong'
  | 'tooManyItems'
  | 'invalidDate'
  | 'ambiguousYear'
  | 'invalidNumber'
  | 'notInteger'
  | 'tooManyDecimals'
  | 'tooSmall'
  | 'tooLarge'
  | 'invalidAmount'
  | 'invalidIban'
  | 'invalidPostalCode'
  | 'invalidCountryCode';

/** An input that cannot be parsed. The UI translates code. */
export interface InputIssue extends Omit<RuleIssue, 'message'> {
  code: InputErrorCode;
  limit?: number;
}

export type FormIssue = RuleIssue | InputIssue;

export interface FormDefinition<F extends Fields = Fields> {
  fields: F;
  /** The cross-field rules. They run once every visible field parses. */
  checkValues?: (values: FormValues<F>) => RuleIssue[];
}

/** Infers the value types from the fields. */
export function defineForm<const F extends Fields>(
  definition: FormDefinition<F>,
): FormDefinition<F> {
  return definition;
}
