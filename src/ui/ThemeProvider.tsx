import type { ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { COLORS, type ColorScheme, ColorsContext } from './theme';

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorsContext value={COLORS[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: COLORS[scheme].background }}>{children}</View>
    </ColorsContext>
  );
}
