import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useDevice';
import { useIsSessionExpired } from '../../hooks/useSession';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themedStyles';
import { describeError } from '../../utils/errorText';
import { Placeholder } from './Placeholder';

export type QueryStatus = Pick<UseQueryResult, 'error' | 'isEnabled' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

export function LoadingIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label="Loading"
      style={styles.loading}
    />
  );
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  if (!isOnline) {
    return (
      <Placeholder
        icon="cloud-off-outline"
        heading="Not saved on this phone yet"
        message="It will load as soon as you have signal."
      />
    );
  }
  if (isSessionExpired && !query.isEnabled) {
    return (
      <Placeholder
        icon="account-clock-outline"
        heading="Sign in again to see this"
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <Placeholder
        icon="alert-circle-outline"
        heading="Couldn’t load this"
        message={describeError(query.error)}
        action={{
          label: 'Try again',
          onPress: () => {
            void query.refetch();
          },
        }}
      />
    );
  }
  return <LoadingIndicator />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: SPACING.lg } });
