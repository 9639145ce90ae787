import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A check mark replaces it while the chip is selected. */
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice among several chips. */
  role?: 'checkbox' | 'radio';
  testID?: string;
}

export function Chip({ label, icon, isSelected, ...touchableProps }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const visibleIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      {...touchableProps}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {visibleIcon && <Icon name={visibleIcon} size={18} color={color} />}
        <AppText variant="secondary" color={color} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Lays out chips in wrapping rows. Their touch targets provide the space between rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  touchTarget: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  chip: {
    ...layout.row,
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
}));
