import { EMPTY_PARTY, type Party } from '../party';
import { isConditionMet, type UnknownValues } from './condition';
import type {
  Field,
  Fields,
  FormDefinition,
  FormInputs,
  FormIssue,
  FormValues,
  GroupField,
  InputErrorCode,
  PartyField,
  TypedField,
} from './FormDefinition';
import { readItems, readParty, readPhoto, readText } from './formInputs';
import { parseTypedInput } from './parseTypedInput';

export const DEFAULT_MAX_ITEM_COUNT = 50;
const MAX_ADDRESS_PART_LENGTH = 140;
const PARTY_KEYS = Object.keys(EMPTY_PARTY) as (keyof Party)[];
const REQUIRED_PARTY_KEYS: readonly (keyof Party)[] = ['name', 'postalCode', 'town'];

export interface ParsedForm<Values = UnknownValues> {
  /** Null while any issue is an error. */
  values: Values | null;
  issues: FormIssue[];
  /** The paths of the fields whose condition is not met. */
  hiddenPaths: Set<string>;
}

type Report = Omit<ParsedForm, 'values'>;

/** Parses and validates inputs. It reports every issue, and throws for no input. */
export function parseForm<F extends Fields>(
  { fields, checkValues }: FormDefinition<F>,
  inputs: FormInputs,
): ParsedForm<FormValues<F>> {
  const report: Report = { issues: [], hiddenPaths: new Set() };
  const hasError = () => report.issues.some(issue => issue.severity === 'error');
  const values = parseFields(fields, inputs, '', {}, report) as FormValues<F>;
  if (checkValues && !hasError()) report.issues.push(...checkValues(values));
  return { ...report, values: hasError() ? null : values };
}

function parseFields(
  fields: Fields,
  inputs: FormInputs,
  pathPrefix: string,
  outerValues: UnknownValues,
  report: Report,
): UnknownValues {
  const values: Record<string, unknown> = {};
  const scope = { ...outerValues };
  for (const [key, field] of Object.entries(fields)) {
    const path = pathPrefix + key;
    if (isConditionMet(field.when, scope)) {
      values[key] = parseField(field, inputs[key], path, scope, report);
    } else {
      values[key] = getHiddenValue(field);
      report.hiddenPaths.add(path);
    }
    scope[key] = values[key];
  }
  return values;
}

function getHiddenValue({ kind }: Field): unknown {
  if (kind === 'group') return [];
  return kind === 'boolean' ? false : undefined;
}

function parseField(
  field: Field,
  input: unknown,
  path: string,
  scope: UnknownValues,
  report: Report,
): unknown {
  switch (field.kind) {
    case 'notice':
      return undefined;
    case 'boolean':
      return input === true;
    case 'select':
    case 'photo': {
      const value =
        field.kind === 'photo'
          ? readPhoto(input)
          : Object.keys(field.options).find(key => key === input);
      if (value === undefined && !field.isOptional) addError(report, path, 'choiceRequired');
      return value;
    }
    case 'party':
      return parseParty(field, readParty(input), path, report);
    case 'group':
      return parseGroup(field, readItems(input), path, scope, report);
    default:
      return parseTypedField(field, cleanText(readText(input)), path, report);
  }
}

function parseTypedField(field: TypedField, text: string, path: string, report: Report): unknown {
  if (text === '') {
    if (!field.isOptional) addError(report, path, 'required');
    return undefined;
  }
  const result = parseTypedInput(field, text);
  if ('code' in result) {
    const isAllowed = field.kind === 'iban' && field.allowsInvalid;
    report.issues.push({ path, severity: isAllowed ? 'warning' : 'error', ...result });
    return isAllowed ? text : undefined;
  }
  const message = field.getWarning?.(text);
  if (message) report.issues.push({ path, severity: 'warning', message });
  return result.value;
}

function parseParty(
  field: PartyField,
  input: Party,
  path: string,
  report: Report,
): Party | undefined {
  const party = { ...input };
  for (const key of PARTY_KEYS) party[key] = cleanText(input[key]);
  party.countryCode = party.countryCode.toUpperCase();
  const isEmpty = PARTY_KEYS.every(key => key === 'countryCode' || party[key] === '');
  if (isEmpty && field.isOptional) return undefined;

  for (const key of PARTY_KEYS) {
    if (party[key] === '' && REQUIRED_PARTY_KEYS.includes(key)) {
      addError(report, `${path}.${key}`, 'required');
    } else if (party[key].length > MAX_ADDRESS_PART_LENGTH) {
      addError(report, `${path}.${key}`, 'tooLong', MAX_ADDRESS_PART_LENGTH);
    }
  }
  if (!/^[A-Z]{2}$/.test(party.countryCode))
    addError(report, `${path}.countryCode`, 'invalidCountryCode');
  if (party.countryCode === 'CH' && !/^([1-9]\d{3})?$/.test(party.postalCode)) {
    addError(report, `${path}.postalCode`, 'invalidPostalCode');
  }
  return party;
}

function parseGroup(
  field: GroupField,
  items: FormInputs[],
  path: string,
  scope: UnknownValues,
  report: Report,
): UnknownValues[] {
  const { fields, isOptional, maxCount = DEFAULT_MAX_ITEM_COUNT } = field;
  if (items.length === 0 && !isOptional) addError(report, path, 'itemRequired');
  if (items.length > maxCount) addError(report, path, 'tooManyItems', maxCount);
  return items.map((item, index) => parseFields(fields, item, `${path}.${index}.`, scope, report));
}

function cleanText(text: string): string {
  return text.trim().normalize('NFC');
}

function addError(report: Report, path: string, code: InputErrorCode, limit?: number): void {
  report.issues.push({ path, severity: 'error', code, limit });
}
