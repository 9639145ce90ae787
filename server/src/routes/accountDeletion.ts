import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireSession } from '../middleware/authentication';
import { deleteAccount } from '../services/accountDeletion';

export function registerAccountDeletionRoutes(router: Router, { database }: Dependencies): void {
  router.delete('/me', async (request, response) => {
    await deleteAccount(database, requireSession(request).user.email);
    response.sendStatus(204);
  });
}
