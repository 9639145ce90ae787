import { useNavigation } from '@react-navigation/native';
import type { StandFilter } from '@wayside/core';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../useDevice';

/** Calls `refetch` when the user returns to the screen, and each minute while "Open now" is on. */
export function useAreaRefresh(filter: StandFilter, refetch: () => unknown): void {
  const navigation = useNavigation();
  const now = useNow();

  const handleFocus = useEffectEvent(refetch);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  const handleMinuteChange = useEffectEvent(() => {
    if (filter.hours === 'open_now' && navigation.isFocused()) {
      refetch();
    }
  });
  useEffect(() => handleMinuteChange(), [now]);
}
