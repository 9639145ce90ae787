import { REQUEST_TIMEOUT_SECONDS } from '@wayside/core';
import type { OwnerEdit } from './goodsItems';
import type { Queryable } from './queryable';

/**
 * Records the edit and returns `patch` without the fields that have a newer one. Edits whose times
 * differ by no more than a request's latency apply in their order of arrival.
 */
export async function recordFieldEdits<Patch extends object>(
  db: Queryable,
  { standId, effectiveAt }: OwnerEdit,
  subjectId: string,
  patch: Patch,
): Promise<Partial<Patch>> {
  const rows = await db.queryRows<{ field: keyof Patch }>(
    `INSERT INTO field_edits (stand_id, subject_id, field, effective_at)
     SELECT $1, $2, unnest($3::text[]), $4
     ON CONFLICT (stand_id, subject_id, field) DO UPDATE
       SET effective_at = greatest(field_edits.effective_at, excluded.effective_at)
       WHERE field_edits.effective_at <= excluded.effective_at + make_interval(secs => $5)
     RETURNING field`,
    [standId, subjectId, Object.keys(patch), effectiveAt, REQUEST_TIMEOUT_SECONDS],
  );
  return Object.fromEntries(rows.map(({ field }) => [field, patch[field]])) as Partial<Patch>;
}
