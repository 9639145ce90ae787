import type { Block, NewBlock, Page } from '@wayside/core';
import { createPage, type PageRequest } from './pagination';
import type { Queryable } from './queryable';

// Row-level security limits `blocks` to the current user's rows.
const SELECT_BLOCKS = `
  SELECT block.id, profile.display_name AS "displayName", block.created_at AS "createdAt"
  FROM blocks block JOIN user_profiles profile ON profile.id = block.blocked_user_id`;

const AUTHOR_SQL_BY_TARGET_TYPE = {
  photo: 'SELECT uploader_id AS id FROM photos WHERE id = $1',
  update: 'SELECT author_id AS id FROM stand_updates WHERE id = $1',
};

/** Null when the target does not exist or the current user may not see it. */
export async function findTargetAuthorId(
  db: Queryable,
  { targetType, targetId }: NewBlock,
): Promise<string | null> {
  const sql = AUTHOR_SQL_BY_TARGET_TYPE[targetType];
  const author = await db.queryOptionalRow<{ id: string }>(sql, [targetId]);
  return author?.id ?? null;
}

export async function insertBlock(db: Queryable, id: string, blockedUserId: string): Promise<void> {
  await db.executeStatement(
    'INSERT INTO blocks (id, user_id, blocked_user_id) VALUES ($1, get_current_user_id(), $2)',
    [id, blockedUserId],
  );
}

export function findBlock(db: Queryable, id: string): Promise<Block | null> {
  return db.queryOptionalRow<Block>(`${SELECT_BLOCKS} WHERE block.id = $1`, [id]);
}

export function findBlockOfAuthor(db: Queryable, authorId: string): Promise<Block | null> {
  return db.queryOptionalRow<Block>(`${SELECT_BLOCKS} WHERE blocked_user_id = $1`, [authorId]);
}

/** Newest first. */
export async function findBlockPage(
  db: Queryable,
  { limit, cursor }: PageRequest,
): Promise<Page<Block>> {
  const blocks = await db.queryRows<Block>(
    `${SELECT_BLOCKS}
     WHERE $2::timestamptz IS NULL OR (block.created_at, block.id) < ($2, $3::uuid)
     ORDER BY block.created_at DESC, block.id DESC LIMIT $1`,
    [limit + 1, cursor?.[0], cursor?.[1]],
  );
  const rows = blocks.map((block) => ({ item: block, cursor: [block.createdAt, block.id] }));
  return createPage(rows, limit);
}

/** Returns false when the current user has no block with this `id`. */
export async function deleteBlock(db: Queryable, id: string): Promise<boolean> {
  return (await db.executeStatement('DELETE FROM blocks WHERE id = $1', [id])) === 1;
}
