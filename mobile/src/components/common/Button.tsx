import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { layout } from '../../styles/layout';
import { type ColorName, CONTROL_HEIGHT, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'outlined' | 'danger' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: Variant;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  outlined: 'accent',
  danger: 'danger',
  text: 'accent',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={(event) => !isBusy && onPress?.(event)}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText variant="button" color={labelColor} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.danger },
  text: { paddingHorizontal: SPACING.sm },
}));
