import { idSchema } from '@wayside/core';
import type { Router } from 'express';
import * as v from 'valibot';
import {
  countQueueItems,
  findModerationStand,
  listHeldItems,
  listHiddenStands,
  listOpenReports,
  listPendingClaims,
  listSuspendedUsers,
} from '../db/moderation/queue';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../errors';
import { requireModerator } from '../middleware/authentication';
import {
  createPageSchema,
  parseIdParameter,
  parseInput,
  parsePageRequest,
  timestampSchema,
} from './requestParsing';
import { sendSerializedPage } from './responses';

const TIMESTAMP_ORDERED_LISTS = {
  held: listHeldItems,
  claims: listPendingClaims,
  hidden: listHiddenStands,
  suspended: listSuspendedUsers,
};

const reportPageSchema = createPageSchema(v.tuple([v.picklist([0, 1]), timestampSchema, idSchema]));

export function registerModerationQueueRoutes(router: Router, { database }: Dependencies): void {
  router.get('/moderation/counts', async (request, response) => {
    requireModerator(request);
    response.json(await countQueueItems(database.privileged));
  });

  for (const [name, listItems] of Object.entries(TIMESTAMP_ORDERED_LISTS)) {
    router.get(`/moderation/${name}`, async (request, response) => {
      requireModerator(request);
      sendSerializedPage(response, await listItems(database.privileged, parsePageRequest(request)));
    });
  }

  router.get('/moderation/reports', async (request, response) => {
    requireModerator(request);
    const page = parseInput(reportPageSchema, request.query);
    sendSerializedPage(response, await listOpenReports(database.privileged, page));
  });

  router.get('/moderation/stands/:id', async (request, response) => {
    requireModerator(request);
    const standId = parseIdParameter(request);
    const stand = await findModerationStand(database.privileged, standId);
    if (stand === null) {
      throw createNotFoundError('stand', standId);
    }
    response.json(stand);
  });
}
