import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/themedStyles';

/** Stacks a few rows with a divider between them. Use `QueryList` for a list that can be long. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
