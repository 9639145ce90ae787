import { formatLocalDate } from '@wayside/core';
import { findStandId, getPastDate, type SeedContext } from './context';
import { insertRow } from './insertRow';

const FAVORITE_STAND_NAMES = ['Birch Hollow Farm', 'Three Owls Bakehouse', 'Fox Run Creamery'];
const FOLLOWED_STAND_NAMES = [...FAVORITE_STAND_NAMES, 'Quarry Road Flowers'];
// Not the shortest order, so that "Optimise order" changes it.
const PLANNED_STAND_NAMES = [
  'Birch Hollow Farm',
  'North Ridge Sugarhouse',
  'Quarry Road Flowers',
  'Three Owls Bakehouse',
];

/** Gives the visitor login favorites, follows and a plan for today. */
export async function insertVisitorActivity({ db, userIds }: SeedContext): Promise<void> {
  async function insertRelation(table: string, standName: string, row: object): Promise<void> {
    const standId = await findStandId(db, standName);
    await insertRow(db, table, { user_id: userIds.visitor, stand_id: standId, ...row });
  }

  for (const name of FAVORITE_STAND_NAMES) {
    await insertRelation('favorites', name, { created_at: getPastDate({ days: 30 }) });
  }
  for (const name of FOLLOWED_STAND_NAMES) {
    await insertRelation('follows', name, { created_at: getPastDate({ days: 30 }) });
  }
  const today = formatLocalDate(new Date());
  for (const [index, name] of PLANNED_STAND_NAMES.entries()) {
    await insertRelation('plan_stops', name, { date: today, stop_order: index });
  }
}
