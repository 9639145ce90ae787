import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getStandDetail } from '../services/standAccess';
import { parseIdParameter } from './requestParsing';

export function registerStandRoutes(router: Router, { database }: Dependencies): void {
  router.get('/stands/:id', async (request, response) => {
    const standId = parseIdParameter(request);
    const viewerId = request.session?.user.id;
    response.json(await database.readAsViewer(viewerId, (db) => getStandDetail(db, standId)));
  });
}
