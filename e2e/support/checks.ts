import type { DevelopmentStack } from '../../dev/stack';

const TABLE_NAMES = { stand: 'stands', photo: 'photos' };

/** Runs `action` before the automatic checks of what it submits, so that it can observe `pending`. */
export async function runBeforeChecks(
  stack: DevelopmentStack,
  contentType: keyof typeof TABLE_NAMES,
  action: () => Promise<void>,
) {
  const db = stack.database.privileged;
  const tableName = TABLE_NAMES[contentType];
  await db.executeStatement(`ALTER TABLE ${tableName} DISABLE TRIGGER enqueue_check`);
  try {
    await action();
  } finally {
    await db.executeStatement(`ALTER TABLE ${tableName} ENABLE TRIGGER enqueue_check`);
    await db.executeStatement(
      `SELECT add_check_job($1, id) FROM ${tableName} WHERE status = 'pending' AND held_at IS NULL`,
      [contentType],
    );
  }
}
