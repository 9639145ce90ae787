import { goodsItemPatchSchema, newGoodsItemSchema } from '@wayside/core';
import type { Request, Router } from 'express';
import type { Dependencies } from '../dependencies';
import {
  addGoodsItem,
  editGoodsItem,
  type GoodsItemKey,
  removeGoodsItem,
} from '../services/goodsItems';
import { parseIdParameter, parseInput, parseWriteContext } from './requestParsing';
import { sendCreationResult } from './responses';

function parseItemKey(request: Request): GoodsItemKey {
  return { standId: parseIdParameter(request), itemId: parseIdParameter(request, 'itemId') };
}

export function registerGoodsRoutes(router: Router, { database }: Dependencies): void {
  router.post('/stands/:id/goods', async (request, response) => {
    const context = parseWriteContext(request);
    const standId = parseIdParameter(request);
    const item = parseInput(newGoodsItemSchema, request.body);
    sendCreationResult(response, await addGoodsItem(database, context, standId, item));
  });

  router.patch('/stands/:id/goods/:itemId', async (request, response) => {
    const context = parseWriteContext(request);
    const patch = parseInput(goodsItemPatchSchema, request.body);
    response.json(await editGoodsItem(database, context, parseItemKey(request), patch));
  });

  router.delete('/stands/:id/goods/:itemId', async (request, response) => {
    await removeGoodsItem(database, parseWriteContext(request), parseItemKey(request));
    response.sendStatus(204);
  });
}
