import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches each time the user returns to a screen that stayed mounted, as tabs do. */
export function useRefetchOnFocus(query: Pick<UseQueryResult, 'isEnabled' | 'refetch'>): void {
  const { isEnabled, refetch } = query;
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isEnabled) {
          void refetch({ cancelRefetch: false });
        }
      }),
    [navigation, isEnabled, refetch],
  );
}
