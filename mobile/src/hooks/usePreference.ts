import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { Preferences } from '../stores/preferencesStore';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferencesStore } = useServices();
  const setValue = useCallback(
    (value: Preferences[Name]) => preferencesStore.setState({ [name]: value }),
    [preferencesStore, name],
  );
  return [useStore(preferencesStore, (preferences) => preferences[name]), setValue];
}
