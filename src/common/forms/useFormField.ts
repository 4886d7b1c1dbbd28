import { getIn } from 'formik';
import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { Field, FormIssue } from '../../domain/forms/FormDefinition';
import { listDependentPaths } from './listDependentPaths';
import type { Form } from './useForm';
import { useTextLocalizer } from './useTextLocalizer';

export interface FormContextValue {
  form: Form;
  /** Ignores every change, for saved work without an entitlement. */
  isReadOnly?: boolean;
  /** Adds a control under a field, such as a button that fills it in. */
  renderFieldAction?: (field: Field, path: string) => ReactNode;
}

export const FormContext = createContext<FormContextValue | null>(null);

export function useFormContext(): FormContextValue {
  const context = useContext(FormContext);
  if (!context) throw new Error('useFormContext requires an enclosing DefinedFormScreen');
  return context;
}

/** Returns the state of the field at path. Its error shows once it is left or the form submitted. */
export function useFormField(path: string) {
  const { t } = useTranslation(['documents', 'common']);
  const localize = useTextLocalizer();
  const { form, isReadOnly } = useFormContext();
  const { formik, fields, inputs, issues } = form;
  const input: unknown = getIn(inputs, path);
  const isTouched = formik.submitCount > 0 || getIn(formik.touched, path) === true;
  const error = issues.find(issue => issue.severity === 'error' && issue.path === path);

  function getMessage(issue: FormIssue): string {
    if ('message' in issue) return localize(issue.message);
    switch (issue.code) {
      case 'required':
      case 'invalidDate':
      case 'invalidAmount':
      case 'invalidNumber':
        return t(`common:form.${issue.code}`);
      default:
        return t(`inputErrors.${issue.code}`, { limit: issue.limit });
    }
  }

  return {
    input,
    error: isTouched && error ? getMessage(error) : undefined,
    /** The parts of an address are too narrow for a banner, so a party shows their warnings. */
    getWarnings: ({ kind }: Field) =>
      issues
        .filter(issue => issue.severity === 'warning')
        .filter(
          issue => issue.path === path || (kind === 'party' && issue.path.startsWith(`${path}.`)),
        )
        .map(getMessage),
    isReadOnly,
    setInput(newInput: unknown) {
      if (isReadOnly) return;
      for (const changedPath of [path, ...listDependentPaths(fields, inputs, path)])
        void formik.setFieldValue(changedPath, newInput);
    },
    markTouched: () => void formik.setFieldTouched(path),
  };
}
