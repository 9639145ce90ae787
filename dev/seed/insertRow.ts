import type { Queryable } from '../../server/src/db/queryable';

/** `row` maps column names to values. An undefined value leaves the column at its default. */
export function insertRow<Row = { id: string }>(
  db: Queryable,
  table: string,
  row: Record<string, unknown>,
): Promise<Row> {
  const columns = Object.keys(row).filter((column) => row[column] !== undefined);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  return db.queryRow<Row>(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING *`,
    columns.map((column) => row[column]),
  );
}
