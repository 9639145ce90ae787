import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

export interface ThemeColors {
  /** Fill of primary buttons and the selected pin. */
  primary: string;
  onPrimary: string;
  /** Links, the active tab and selected outlines. */
  accent: string;
  onAccent: string;
  selectedFill: string;
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
  divider: string;
  outline: string;
  success: string;
  warning: string;
  danger: string;
  /** Dims the screen behind a sheet. */
  backdrop: string;
}

export type ColorName = keyof ThemeColors;

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: {
    primary: '#40E0D0',
    onPrimary: '#111827',
    accent: '#007E7E',
    onAccent: '#FFFFFF',
    selectedFill: '#E6FBF9',
    background: '#FFFFFF',
    surface: '#F8F9FA',
    text: '#111827',
    secondaryText: '#666666',
    divider: '#D3D3D3',
    outline: '#8A8A8A',
    success: '#1E7E34',
    warning: '#8A5A00',
    danger: '#DC143C',
    backdrop: 'rgba(0, 0, 0, 0.4)',
  },
  dark: {
    primary: '#40E0D0',
    onPrimary: '#111827',
    accent: '#40E0D0',
    onAccent: '#111827',
    selectedFill: '#162D2D',
    background: '#101214',
    surface: '#1A1F23',
    text: '#F9FAFB',
    secondaryText: '#C7CBD1',
    divider: '#2B3137',
    outline: '#707A84',
    success: '#28A745',
    warning: '#F0B849',
    danger: '#F0627E',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { card: 12, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
/** `boxShadow` of controls that are drawn over the map or a photo. */
export const FLOATING_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.18)';

// iOS finds a font by its PostScript name and Android by its file name, so the two are the same.
const HEADING_FONT = 'Comfortaa-Bold';

export const TYPOGRAPHY = {
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: HEADING_FONT, fontSize: 18, lineHeight: 25 },
  button: { fontFamily: HEADING_FONT, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  metadata: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
