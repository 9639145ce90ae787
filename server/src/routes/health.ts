import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerHealthRoutes(router: Router, { database }: Dependencies): void {
  router.get('/health', async (_request, response) => {
    await database.guest.executeStatement('SELECT 1');
    response.json({ status: 'ok' });
  });
}
