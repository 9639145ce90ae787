import type { Request, Router } from 'express';
import { findStandsInList, STAND_LIST_NAMES, type StandListName } from '../db/standLists';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { addStandToList, removeStandFromList, type StandListEntry } from '../services/standLists';
import { parseIdParameter, parsePageRequest } from './requestParsing';
import { sendSerializedPage } from './responses';

function parseListEntry(request: Request, listName: StandListName): StandListEntry {
  const userId = requireUser(request).id;
  return { userId, listName, standId: parseIdParameter(request, 'standId') };
}

export function registerStandListRoutes(router: Router, { database }: Dependencies): void {
  for (const listName of STAND_LIST_NAMES) {
    router.get(`/${listName}`, async (request, response) => {
      const userId = requireUser(request).id;
      const page = parsePageRequest(request);
      const stands = await database.runAsUser(userId, (db) => findStandsInList(db, listName, page));
      sendSerializedPage(response, stands);
    });

    router.put(`/${listName}/:standId`, async (request, response) => {
      await addStandToList(database, parseListEntry(request, listName));
      response.sendStatus(204);
    });

    router.delete(`/${listName}/:standId`, async (request, response) => {
      await removeStandFromList(database, parseListEntry(request, listName));
      response.sendStatus(204);
    });
  }
}
