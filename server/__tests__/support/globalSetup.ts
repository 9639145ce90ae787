import { randomBytes } from 'node:crypto';
import dotenv from 'dotenv';
import { dropDatabase, ensureDatabase } from '../../../dev/database';
import { migrateDatabase } from '../../src/db/migrations';
import { createLogger } from '../../src/logger';

/** Migrates the template from which each test file copies its own database. */
export default async function createTemplateDatabase() {
  dotenv.config({ quiet: true });
  const databaseName = `wayside_test_${randomBytes(4).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  try {
    await migrateDatabase(databaseUrl, createLogger('error'));
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = databaseName;
}
