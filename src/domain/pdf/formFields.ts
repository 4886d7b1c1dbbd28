import { z } from 'zod';
import type { NormalizedRectangle } from '../scanning/geometry';

/** Changed fields by name: a text, the state of a checkbox or the selected options. */
export const formValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.boolean(), z.array(z.string())]),
);

export type FormValues = z.infer<typeof formValuesSchema>;
export type FormValue = FormValues[string];

export interface FieldWidget {
  pageIndex: number;
  box: NormalizedRectangle;
  /** The option that this button of a radio group selects. */
  optionValue?: string;
}

export type FieldInput =
  | { type: 'text'; value: string; isMultiline: boolean; maxLength?: number }
  | { type: 'checkbox'; value: boolean }
  | {
      type: 'choice';
      value: string[];
      options: { value: string; label: string }[];
      isMultiple: boolean;
    };

export type FormField = FieldInput & { name: string; label: string; widgets: FieldWidget[] };

/** Returns fields with their changed values. A value of the wrong type is ignored. */
export function applyFormValues(fields: readonly FormField[], values: FormValues): FormField[] {
  return fields.map(field => {
    const value = values[field.name];
    if (field.type === 'text' && typeof value === 'string') return { ...field, value };
    if (field.type === 'checkbox' && typeof value === 'boolean') return { ...field, value };
    return field.type === 'choice' && Array.isArray(value) ? { ...field, value } : field;
  });
}

/** Returns the text that a text or choice field shows. */
export function getFieldText(field: FormField): string {
  if (field.type === 'checkbox') return '';
  if (field.type === 'text') return field.value;
  return field.value
    .map(value => field.options.find(option => option.value === value)?.label ?? value)
    .join(', ');
}
