import { idSchema, MAX_AVAILABILITY_IDS, type StandAvailability } from '@wayside/core';
import type { Router } from 'express';
import * as v from 'valibot';
import { findUnlistedStandIds } from '../db/standAvailability';
import type { Dependencies } from '../dependencies';
import { parseInput } from './requestParsing';

const availabilityRequestSchema = v.object({
  standIds: v.pipe(
    v.array(idSchema, 'must be an array'),
    v.maxLength(MAX_AVAILABILITY_IDS, `must have at most ${MAX_AVAILABILITY_IDS} entries`),
  ),
});

export function registerStandAvailabilityRoutes(router: Router, { database }: Dependencies): void {
  // The app calls this to learn which stands to evict from its offline cache.
  router.post('/stands/availability', async (request, response) => {
    const { standIds } = parseInput(availabilityRequestSchema, request.body);
    const unlistedStandIds = await findUnlistedStandIds(database.guest, standIds);
    response.json({ unlistedStandIds } satisfies StandAvailability);
  });
}
