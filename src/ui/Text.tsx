import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, TYPOGRAPHY, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  return <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...props} />;
}
