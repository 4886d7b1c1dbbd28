import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { TextField } from '../TextField';
import type { ChooseOptions, ConfirmOptions, PromptOptions } from './useDialogs';

interface ContentProps<Options, Result> {
  options: Options;
  onClose: (result: Result) => void;
}

export function MessageContent({ onClose }: { onClose: (result: null) => void }) {
  const { t } = useTranslation('common');
  return <Button variant="secondary" label={t('ok')} onPress={() => onClose(null)} />;
}

export function ConfirmContent({ options, onClose }: ContentProps<ConfirmOptions, boolean>) {
  const { t } = useTranslation('common');
  return (
    <Column gap="sm">
      <Button label={options.confirmLabel} onPress={() => onClose(true)} />
      <Button variant="plain" label={t('cancel')} onPress={() => onClose(false)} />
    </Column>
  );
}

export function PromptContent({ options, onClose }: ContentProps<PromptOptions, string>) {
  const [value, setValue] = useState(options.initialValue ?? '');
  const [error, setError] = useState<string>();
  const isBlank = value.trim() === '';

  function submitValue() {
    if (isBlank) return;
    const text = options.keyboard === 'password' ? value : value.trim();
    const validationError = options.validateText?.(text);
    if (validationError === undefined) onClose(text);
    else setError(validationError);
  }

  return (
    <>
      <TextField
        autoFocus
        label={options.label}
        keyboard={options.keyboard}
        multiline={options.isMultiline}
        value={value}
        error={error}
        onChangeText={setValue}
        onSubmitEditing={submitValue}
      />
      <Button label={options.confirmLabel} isDisabled={isBlank} onPress={submitValue} />
    </>
  );
}

export function ChooseContent<Value>({
  options,
  onClose,
}: ContentProps<ChooseOptions<Value>, Value>) {
  return (
    <View>
      {options.options.map(({ value, label, description, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          title={label}
          subtitle={description}
          accessory={value === options.selectedValue ? <Icon name="check" color="accent" /> : null}
          onPress={() => onClose(value)}
        />
      ))}
    </View>
  );
}
