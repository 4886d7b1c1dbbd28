import { Switch, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from './theme';

export interface Option<Value> extends Pick<ListRowProps, 'icon' | 'isDestructive' | 'isDisabled'> {
  value: Value;
  label: string;
  description?: string;
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that takes effect at once. */
export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={rowProps.isDisabled}
      trackColor={{ false: colors.border, true: colors.accentFill }}
      thumbColor={colors.onAccent}
    />
  );
  return <ListRow {...rowProps} control={control} />;
}

/** A yes-or-no answer in a form. */
export function CheckboxRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <Icon name={value ? 'square-check' : 'square'} color={value ? 'accent' : 'border'} />
      }
    />
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          accessory={<RadioIndicator isSelected={option.value === value} />}
        />
      ))}
    </View>
  );
}

export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  const colors = useColors();
  const border = isSelected
    ? { borderWidth: 7, borderColor: colors.accent }
    : { borderWidth: 1.5, borderColor: colors.border };
  return <View style={{ width: 22, height: 22, borderRadius: 11, ...border }} />;
}
