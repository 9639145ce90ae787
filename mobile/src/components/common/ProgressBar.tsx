import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/themedStyles';

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 4, backgroundColor: colors.divider },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
