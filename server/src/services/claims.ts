import type { Claim, NewClaim } from '@wayside/core';
import { findClaim, insertClaim } from '../db/claims';
import type { Database } from '../db/database';
import { ApiError } from '../errors';
import { createResourceOnce, type CreationResult } from './creations';
import { lockApprovedStand } from './standAccess';

export function submitClaim(
  database: Database,
  userId: string,
  claim: NewClaim,
): Promise<CreationResult<Claim>> {
  return database.runAsUser(userId, (db) =>
    createResourceOnce(db, {
      resourceType: 'claim',
      id: claim.id,
      userId,
      findResource: (id) => findClaim(db, id),
      async insertResource(id) {
        const { id: standId, isOwner } = await lockApprovedStand(db, claim.standId);
        if (isOwner) {
          throw new ApiError('already_owner', `the user already owns stand ${standId}`);
        }
        if (!(await insertClaim(db, { id, standId, userId, statement: claim.statement }))) {
          throw new ApiError('already_claimed', `the user has a pending claim on stand ${standId}`);
        }
      },
    }),
  );
}
