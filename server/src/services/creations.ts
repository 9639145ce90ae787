import { randomUUID } from 'node:crypto';
import {
  countCreationsInLastDay,
  type Creation,
  hasCreation,
  insertCreation,
  type ResourceType,
} from '../db/creations';
import { acquireAdvisoryLock } from '../db/locks';
import type { Queryable } from '../db/queryable';
import { ApiError, createNotFoundError } from '../errors';

// Stands are absent: one over the daily limit is created and then rejected by its automatic check.
const DAILY_QUOTAS: Partial<Record<ResourceType, number>> = {
  photo: 50,
  report: 50,
  update: 50,
  claim: 10,
  check_in: 100,
};

export interface CreationResult<Resource> {
  resource: Resource;
  /** True when an earlier request with the same id created `resource`. */
  isReplay: boolean;
}

interface CreationRequest<Resource> {
  resourceType: ResourceType;
  /** The client-generated id, if the request has one. */
  id: string | undefined;
  userId: string;
  insertResource: (id: string) => Promise<unknown>;
  findResource: (id: string) => Promise<Resource | null>;
}

async function assertWithinQuota(db: Queryable, creation: Creation): Promise<void> {
  const quota = DAILY_QUOTAS[creation.resourceType];
  if (quota !== undefined && (await countCreationsInLastDay(db, creation)) > quota) {
    throw new ApiError(
      'quota_exceeded',
      `the ${creation.resourceType} quota of ${quota} per user in 24 hours is exhausted`,
    );
  }
}

/** Creates a resource at most once per id and within the user's daily quota. `db` is a transaction. */
export async function createResourceOnce<Resource>(
  db: Queryable,
  request: CreationRequest<Resource>,
): Promise<CreationResult<Resource>> {
  const { resourceType, userId, id = randomUUID() } = request;
  const creation = { resourceType, id, userId };

  await acquireAdvisoryLock(db, `creations:${userId}:${resourceType}`);
  const isNew = await insertCreation(db, creation);
  if (isNew) {
    await assertWithinQuota(db, creation);
    await request.insertResource(id);
  } else if (!(await hasCreation(db, creation))) {
    throw new ApiError('id_conflict', `id ${id} belongs to another user's ${resourceType}`);
  }

  const resource = await request.findResource(id);
  if (resource === null) {
    throw createNotFoundError(resourceType, id);
  }
  return { resource, isReplay: !isNew };
}
