import type { Page } from '@wayside/core';

/** Keyset position of a collection that is ordered by a timestamp and then by id. */
export type TimestampCursor = [timestamp: string, id: string];

export interface PageRequest<Cursor = TimestampCursor> {
  limit: number;
  /** The sort key of the last item of the previous page. */
  cursor?: Cursor;
}

export interface PageRow<Item> {
  item: Item;
  cursor: unknown;
}

export function encodeCursor(cursor: unknown): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** `rows` come from a query with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function createPage<Item>(rows: PageRow<Item>[], limit: number): Page<Item> {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => row.item),
    nextCursor: rows.length > limit ? encodeCursor(pageRows.at(-1)?.cursor) : null,
  };
}
