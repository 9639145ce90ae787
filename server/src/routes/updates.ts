import { newStandUpdateSchema } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { postStandUpdate, removeStandUpdate } from '../services/standUpdates';
import { parseIdParameter, parseInput, parseWriteContext } from './requestParsing';
import { sendCreationResult } from './responses';

export function registerUpdateRoutes(router: Router, { database }: Dependencies): void {
  router.post('/stands/:id/updates', async (request, response) => {
    const context = parseWriteContext(request);
    const standId = parseIdParameter(request);
    const update = parseInput(newStandUpdateSchema, request.body);
    sendCreationResult(response, await postStandUpdate(database, context, standId, update));
  });

  router.delete('/stands/:id/updates/:updateId', async (request, response) => {
    await removeStandUpdate(database, requireUser(request).id, {
      standId: parseIdParameter(request),
      updateId: parseIdParameter(request, 'updateId'),
    });
    response.sendStatus(204);
  });
}
