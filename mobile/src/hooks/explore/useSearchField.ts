import type { Bounds, GeocodeResult } from '@wayside/core';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { findIntendedPlace } from '../../utils/explore/suggestions';
import { useIsOnline } from '../useDevice';
import { getSuggestionsQuery } from './useSuggestions';

export interface SearchFieldOptions {
  bounds: Bounds;
  /** The search text or place label in effect. */
  appliedText: string;
  onEditingChange: (isEditing: boolean) => void;
  onSearchText: (text: string) => void;
  onSelectPlace: (place: GeocodeResult) => void;
}

export interface SearchFieldState {
  text: string;
  isSubmitting: boolean;
  changeText: (text: string) => void;
  stopEditing: () => void;
  /** Goes to the place that the text names, or searches goods and stand names for it. */
  submitText: () => Promise<void>;
  searchText: (text: string) => void;
  selectPlace: (place: GeocodeResult) => void;
}

export function useSearchField(options: SearchFieldOptions): SearchFieldState {
  const { apiClient, queryClient } = useServices();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const draftVersionRef = useRef(0);
  const text = draft ?? options.appliedText;

  function changeDraft(nextDraft: string | null): void {
    draftVersionRef.current += 1;
    setDraft(nextDraft);
    setIsSubmitting(false);
    options.onEditingChange(nextDraft !== null);
  }

  function stopEditing(): void {
    changeDraft(null);
    Keyboard.dismiss();
  }

  function searchText(query: string): void {
    stopEditing();
    options.onSearchText(query);
  }

  function selectPlace(place: GeocodeResult): void {
    stopEditing();
    options.onSelectPlace(place);
  }

  async function submitText(): Promise<void> {
    const query = text.trim();
    if (query === '' || !isOnline) {
      searchText(query);
      return;
    }
    const draftVersion = draftVersionRef.current;
    setIsSubmitting(true);
    const place = await queryClient
      .fetchQuery(getSuggestionsQuery(apiClient, query, options.bounds))
      .then((suggestions) => findIntendedPlace(query, suggestions))
      // The text search reports its own failure and falls back to the cache.
      .catch(() => null);
    if (draftVersion !== draftVersionRef.current) {
      return;
    }
    if (place) {
      selectPlace(place);
    } else {
      searchText(query);
    }
  }

  return {
    text,
    isSubmitting,
    changeText: changeDraft,
    stopEditing,
    submitText,
    searchText,
    selectPlace,
  };
}
