import {
  createSerializedPage,
  MAX_CURSOR,
  type PageRequest,
  type PageRow,
  type SerializedPage,
} from './pagination';
import type { Queryable } from './queryable';

/** Each name is both a table and a path. Row-level security limits the table to the current user. */
export const STAND_LIST_NAMES = ['favorites', 'follows'] as const;
export type StandListName = (typeof STAND_LIST_NAMES)[number];

export async function insertListEntry(
  db: Queryable,
  listName: StandListName,
  standId: string,
): Promise<void> {
  await db.executeStatement(
    `INSERT INTO ${listName} (user_id, stand_id) VALUES (get_current_user_id(), $1)
     ON CONFLICT DO NOTHING`,
    [standId],
  );
}

export async function deleteListEntry(
  db: Queryable,
  listName: StandListName,
  standId: string,
): Promise<void> {
  await db.executeStatement(`DELETE FROM ${listName} WHERE stand_id = get_surviving_stand_id($1)`, [
    standId,
  ]);
}

/** Lists `StandSummary`: the list's approved stands, most recently added first. */
export async function findStandsInList(
  db: Queryable,
  listName: StandListName,
  { limit, cursor = MAX_CURSOR }: PageRequest,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(
    `SELECT stand.summary::text AS item,
       json_build_array(format_timestamp(entry.created_at), entry.stand_id) AS cursor
     FROM ${listName} entry JOIN approved_stands stand ON stand.id = entry.stand_id
     WHERE (entry.created_at, entry.stand_id) < ($1, $2)
     ORDER BY entry.created_at DESC, entry.stand_id DESC LIMIT $3`,
    [...cursor, limit + 1],
  );
  return createSerializedPage(rows, limit);
}
