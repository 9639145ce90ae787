import type { Coordinates, GeocodeResult, Page, ReverseGeocodeResult } from '@wayside/core';
import type { ApiClient } from './apiClient';

const MAX_RESULT_COUNT = 5;

/** Returns the best matches first. Equal names rank by their distance from `origin`. */
export async function fetchGeocodeResults(
  apiClient: ApiClient,
  text: string,
  origin: Coordinates | null,
  signal?: AbortSignal,
): Promise<GeocodeResult[]> {
  const page = await apiClient.sendRequest<Page<GeocodeResult>>({
    path: '/geocode',
    query: { q: text, lat: origin?.lat, lng: origin?.lng, limit: MAX_RESULT_COUNT },
    signal,
  });
  return page.items;
}

export function fetchAddress(
  apiClient: ApiClient,
  { lat, lng }: Coordinates,
  signal?: AbortSignal,
): Promise<ReverseGeocodeResult> {
  return apiClient.sendRequest({ path: '/reverse', query: { lat, lng }, signal });
}
