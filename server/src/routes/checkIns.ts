import { newCheckInSchema } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createCheckIn } from '../services/checkIns';
import { parseIdParameter, parseInput, parseWriteContext } from './requestParsing';
import { sendCreationResult } from './responses';

export function registerCheckInRoutes(router: Router, { database }: Dependencies): void {
  router.post('/stands/:id/check-ins', async (request, response) => {
    const context = parseWriteContext(request);
    const standId = parseIdParameter(request);
    const checkIn = parseInput(newCheckInSchema, request.body);
    sendCreationResult(response, await createCheckIn(database, context, standId, checkIn));
  });
}
