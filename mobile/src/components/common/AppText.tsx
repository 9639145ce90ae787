import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, TYPOGRAPHY } from '../../styles/theme';
import { useTheme } from '../../styles/themedStyles';

type Variant = keyof typeof TYPOGRAPHY;

interface AppTextProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Record<Variant, ColorName> = {
  title: 'text',
  heading: 'text',
  button: 'text',
  body: 'text',
  secondary: 'secondaryText',
  metadata: 'secondaryText',
};

// Body text follows the system's text size in full. The wide heading font would break words.
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { title: 1.4, heading: 1.6, button: 1.5 };

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
