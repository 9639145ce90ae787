import { newStandSchema } from '@wayside/core';
import type { Router } from 'express';
import { listSubmissions } from '../db/submissions';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { submitStand } from '../services/standSubmission';
import { parseInput, parsePageRequest } from './requestParsing';
import { sendCreationResult } from './responses';

export function registerSubmissionRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.post('/stands', async (request, response) => {
    const user = requireUser(request);
    const stand = parseInput(newStandSchema, request.body);
    sendCreationResult(response, await submitStand(dependencies, user.id, stand));
  });

  router.get('/me/submissions', async (request, response) => {
    const user = requireUser(request);
    const page = parsePageRequest(request);
    response.json(await database.runAsUser(user.id, (db) => listSubmissions(db, page)));
  });
}
