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
