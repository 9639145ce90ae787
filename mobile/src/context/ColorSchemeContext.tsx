import { createContext, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ColorScheme } from '../styles/theme';
import { useServices } from './ServicesContext';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { adapters, preferencesStore } = useServices();
  const theme = useStore(preferencesStore, (preferences) => preferences.theme);
  useEffect(() => adapters.setPlatformTheme(theme), [adapters, theme]);
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
}
