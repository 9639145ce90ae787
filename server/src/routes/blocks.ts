import { newBlockSchema } from '@wayside/core';
import type { Router } from 'express';
import { findBlockPage } from '../db/blocks';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { blockAuthor, unblockAuthor } from '../services/blocks';
import { parseIdParameter, parseInput, parsePageRequest } from './requestParsing';
import { sendCreationResult } from './responses';

export function registerBlockRoutes(router: Router, { database }: Dependencies): void {
  router.get('/blocks', async (request, response) => {
    const userId = requireUser(request).id;
    const page = parsePageRequest(request);
    response.json(await database.runAsUser(userId, (db) => findBlockPage(db, page)));
  });

  router.post('/blocks', async (request, response) => {
    const userId = requireUser(request).id;
    const newBlock = parseInput(newBlockSchema, request.body);
    sendCreationResult(response, await blockAuthor(database, userId, newBlock));
  });

  router.delete('/blocks/:id', async (request, response) => {
    await unblockAuthor(database, requireUser(request).id, parseIdParameter(request));
    response.sendStatus(204);
  });
}
