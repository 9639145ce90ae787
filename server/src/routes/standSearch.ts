import type { Page, StandCluster } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { listClusters, listStands, listSuggestions } from '../services/standSearch';
import { parseDistancePageRequest, parseOrigin, parseStandSearch } from './standSearchParsing';

export function registerStandSearchRoutes(router: Router, { database }: Dependencies): void {
  router.get('/stands', async ({ query }, response) => {
    const search = parseStandSearch(query);
    const { itemsJson, nextCursor } = await listStands(
      database.guest,
      search,
      parseOrigin(query, search.bounds),
      parseDistancePageRequest(query),
    );
    response.type('json').send(`{"items":${itemsJson},"nextCursor":${JSON.stringify(nextCursor)}}`);
  });

  router.get('/stands/clusters', async ({ query }, response) => {
    const items = await listClusters(database.guest, parseStandSearch(query));
    response.json({ items, nextCursor: null } satisfies Page<StandCluster>);
  });

  router.get('/search/suggestions', async ({ query }, response) => {
    response.json(await listSuggestions(database.guest, parseStandSearch(query)));
  });
}
