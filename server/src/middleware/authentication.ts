import type { Session, User } from '@wayside/core';
import type { Request, RequestHandler } from 'express';
import type { Database } from '../db/database';
import { findSessionUser } from '../db/sessions';
import { ApiError } from '../errors';

const READ_METHODS = ['GET', 'HEAD'];

/** Sets `request.session`. An invalid token is refused on public routes too. */
export function createAuthentication(database: Database): RequestHandler {
  return async (request, _response, next) => {
    const { authorization } = request.headers;
    if (authorization !== undefined) {
      const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
      const user = token && (await findSessionUser(database.privileged, token));
      if (!user) {
        throw new ApiError('unauthenticated', 'Authorization has an invalid or expired token');
      }
      request.session = { token, user };
    }
    next();
  };
}

/** For the writes that a suspended user may still make, such as signing out. */
export function requireSession(request: Request): Session {
  if (!request.session) {
    throw new ApiError('unauthenticated', 'Authorization with a bearer token is required');
  }
  return request.session;
}

/** Refuses a guest, and a suspended user's write. */
export function requireUser(request: Request): User {
  const { user } = requireSession(request);
  if (user.isSuspended && !READ_METHODS.includes(request.method)) {
    throw new ApiError('account_suspended', `user ${user.id} is suspended and cannot write`);
  }
  return user;
}

export function requireModerator(request: Request): User {
  const user = requireUser(request);
  if (user.role !== 'moderator') {
    throw new ApiError('forbidden', `role must be moderator; received ${user.role}`);
  }
  return user;
}
