import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';

const KEY_ROWS = [
  ['clear', '()', '%', '/'],
  ['7', '8', '9', '*'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['0', '.', 'backspace', '='],
];

const KEY_VARIANTS = {
  digit: { fill: 'surface', color: 'text', textVariant: 'title' },
  operator: { fill: 'pressed', color: 'text', textVariant: 'title' },
  function: { fill: 'pressed', color: 'text', textVariant: 'label' },
  equals: { fill: 'accentFill', color: 'onAccent', textVariant: 'title' },
} as const;

interface KeyProps {
  variant: keyof typeof KEY_VARIANTS;
  /** Without text, the key shows the backspace icon. */
  text?: string;
  label: string;
  onPress: () => void;
}

export function Keypad({ onPressKey }: { onPressKey: (key: string) => void }) {
  const { t } = useTranslation('calculator');
  const specialKeys: Record<string, Omit<KeyProps, 'onPress'>> = {
    clear: { variant: 'operator', text: 'C', label: t('keys.clear') },
    '()': { variant: 'operator', text: '( )', label: t('keys.parenthesis') },
    '%': { variant: 'operator', text: '%', label: t('keys.percent') },
    '/': { variant: 'operator', text: '÷', label: t('keys.divide') },
    '*': { variant: 'operator', text: '×', label: t('keys.multiply') },
    '-': { variant: 'operator', text: '−', label: t('keys.subtract') },
    '+': { variant: 'operator', text: '+', label: t('keys.add') },
    '.': { variant: 'digit', text: '.', label: t('keys.decimalPoint') },
    backspace: { variant: 'digit', label: t('keys.backspace') },
    '=': { variant: 'equals', text: '=', label: t('keys.equals') },
  };
  return KEY_ROWS.map(keys => (
    <KeyRow key={keys.join()}>
      {keys.map(key => (
        <Key
          key={key}
          {...(specialKeys[key] ?? { variant: 'digit', text: key, label: key })}
          onPress={() => onPressKey(key)}
        />
      ))}
    </KeyRow>
  ));
}

export function KeyRow({ isCompact, children }: { isCompact?: boolean; children: ReactNode }) {
  return <View style={[styles.row, !isCompact && styles.growingRow]}>{children}</View>;
}

export function Key({ variant, text, label, onPress }: KeyProps) {
  const colors = useColors();
  const { fill, color, textVariant } = KEY_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        { backgroundColor: colors[fill] },
        pressed && styles.pressedKey,
      ]}
    >
      {text === undefined ? (
        <Icon name="delete" />
      ) : (
        <Text variant={textVariant} color={color} maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
  growingRow: { flexGrow: 1, maxHeight: 76 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
  pressedKey: { opacity: 0.55 },
  text: { fontWeight: '500', textAlign: 'center' },
});
