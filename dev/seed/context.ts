import { subMinutes } from 'date-fns/subMinutes';
import type { MediaStorage } from '../../server/src/adapters/mediaStorage';
import type { Queryable } from '../../server/src/db/queryable';
import type { SeedUserIds } from './insertUsers';

export interface SeedContext {
  db: Queryable;
  mediaStorage: MediaStorage;
  userIds: SeedUserIds;
}

export function getPastDate({ days = 0, hours = 0 }): Date {
  return subMinutes(new Date(), (days * 24 + hours) * 60);
}

export async function findStandId(db: Queryable, name: string): Promise<string> {
  const { id } = await db.queryRow<{ id: string }>('SELECT id FROM stands WHERE name = $1', [name]);
  return id;
}
