import type { PlanRoute } from '@wayside/core';
import type { ApiClient } from './apiClient';

export function fetchPlanRoute(
  apiClient: ApiClient,
  standIds: string[],
  signal?: AbortSignal,
): Promise<PlanRoute> {
  return apiClient.sendRequest({ method: 'POST', path: '/plan/route', body: { standIds }, signal });
}
