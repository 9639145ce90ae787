import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface OptionGridProps {
  labels: string[];
  columnCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One choice among many short labels. */
export function OptionGrid({
  labels,
  columnCount,
  selectedIndex,
  onSelect,
}: OptionGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} role="radiogroup" style={styles.grid}>
      {labels.map((label, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[
              styles.cell,
              isSelected && styles.selectedCell,
              // Rounded down, so that the widths of one row never add up to more than 100%.
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
            ]}
          >
            <AppText
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
