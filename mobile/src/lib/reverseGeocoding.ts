import type { Coordinates, ReverseGeocodeResult } from '@wayside/core';
import type { ApiClient } from './apiClient';

export function fetchAddress(
  apiClient: ApiClient,
  { lat, lng }: Coordinates,
  signal?: AbortSignal,
): Promise<ReverseGeocodeResult> {
  return apiClient.sendRequest({ path: '/reverse', query: { lat, lng }, signal });
}
