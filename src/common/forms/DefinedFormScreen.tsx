import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import type { ScreenProps } from '../../ui/Screen';
import { FieldList } from './FieldList';
import { FormContext, type FormContextValue } from './useFormField';

interface DefinedFormScreenProps extends ScreenProps, FormContextValue {
  submitLabel: string;
  /** Precedes the fields; children follow them, and footer precedes the submit button. */
  introduction?: ReactNode;
}

/** The screen of a form from useForm: its fields with their issues, and the submit button. */
export function DefinedFormScreen(props: DefinedFormScreenProps) {
  const {
    form,
    isReadOnly,
    renderFieldAction,
    submitLabel,
    introduction,
    footer,
    children,
    ...screenProps
  } = props;
  const { submitForm, isSubmitting } = form.formik;
  return (
    <FormikProvider value={form.formik}>
      <FormContext value={{ form, isReadOnly, renderFieldAction }}>
        <FormScreen
          {...screenProps}
          footer={
            <>
              {footer}
              <Button label={submitLabel} isBusy={isSubmitting} onPress={() => void submitForm()} />
            </>
          }
        >
          {introduction}
          <FieldList fields={form.fields} pathPrefix="" />
          {children}
        </FormScreen>
      </FormContext>
    </FormikProvider>
  );
}
