import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { AreaResults } from '../../hooks/explore/useAreaResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import type { PlaceholderProps } from '../common/Placeholder';
import { RefreshFailureCard, StatusCard } from './StatusCard';

/** Most responses arrive sooner, and a spinner for each would flash at every pan. */
const SPINNER_DELAY_MS = 400;

interface MapStatusProps {
  results: AreaResults;
  emptyState: PlaceholderProps;
}

/** The map's loading, empty and error states. */
export function MapStatus({ results, emptyState }: MapStatusProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasStands = results.stands.length > 0;
  const isLoading = results.status === 'loading';
  const isSlow = useDebouncedValue(isLoading, SPINNER_DELAY_MS);
  return (
    <View style={styles.container}>
      {!hasStands && !isLoading && <StatusCard {...emptyState} />}
      {hasStands && results.status === 'failed' && <RefreshFailureCard onRetry={results.refetch} />}
      {isLoading && isSlow && (
        <ActivityIndicator color={colors.accent} aria-label="Loading" style={styles.spinner} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginTop: SPACING.xs, marginHorizontal: SPACING.md, pointerEvents: 'box-none' },
  spinner: {
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
}));
