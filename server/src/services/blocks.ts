import type { Block, NewBlock } from '@wayside/core';
import {
  deleteBlock,
  findBlock,
  findBlockOfAuthor,
  findTargetAuthorId,
  insertBlock,
} from '../db/blocks';
import { hasCreation } from '../db/creations';
import type { Database } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError, createNotFoundError } from '../errors';
import { createResourceOnce, type CreationResult } from './creations';

/** An author who is already blocked gives the existing block, as a replay does. */
export function blockAuthor(
  database: Database,
  userId: string,
  newBlock: NewBlock,
): Promise<CreationResult<Block>> {
  const { targetType, targetId } = newBlock;
  return database.runAsUser(userId, async (db) => {
    const authorId = await findTargetAuthorId(db, newBlock);
    if (authorId === userId) {
      throw new ApiError(
        'validation_failed',
        `targetId must be another user's ${targetType}; received ${targetId}`,
      );
    }

    await acquireAdvisoryLock(db, `blocks:${userId}`);
    const existingBlock = authorId && (await findBlockOfAuthor(db, authorId));
    if (existingBlock) {
      return { resource: existingBlock, isReplay: true };
    }

    return createResourceOnce(db, {
      resourceType: 'block',
      id: newBlock.id,
      userId,
      async insertResource(id) {
        if (authorId === null) {
          throw createNotFoundError(targetType, targetId);
        }
        await insertBlock(db, id, authorId);
      },
      findResource: (id) => findBlock(db, id),
    });
  });
}

/** Succeeds again for a block that the user has already removed, so that a retry is harmless. */
export function unblockAuthor(database: Database, userId: string, id: string): Promise<void> {
  return database.runAsUser(userId, async (db) => {
    const isDeleted = await deleteBlock(db, id);
    if (!isDeleted && !(await hasCreation(db, { resourceType: 'block', id, userId }))) {
      throw createNotFoundError('block', id);
    }
  });
}
