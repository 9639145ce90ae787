import type { Page, StandCluster } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { listClusters, listStands, listSuggestions } from '../services/standSearch';
import { sendSerializedPage } from './responses';
import { parseDistancePageRequest, parseOrigin, parseStandSearch } from './standSearchParsing';

export function registerStandSearchRoutes(router: Router, { database }: Dependencies): void {
  router.get('/stands', async ({ query }, response) => {
    const search = parseStandSearch(query);
    const page = await listStands(
      database.guest,
      search,
      parseOrigin(query, search.bounds),
      parseDistancePageRequest(query),
    );
    sendSerializedPage(response, page);
  });

  router.get('/stands/clusters', async ({ query }, response) => {
    const items = await listClusters(database.guest, parseStandSearch(query));
    response.json({ items, nextCursor: null } satisfies Page<StandCluster>);
  });

  router.get('/search/suggestions', async ({ query }, response) => {
    response.json(await listSuggestions(database.guest, parseStandSearch(query)));
  });
}
