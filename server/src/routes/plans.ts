import { dateSchema, planReplacementSchema, routeRequestSchema } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireSession, requireUser } from '../middleware/authentication';
import { calculatePlanRoute, getPlan, listPlans, replacePlan } from '../services/plans';
import { createPageSchema, parseInput, parseWriteContext } from './requestParsing';

const planPageSchema = createPageSchema(dateSchema);

export function registerPlanRoutes(router: Router, { database }: Dependencies): void {
  router.get('/plans', async (request, response) => {
    const userId = requireUser(request).id;
    response.json(await listPlans(database, userId, parseInput(planPageSchema, request.query)));
  });

  router.get('/plans/:date', async (request, response) => {
    const userId = requireUser(request).id;
    const date = parseInput(dateSchema, request.params.date, 'date');
    response.json(await getPlan(database, { userId, date }));
  });

  router.put('/plans/:date', async (request, response) => {
    const context = parseWriteContext(request);
    const date = parseInput(dateSchema, request.params.date, 'date');
    const replacement = parseInput(planReplacementSchema, request.body);
    response.json(await replacePlan(database, context, date, replacement));
  });

  // This POST writes nothing, so a suspended user may call it.
  router.post('/plan/route', async (request, response) => {
    requireSession(request);
    response.json(await calculatePlanRoute(database, parseInput(routeRequestSchema, request.body)));
  });
}
