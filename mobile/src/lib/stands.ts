import { MAX_AVAILABILITY_IDS, type StandAvailability, type StandDetail } from '@wayside/core';
import type { ApiClient } from './apiClient';
import { getErrorCode } from './requestError';

/** Resolves to null when the stand is not listed. A merged `standId` gives the target stand. */
export async function fetchStandDetail(
  apiClient: ApiClient,
  standId: string,
  signal?: AbortSignal,
): Promise<StandDetail | null> {
  try {
    return await apiClient.sendRequest<StandDetail>({ path: `/stands/${standId}`, signal });
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** Returns those of `standIds` that are not approved stands. */
export async function fetchUnlistedStandIds(
  apiClient: ApiClient,
  standIds: string[],
): Promise<string[]> {
  const unlistedStandIds: string[] = [];
  for (let index = 0; index < standIds.length; index += MAX_AVAILABILITY_IDS) {
    const availability = await apiClient.sendRequest<StandAvailability>({
      method: 'POST',
      path: '/stands/availability',
      body: { standIds: standIds.slice(index, index + MAX_AVAILABILITY_IDS) },
    });
    unlistedStandIds.push(...availability.unlistedStandIds);
  }
  return unlistedStandIds;
}
