import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface RoundActionProps {
  icon: IconName;
  label: string;
  /** Omitted for an action that is not a toggle. */
  isSelected?: boolean;
  onPress: () => void;
  testID: string;
}

export function RoundAction({
  icon,
  label,
  isSelected,
  ...touchableProps
}: RoundActionProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={styles.action}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <AppText variant="metadata" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: { flexGrow: 1, minWidth: 72, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
}));
