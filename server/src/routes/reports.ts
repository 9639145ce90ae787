import { newReportSchema } from '@wayside/core';
import type { Router } from 'express';
import { listUserReports } from '../db/reports';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { submitReport } from '../services/reports';
import { parseInput, parsePageRequest } from './requestParsing';
import { sendCreationResult } from './responses';

export function registerReportRoutes(router: Router, { database }: Dependencies): void {
  router.post('/reports', async (request, response) => {
    const { id: userId } = requireUser(request);
    const report = parseInput(newReportSchema, request.body);
    sendCreationResult(response, await submitReport(database, userId, report));
  });

  router.get('/me/reports', async (request, response) => {
    const { id: userId } = requireUser(request);
    const page = parsePageRequest(request);
    response.json(await database.runAsUser(userId, (db) => listUserReports(db, userId, page)));
  });
}
