import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FormField, FormValue } from '../../../domain/pdf/formFields';
import { Button } from '../../../ui/Button';
import { CheckboxRow, RadioGroup } from '../../../ui/ChoiceRows';
import { TextField } from '../../../ui/TextField';

interface EditorProps<Type extends FormField['type']> {
  field: Extract<FormField, { type: Type }>;
  onChange: (value: FormValue) => void;
  onClose: () => void;
}

/** Reports each keystroke, so that dismissing its sheet loses nothing. */
export function TextEditor({ field, onChange, onClose }: EditorProps<'text'>) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const { value, maxLength, isMultiline } = field;
  return (
    <>
      <TextField
        autoFocus
        label={t('form.value')}
        hint={maxLength ? t('form.tooLong', { maxLength }) : undefined}
        defaultValue={value}
        maxLength={maxLength}
        multiline={isMultiline}
        onChangeText={onChange}
        onSubmitEditing={onClose}
      />
      <Button label={tCommon('done')} onPress={onClose} />
    </>
  );
}

export function ChoiceEditor({ field, onChange, onClose }: EditorProps<'choice'>) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const [values, setValues] = useState(field.value);
  const options = field.options.filter(option => option.label.trim() !== '');

  function selectValues(newValues: string[]) {
    setValues(newValues);
    onChange(newValues);
    if (!field.isMultiple) onClose();
  }

  if (!field.isMultiple) {
    return (
      <RadioGroup
        label={field.label}
        options={[...options, { value: '', label: t('form.empty') }]}
        value={values[0] ?? ''}
        onChange={value => selectValues(value === '' ? [] : [value])}
      />
    );
  }
  return (
    <>
      <View>
        {options.map(({ value, label }) => (
          <CheckboxRow
            key={value}
            title={label}
            value={values.includes(value)}
            onChange={isChecked =>
              selectValues(
                isChecked ? [...values, value] : values.filter(otherValue => otherValue !== value),
              )
            }
          />
        ))}
      </View>
      <Button label={tCommon('done')} onPress={onClose} />
    </>
  );
}
