import type { Queryable } from './queryable';

/** Returns those of `standIds` that are not approved stands, whether or not they exist. */
export async function findUnlistedStandIds(db: Queryable, standIds: string[]): Promise<string[]> {
  const rows = await db.queryRows<{ id: string }>(
    'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM approved_stands WHERE id = ANY ($1)',
    [standIds],
  );
  return rows.map((row) => row.id);
}
