import { useTranslation } from 'react-i18next';
import type { TypedField } from '../../domain/forms/FormDefinition';
import { readText } from '../../domain/forms/formInputs';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useFormField } from './useFormField';

/** A text field that holds the input at path as typed. */
export function TypedInput({ path, ...fieldProps }: TextFieldProps & { path: string }) {
  const { t } = useTranslation('common');
  const { input, error, isReadOnly, setInput, markTouched } = useFormField(path);
  return (
    <TextField
      placeholder={fieldProps.keyboard === 'date' ? t('form.datePlaceholder') : undefined}
      {...fieldProps}
      value={readText(input)}
      error={error}
      readOnly={isReadOnly}
      onChangeText={setInput}
      onBlur={markTouched}
    />
  );
}

/** A field that allows negative values gets the full keyboard: iOS's number pads have no minus. */
export function getKeyboardProps(
  field: TypedField,
): Pick<TextFieldProps, 'keyboard' | 'multiline'> {
  switch (field.kind) {
    case 'text':
      return { keyboard: field.keyboard };
    case 'multiline':
      return { multiline: true };
    case 'date':
      return { keyboard: 'date' };
    case 'iban':
      return { keyboard: 'code' };
    case 'money':
      return { keyboard: field.allowsNegative ? 'text' : 'decimal' };
    case 'number':
      if ((field.min ?? 0) < 0) return { keyboard: 'text' };
      return { keyboard: field.maxDecimalCount ? 'decimal' : 'integer' };
  }
}
