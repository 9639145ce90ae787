import {
  type Bounds,
  type Coordinates,
  formatLocalTime,
  type Page,
  type SearchSuggestions,
  type StandCluster,
  type StandFilter,
  type StandSummary,
} from '@wayside/core';
import type { ApiClient, ApiRequest } from './apiClient';

export interface AreaSearch {
  bounds: Bounds;
  filter: StandFilter;
}

export interface NearestSearch extends AreaSearch {
  /** Results are ordered by their distance from this point. */
  origin: Coordinates;
}

function buildAreaQuery({ bounds, filter }: AreaSearch): ApiRequest['query'] {
  return {
    bbox: bounds.join(','),
    goods: filter.categories.join(',') || null,
    openNow: filter.hours === 'open_now' || null,
    hoursUnknown: filter.hours === 'unknown' || null,
    q: filter.query || null,
    localTime: formatLocalTime(new Date()),
  };
}

export function fetchStandPage(
  apiClient: ApiClient,
  search: NearestSearch,
  paging: { cursor?: string | null; limit?: number },
  signal?: AbortSignal,
): Promise<Page<StandSummary>> {
  const { lat, lng } = search.origin;
  const query = { ...buildAreaQuery(search), lat, lng, ...paging };
  return apiClient.sendRequest({ path: '/stands', query, signal });
}

export async function fetchClusters(
  apiClient: ApiClient,
  search: AreaSearch,
  signal?: AbortSignal,
): Promise<StandCluster[]> {
  const page = await apiClient.sendRequest<Page<StandCluster>>({
    path: '/stands/clusters',
    query: buildAreaQuery(search),
    signal,
  });
  return page.items;
}

export function fetchSearchSuggestions(
  apiClient: ApiClient,
  text: string,
  bounds: Bounds,
  signal?: AbortSignal,
): Promise<SearchSuggestions> {
  const query = { q: text, bbox: bounds.join(',') };
  return apiClient.sendRequest({ path: '/search/suggestions', query, signal });
}
