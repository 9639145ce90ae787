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
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
