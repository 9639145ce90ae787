import type { Router } from 'express';
import { findFeedPage } from '../db/feed';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { parsePageRequest } from './requestParsing';
import { sendSerializedPage } from './responses';

export function registerFeedRoutes(router: Router, { database }: Dependencies): void {
  router.get('/feed', async (request, response) => {
    const userId = requireUser(request).id;
    const page = parsePageRequest(request);
    sendSerializedPage(response, await database.runAsUser(userId, (db) => findFeedPage(db, page)));
  });
}
