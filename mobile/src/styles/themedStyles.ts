import { use } from 'react';
import { StyleSheet } from 'react-native';
import { ColorSchemeContext } from '../context/ColorSchemeContext';
import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './theme';

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS_BY_SCHEME[colorScheme] };
}

/** Builds a style sheet for each color scheme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Record<ColorScheme, Styles> = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
