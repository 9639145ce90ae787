import { codeRequestSchema, codeVerificationSchema } from '@wayside/core';
import type { Router } from 'express';
import { deleteSession } from '../db/sessions';
import type { Dependencies } from '../dependencies';
import { requireSession } from '../middleware/authentication';
import { sendSignInCode, verifySignInCode } from '../services/signIn';
import { parseInput } from './requestParsing';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    // request.ip is undefined once the client has disconnected.
    await sendSignInCode(dependencies, { email, ipAddress: request.ip ?? '' });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const verification = parseInput(codeVerificationSchema, request.body);
    response.json(await verifySignInCode(dependencies, verification));
  });

  router.delete('/auth/session', async (request, response) => {
    await deleteSession(dependencies.database.privileged, requireSession(request).token);
    response.status(204).end();
  });
}
