import { z } from 'zod';
import { type CalendarDate, formatDate } from '../calendarDate';
import { EMPTY_PARTY, type Party, partySchema, type SenderProfile } from '../party';
import type { Field, Fields, FormInputs, Photo } from './FormDefinition';

const partialPartySchema = partySchema.partial();
const photoSchema = z.object({ jpegBase64: z.string(), aspectRatio: z.number().positive() });

export interface InputDefaults {
  today: CalendarDate;
  senderProfile?: SenderProfile;
}

/**
 * Returns an input for every field: from givenInputs (a stored draft, or values that another screen
 * passes), else the field's default. Unknown keys and values of the wrong type are dropped.
 */
export function createInputs(
  fields: Fields,
  defaults: InputDefaults,
  givenInputs: FormInputs = {},
): FormInputs {
  const entries = Object.entries(fields).map(([key, field]) => {
    const input = givenInputs[key] ?? getDefaultInput(field, defaults);
    return [key, readInput(field, input, defaults)] as const;
  });
  return Object.fromEntries(entries);
}

function getDefaultInput(field: Field, { today, senderProfile }: InputDefaults): unknown {
  if (field.kind === 'party') return field.role === 'sender' ? senderProfile : undefined;
  if (field.kind === 'group') return field.isOptional ? [] : [{}];
  if (field.kind === 'date' && field.isInitiallyToday) return formatDate(today);
  if ('profileKey' in field && field.profileKey) return senderProfile?.[field.profileKey];
  return 'initialValue' in field ? field.initialValue : undefined;
}

function readInput(field: Field, input: unknown, defaults: InputDefaults): unknown {
  switch (field.kind) {
    case 'boolean':
      return input === true;
    case 'party':
      return readParty(input);
    case 'photo':
      return readPhoto(input) ?? null;
    case 'group':
      return readItems(input).map(item => createInputs(field.fields, defaults, item));
    default:
      return readText(input);
  }
}

export function readText(input: unknown): string {
  return typeof input === 'string' || typeof input === 'number' ? String(input) : '';
}

export function readParty(input: unknown): Party {
  const party = partialPartySchema.safeParse(input).data ?? {};
  const givenEntries = Object.entries(party).filter(([, value]) => value !== undefined);
  return { ...EMPTY_PARTY, ...Object.fromEntries(givenEntries) };
}

export function readPhoto(input: unknown): Photo | undefined {
  return photoSchema.safeParse(input).data;
}

export function readItems(input: unknown): FormInputs[] {
  return Array.isArray(input) ? input.filter(isRecord) : [];
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
