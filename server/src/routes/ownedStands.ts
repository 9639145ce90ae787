import { standPatchSchema } from '@wayside/core';
import type { Router } from 'express';
import { listOwnedStands } from '../db/ownedStands';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { confirmStand, editStand } from '../services/ownedStands';
import {
  parseIdParameter,
  parseInput,
  parsePageRequest,
  parseWriteContext,
} from './requestParsing';

export function registerOwnedStandRoutes(router: Router, { database }: Dependencies): void {
  router.get('/me/stands', async (request, response) => {
    const { id: userId } = requireUser(request);
    const page = parsePageRequest(request);
    response.json(await database.runAsUser(userId, (db) => listOwnedStands(db, userId, page)));
  });

  router.patch('/stands/:id', async (request, response) => {
    const context = parseWriteContext(request);
    const patch = parseInput(standPatchSchema, request.body);
    response.json(await editStand(database, context, parseIdParameter(request), patch));
  });

  router.post('/stands/:id/confirm', async (request, response) => {
    const context = parseWriteContext(request);
    response.json(await confirmStand(database, context, parseIdParameter(request)));
  });
}
