import {
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
} from '@wayside/core';
import type { Router } from 'express';
import * as v from 'valibot';
import { deleteSession } from '../db/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { requireSession } from '../middleware/authentication';
import { sendSignInCode, verifySignInCode } from '../services/signIn';
import { parseInput } from './requestParsing';

// parseInput quotes an invalid value, which here would be a mistyped form of a valid code.
function parseVerification(body: unknown): CodeVerification {
  parseInput(codeRequestSchema, body);
  const result = v.safeParse(codeVerificationSchema, body);
  if (!result.success) {
    throw new ApiError(
      'validation_failed',
      `code must be a string of ${SIGN_IN_CODE_LENGTH} digits`,
    );
  }
  return result.output;
}

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    // request.ip is undefined once the client has disconnected.
    await sendSignInCode(dependencies, { email, ipAddress: request.ip ?? '' });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const verification = parseVerification(request.body);
    response.json(await verifySignInCode(dependencies, verification));
  });

  router.delete('/auth/session', async (request, response) => {
    await deleteSession(dependencies.database.privileged, requireSession(request).token);
    response.status(204).end();
  });
}
