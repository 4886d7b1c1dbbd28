import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../ChoiceRows';
import type { FieldTexts } from '../FieldFrame';
import { TextField, type TextFieldProps } from '../TextField';
import { FieldAnchor } from './FormScreen';

/** name is the field's path in the values of the enclosing Formik form. */
interface FormFieldProps extends Omit<FieldTexts, 'error'> {
  name: string;
}

/** Holds the text as typed. Its error shows once the field has been left or the form submitted. */
export function FormTextField({ name, ...fieldProps }: FormFieldProps & TextFieldProps) {
  const { t } = useTranslation('common');
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  return (
    <FieldAnchor name={name}>
      <TextField
        placeholder={fieldProps.keyboard === 'date' ? t('form.datePlaceholder') : undefined}
        {...fieldProps}
        value={value}
        error={touched ? error : undefined}
        onChangeText={setValue}
        onBlur={() => setTouched(true)}
      />
    </FieldAnchor>
  );
}

export function FormCheckbox({ name, label, hint }: FormFieldProps) {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return <CheckboxRow title={label} subtitle={hint} value={value} onChange={setValue} />;
}
