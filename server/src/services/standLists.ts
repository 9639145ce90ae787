import type { Database } from '../db/database';
import { lockSurvivingStand } from '../db/locks';
import { deleteListEntry, insertListEntry, type StandListName } from '../db/standLists';
import { lockApprovedStand } from './standAccess';

export interface StandListEntry {
  userId: string;
  listName: StandListName;
  standId: string;
}

export function addStandToList(database: Database, entry: StandListEntry): Promise<void> {
  return database.runAsUser(entry.userId, async (db) => {
    const stand = await lockApprovedStand(db, entry.standId);
    await insertListEntry(db, entry.listName, stand.id);
  });
}

/** Succeeds for any `standId`, so that a hidden stand can be removed without being disclosed. */
export function removeStandFromList(database: Database, entry: StandListEntry): Promise<void> {
  return database.runAsUser(entry.userId, async (db) => {
    // Waits for a concurrent merge, which moves the entry.
    await lockSurvivingStand(db, entry.standId);
    await deleteListEntry(db, entry.listName, entry.standId);
  });
}
