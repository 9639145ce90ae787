import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ColorScheme } from '../styles/theme';
import { useServices } from './ServicesContext';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useStore(useServices().preferencesStore, (preferences) => preferences.theme);
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
}
