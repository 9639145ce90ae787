import { findStandId, getPastDate, type SeedContext } from './context';
import { getCyclicItem } from './cyclicItem';
import { insertPhoto } from './insertPhoto';
import { insertRow } from './insertRow';
import { insertStand } from './insertStand';

const REPORTS = [
  {
    standName: 'Birch Hollow Farm',
    reason: 'incorrect',
    note: 'The sign says they close at 5 on Sundays.',
  },
  {
    standName: 'Corner Green Breads',
    reason: 'duplicate',
    note: 'Same shed and same cash box.',
    duplicateOfName: 'Corner Green Growers',
  },
  {
    standName: "Gilfeather's Roadside",
    reason: 'unsafe',
    note: 'The pull-off has washed out, so cars stop on a blind curve.',
  },
];

async function insertHeldStand({ db, userIds }: SeedContext): Promise<void> {
  const submittedAt = getPastDate({ hours: 20 });
  await insertStand(db, {
    name: 'Thistledown Apiary Stand',
    address: 'Near Peacham, VT',
    lat: 44.3158,
    lng: -72.1893,
    categories: ['honey'],
    status: 'pending',
    checkReason:
      'This may be a duplicate of a stand nearby, so a moderator needs to check it first.',
    duplicateOfId: await findStandId(db, 'Thistledown Apiary'),
    createdBy: userIds.visitor,
    heldAt: submittedAt,
    createdAt: submittedAt,
    updatedAt: submittedAt,
  });
}

async function insertHeldPhoto(context: SeedContext): Promise<void> {
  const submittedAt = getPastDate({ hours: 7 });
  await insertPhoto(
    context,
    { displayNames: ['potatoes', 'carrots'], framing: 'closeUp', variant: 2 },
    {
      stand_id: await findStandId(context.db, 'Windy Plain Potatoes'),
      uploader_id: context.userIds.visitor,
      caption: 'Reds and russets by the crate',
      status: 'pending',
      check_reason: 'A moderator needs to look at this photo.',
      held_at: submittedAt,
      created_at: submittedAt,
    },
  );
}

async function insertHeldUpdate({ db }: SeedContext): Promise<void> {
  await db.executeStatement(
    `INSERT INTO stand_updates
       (stand_id, author_id, text, check_reason, held_at, effective_at, created_at)
     SELECT stand_id, user_id, $2, $3, $4, $4, $4 FROM stand_owners WHERE stand_id = $1`,
    [
      await findStandId(db, "Hattie's Hens"),
      'That bastard of a fox came back, so eggs will be short this week.',
      'A moderator needs to check the wording first.',
      getPastDate({ hours: 3 }),
    ],
  );
}

async function insertPendingClaim(context: SeedContext): Promise<void> {
  const standId = await findStandId(context.db, 'North Ridge Sugarhouse');
  const userId = getCyclicItem(context.userIds.members, 5);
  const submittedAt = getPastDate({ days: 1 });
  const claim = await insertRow(context.db, 'claims', {
    stand_id: standId,
    user_id: userId,
    statement:
      'My sister and I took over the sugarhouse from our father. The photo is our counter.',
    created_at: submittedAt,
  });
  await insertPhoto(
    context,
    { displayNames: ['syrup'], framing: 'closeUp', variant: 3 },
    { stand_id: standId, uploader_id: userId, claim_id: claim.id, created_at: submittedAt },
  );
}

async function insertReports({ db, userIds }: SeedContext): Promise<void> {
  const reporterIds = [userIds.visitor, ...userIds.members];
  for (const [index, { standName, reason, note, duplicateOfName }] of REPORTS.entries()) {
    const standId = await findStandId(db, standName);
    await insertRow(db, 'reports', {
      reporter_id: reporterIds[index],
      target_type: 'stand',
      target_id: standId,
      stand_id: standId,
      reason,
      note,
      duplicate_of_id: duplicateOfName && (await findStandId(db, duplicateOfName)),
      created_at: getPastDate({ hours: 30 - index * 12 }),
    });
  }
}

export async function insertModerationQueue(context: SeedContext): Promise<void> {
  await insertHeldStand(context);
  await insertHeldPhoto(context);
  await insertHeldUpdate(context);
  await insertPendingClaim(context);
  await insertReports(context);
}
