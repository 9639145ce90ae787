import type { ReactNode } from 'react';
import { type ColorName, CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Draws a filled, outlined circle, for use over the map or a photo. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isFloating,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
