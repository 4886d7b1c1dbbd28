import { type FormikProps, useFormik } from 'formik';
import { useMemo } from 'react';
import type {
  Fields,
  FormDefinition,
  FormInputs,
  FormValues,
} from '../../domain/forms/FormDefinition';
import { type ParsedForm, parseForm } from '../../domain/forms/parseForm';
import { useServices } from '../../services/useServices';
import { useTask } from '../useTask';
import { saveContacts } from './saveContacts';

export interface FormOptions<F extends Fields> {
  definition: FormDefinition<F>;
  /** From createInputs. Only the value of the first render is used. */
  initialInputs: FormInputs;
  /** Runs when a form without errors is submitted, after its addresses are remembered. */
  onSubmit: (values: FormValues<F>, inputs: FormInputs) => unknown;
}

export interface Form<Values = unknown> extends ParsedForm<Values> {
  fields: Fields;
  /** The current inputs, for useAutosave. */
  inputs: FormInputs;
  formik: FormikProps<FormInputs>;
}

/** Runs a form definition on Formik. DefinedFormScreen shows the result. */
export function useForm<F extends Fields>(options: FormOptions<F>): Form<FormValues<F>> {
  const { definition, initialInputs, onSubmit } = options;
  const services = useServices();
  const { runTask } = useTask();

  const formik = useFormik<FormInputs>({
    initialValues: initialInputs,
    // The shown issues are derived during render, so Formik validates only to gate a submit.
    validateOnChange: false,
    validateOnBlur: false,
    validate(inputs) {
      const errors = parseForm(definition, inputs).issues.filter(
        issue => issue.severity === 'error',
      );
      return Object.fromEntries(errors.map(issue => [issue.path, issue.severity]));
    },
    onSubmit: inputs =>
      runTask(async () => {
        const { values } = parseForm(definition, inputs);
        if (values === null) return;
        await saveContacts(services, definition.fields, values);
        await onSubmit(values, inputs);
      }),
  });

  const inputs = formik.values;
  const parsedForm = useMemo(() => parseForm(definition, inputs), [definition, inputs]);
  return { ...parsedForm, fields: definition.fields, inputs, formik };
}
