import { newClaimSchema } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { submitClaim } from '../services/claims';
import { parseInput } from './requestParsing';
import { sendCreationResult } from './responses';

export function registerClaimRoutes(router: Router, { database }: Dependencies): void {
  router.post('/claims', async (request, response) => {
    const { id: userId } = requireUser(request);
    const claim = parseInput(newClaimSchema, request.body);
    sendCreationResult(response, await submitClaim(database, userId, claim));
  });
}
