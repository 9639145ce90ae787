import type { Request, Router } from 'express';
import { updateUser } from '../db/users';
import type { Dependencies } from '../dependencies';
import { INVALID_LINK_PAGE, UNSUBSCRIBE_FORM_PAGE, UNSUBSCRIBED_PAGE } from '../pages/unsubscribe';
import { verifyUnsubscribeToken } from '../unsubscribeTokens';

export function registerUnsubscribeRoutes(
  router: Router,
  { config, database }: Dependencies,
): void {
  function parseUserId({ query: { token } }: Request): string | null {
    return typeof token === 'string' ? verifyUnsubscribeToken(config.authSecret, token) : null;
  }

  // Mail scanners open links, so GET changes nothing.
  router.get('/unsubscribe', (request, response) => {
    if (parseUserId(request) === null) {
      response.status(400).send(INVALID_LINK_PAGE);
      return;
    }
    response.send(UNSUBSCRIBE_FORM_PAGE);
  });

  // Serves both the form and a mail client's one-click request (RFC 8058).
  router.post('/unsubscribe', async (request, response) => {
    const userId = parseUserId(request);
    if (userId === null) {
      response.status(400).send(INVALID_LINK_PAGE);
      return;
    }
    await database.runAsUser(userId, (db) => updateUser(db, userId, { notifyUpdates: false }));
    response.send(UNSUBSCRIBED_PAGE);
  });
}
