import { formatDate } from '../calendarDate';
import type { RichText } from '../document/DocumentModel';
import { formatAddress, getAddressLines } from '../document/formatAddress';
import { isFilledIn } from '../forms/condition';
import { isRecord, readParty } from '../forms/formInputs';
import { type FormText, type LocalizedText, localizeText } from '../forms/localizedText';
import { formatIban } from '../iban';
import { type Language, LANGUAGES } from '../language';
import { formatMoney, groupDigits } from '../money';
import type { Scope } from './Scope';

/** Matches {path}, {path:format} and {path|first|second}. */
const PLACEHOLDER_PATTERN = /\{([\w.]+)(?::(\w+))?(?:\|([^{}]*))?\}/g;
/** Matches the marker of an article, paragraph or letter, and the space after it. */
const CITATION_MARKER_PATTERN =
  /((?:^|[\s(’])(?:art|abs|bst|paras?|al|cpv|lett?|ст|ч|п|абз|čl|st|t|tač)\.) /gi;
/** Matches the space before a percent sign, and the spaces of French punctuation. */
const PUNCTUATION_SPACE_PATTERN = /(«) | (?=[%:;?!»])/g;
const BOLD_MARKER = '**';
/** Smaller numbers, years among them, get no group separator. */
const MIN_GROUPED_NUMBER = 10_000;

/** Replaces the placeholders of text. A value is inserted as it is, and never read as markup. */
export function fillText(text: FormText, scope: Scope): string {
  return insertNoBreakSpaces(localizeText(text, scope.language)).replace(
    PLACEHOLDER_PATTERN,
    (placeholder, path: string, format?: string, alternatives?: string) => {
      const filledText =
        alternatives === undefined
          ? formatValue(getValue(path, scope), format ?? scope.fields[path]?.kind, scope)
          : selectAlternative(path, alternatives.split('|'), scope);
      if (filledText === undefined) {
        throw new Error(`Placeholder ${placeholder} has no value in language=${scope.language}`);
      }
      return filledText;
    },
  );
}

/** Like fillText, and sets the parts between double asterisks in bold. */
export function fillRichText(text: FormText, scope: Scope): RichText {
  const parts = localizeText(text, scope.language).split(BOLD_MARKER);
  if (parts.length === 1) return fillText(text, scope);
  return parts
    .map((part, index) => ({ text: fillText(part, scope), isBold: index % 2 === 1 }))
    .filter(run => run.text !== '');
}

export function isFormText(value: unknown): value is FormText {
  return typeof value === 'string' || isLocalizedText(value);
}

export function isLocalizedText(value: unknown): value is LocalizedText {
  return (
    Array.isArray(value) &&
    value.length === LANGUAGES.length &&
    value.every(text => typeof text === 'string')
  );
}

function insertNoBreakSpaces(text: string): string {
  return text
    .replace(CITATION_MARKER_PATTERN, '$1\u00a0')
    .replace(PUNCTUATION_SPACE_PATTERN, '$1\u00a0');
}

function getValue(path: string, scope: Scope): unknown {
  return path
    .split('.')
    .reduce<unknown>((parent, key) => (isRecord(parent) ? parent[key] : undefined), scope.values);
}

function formatValue(value: unknown, format: string | undefined, scope: Scope): string | undefined {
  if (typeof value === 'string') {
    if (format === 'date') return formatDate(value);
    return format === 'iban' ? formatIban(value) : value;
  }
  if (typeof value === 'number') {
    if (format === 'money') return formatMoney(value);
    return value < MIN_GROUPED_NUMBER ? String(value) : groupDigits(String(value));
  }
  if (isLocalizedText(value)) return fillText(value, scope);
  if (!isRecord(value)) return undefined;
  const party = readParty(value);
  return format === 'lines' ? getAddressLines(party).join('\n') : formatAddress(party);
}

/** Selects by a select field's option order, a number's plural form, or whether a value is set. */
function selectAlternative(path: string, alternatives: string[], scope: Scope): string | undefined {
  const field = scope.fields[path];
  const value = getValue(path, scope);
  if (field?.kind === 'select')
    return alternatives[Object.keys(field.options).indexOf(String(value))];
  if (typeof value === 'number') return selectPluralForm(value, alternatives, scope.language);
  return alternatives[isFilledIn(value) ? 0 : 1];
}

function selectPluralForm(count: number, forms: string[], language: Language): string | undefined {
  const category = new Intl.PluralRules(language).select(count);
  if (category === 'one') return forms[0];
  // A Russian fraction has the category "other" and takes the form of "few": 4.5 недели.
  const isFew = category === 'few' || (language === 'ru' && category === 'other');
  return isFew ? forms[1] : forms.at(-1);
}
