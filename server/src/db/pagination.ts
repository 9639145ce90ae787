import type { Page } from '@wayside/core';

/** Keyset position of a collection that is ordered by a timestamp and then by id. */
export type TimestampCursor = [timestamp: string, id: string];

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
/** Starts an ascending collection. Unlike a null cursor, it keeps the comparison indexable. */
export const MIN_CURSOR: TimestampCursor = ['-infinity', NIL_UUID];
/** Starts a descending collection. */
export const MAX_CURSOR: TimestampCursor = ['infinity', NIL_UUID];

export interface PageRequest<Cursor = TimestampCursor> {
  limit: number;
  /** The sort key of the last item of the previous page. */
  cursor?: Cursor;
}

export interface PageRow<Item> {
  item: Item;
  cursor: unknown;
}

/** A page whose items PostgreSQL serialized, which is sent without being parsed. */
export interface SerializedPage {
  /** A JSON array. */
  itemsJson: string;
  nextCursor: string | null;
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

/** Like `createPage`, for rows whose `item` is JSON text. */
export function createSerializedPage(rows: PageRow<string>[], limit: number): SerializedPage {
  const { items, nextCursor } = createPage(rows, limit);
  return { itemsJson: `[${items.join()}]`, nextCursor };
}
