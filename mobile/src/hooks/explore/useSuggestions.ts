import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { type Bounds, createBoundsAround, getBoundsCenter, getBoundsSpan } from '@wayside/core';
import { useServices } from '../../context/ServicesContext';
import type { ApiClient } from '../../lib/apiClient';
import { fetchGeocodeResults } from '../../lib/geocoding';
import { fetchSearchSuggestions } from '../../lib/standSearch';
import { getCachedStands } from '../../offline/cachedStands';
import {
  findCachedSuggestions,
  listGoodsNames,
  type Suggestions,
} from '../../utils/explore/suggestions';
import { useDebouncedValue } from '../useDebouncedValue';
import { useIsOnline } from '../useDevice';

const DEBOUNCE_MS = 200;
const STALE_TIME_MS = 10_000;
/** Far beyond the map area, so that "corn" means goods, not Corn, OK, where nobody sells it. */
const GOODS_RADIUS_METERS = 1_500_000;
/** The center of a wider map area says nothing about which town of a name the user means. */
const MAX_ORIGIN_SPAN_DEGREES = 30;

interface SuggestionsResult {
  /** Undefined without text and while the first suggestions load. */
  suggestions: Suggestions | undefined;
  isFromCache: boolean;
}

export function getSuggestionsQuery(
  apiClient: ApiClient,
  text: string,
  bounds: Bounds,
): UseQueryOptions<Suggestions> {
  const center = getBoundsCenter(bounds);
  const goodsBounds = createBoundsAround(center, GOODS_RADIUS_METERS);
  const origin = getBoundsSpan(bounds).lngSpan < MAX_ORIGIN_SPAN_DEGREES ? center : null;
  return {
    queryKey: ['suggestions', text, bounds],
    staleTime: STALE_TIME_MS,
    gcTime: 0,
    networkMode: 'always',
    retry: false,
    async queryFn({ signal }) {
      const [{ goods, stands }, places] = await Promise.all([
        fetchSearchSuggestions(apiClient, text, goodsBounds, signal),
        fetchGeocodeResults(apiClient, text, origin, signal),
      ]);
      const itemNames = goods.map((item) => item.name);
      return { goodsNames: listGoodsNames(text, itemNames), stands, places };
    },
  };
}

/** Offline or after a failed request, the suggestions come from the cached stands. */
export function useSuggestions(text: string, bounds: Bounds): SuggestionsResult {
  const { apiClient, getViewerCache } = useServices();
  const isOnline = useIsOnline();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const { data, isError } = useQuery({
    ...getSuggestionsQuery(apiClient, debouncedText, bounds),
    enabled: isOnline && debouncedText !== '',
    placeholderData: keepPreviousData,
  });

  const isFromCache = !isOnline || isError;
  if (text === '' || debouncedText === '') {
    return { suggestions: undefined, isFromCache };
  }
  const suggestions = isFromCache
    ? findCachedSuggestions(getCachedStands(getViewerCache()), text, getBoundsCenter(bounds))
    : data;
  return { suggestions, isFromCache };
}
