import type { Queryable } from './queryable';

export type ResourceType =
  'stand' | 'goods_item' | 'photo' | 'update' | 'claim' | 'report' | 'check_in' | 'block';

export interface Creation {
  resourceType: ResourceType;
  id: string;
  userId: string;
}

/** Returns false when a creation with this `resourceType` and `id` is already recorded. */
export async function insertCreation(db: Queryable, creation: Creation): Promise<boolean> {
  const rowCount = await db.executeStatement(
    'INSERT INTO creations (resource_type, id, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [creation.resourceType, creation.id, creation.userId],
  );
  return rowCount === 1;
}

export async function hasCreation(db: Queryable, creation: Creation): Promise<boolean> {
  const rowCount = await db.executeStatement(
    'SELECT FROM creations WHERE resource_type = $1 AND id = $2 AND user_id = $3',
    [creation.resourceType, creation.id, creation.userId],
  );
  return rowCount === 1;
}

export async function countCreationsInLastDay(
  db: Queryable,
  { userId, resourceType }: Omit<Creation, 'id'>,
): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(
    `SELECT count(*) FROM creations
     WHERE user_id = $1 AND resource_type = $2 AND created_at > now() - interval '24 hours'`,
    [userId, resourceType],
  );
  return count;
}
