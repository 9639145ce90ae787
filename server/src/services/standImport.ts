import { randomUUID } from 'node:crypto';
import { DUPLICATE_RADIUS_METERS, type NewStand } from '@wayside/core';
import { findStandsInAreas, lockDuplicateChecks, type NearbyStand } from '../db/nearbyStands';
import {
  analyzeStandTables,
  type ImportedStand,
  type ImportSource,
  insertImportedStands,
} from '../db/newStands';
import type { Queryable } from '../db/queryable';
import type { Dependencies } from '../dependencies';
import { findConflicts, getConflictArea, selectNeighbors } from './duplicateCheck';
import { checkStandContent } from './standCheck';
import { createStandGrid, type StandGrid } from './standGrid';
import { prepareStand } from './standSubmission';

const BATCH_SIZE = 1000;
// Bounds the name comparisons for one row. So many stands at one point means a placeholder position.
const MAX_NEIGHBOR_COUNT = 100;

export type ImportDependencies = Pick<Dependencies, 'database' | 'gazetteer' | 'landIndex'>;

export interface ImportOptions extends ImportSource {
  isDryRun: boolean;
}

export interface ImportRow<Stand = NewStand> {
  line: number;
  stand: Stand;
}

export interface RowResult {
  line: number;
  name: string;
  outcome: 'imported' | 'held' | 'skipped';
  /** Null for an imported row. */
  reason: string | null;
}

type Candidate = ImportRow<ImportedStand>;

interface KnownStand extends NearbyStand {
  /** Set for a row of the file, as opposed to a stand in the database. */
  line?: number;
}

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

function buildSkippedResult({ line, stand }: ImportRow, reason: string): RowResult {
  return { line, name: stand.name, outcome: 'skipped', reason };
}

function buildAcceptedResult({ line, stand }: Candidate): RowResult {
  const outcome = stand.holdReason === null ? 'imported' : 'held';
  return { line, name: stand.name, outcome, reason: stand.holdReason };
}

interface FilteredRows {
  accepted: Candidate[];
  skipped: RowResult[];
}

function filterByContent(
  { gazetteer, landIndex }: ImportDependencies,
  rows: ImportRow[],
): FilteredRows {
  const filtered: FilteredRows = { accepted: [], skipped: [] };
  for (const row of rows) {
    const result = checkStandContent(landIndex, row.stand);
    if (result.verdict === 'reject') {
      filtered.skipped.push(buildSkippedResult(row, result.reason));
    } else {
      const holdReason = result.verdict === 'hold' ? result.reason : null;
      const stand = { ...prepareStand(gazetteer, randomUUID(), row.stand), holdReason };
      filtered.accepted.push({ line: row.line, stand });
    }
  }
  return filtered;
}

// Stands of every status count, so that a second run does not undo a merge, hiding or rejection.
async function loadNearbyStands(
  db: Queryable,
  candidates: Candidate[],
): Promise<StandGrid<KnownStand>> {
  const grid = createStandGrid<KnownStand>();
  for (const batch of splitIntoBatches(candidates)) {
    const areas = batch.map(({ stand }) => getConflictArea(stand));
    for (const stand of await findStandsInAreas(db, areas)) {
      grid.addStand(stand);
    }
  }
  return grid;
}

function describeConflict(grid: StandGrid<KnownStand>, stand: NewStand): string | null {
  const radius = `within ${DUPLICATE_RADIUS_METERS} m`;
  const neighbors = selectNeighbors(stand, grid.findCandidates(getConflictArea(stand)));
  if (neighbors.length >= MAX_NEIGHBOR_COUNT) {
    return `${neighbors.length} stands are already ${radius}; check the coordinates`;
  }
  const { duplicate, privateStand } = findConflicts(stand.name, neighbors);
  if (duplicate) {
    const source = duplicate.line ? `line ${duplicate.line}` : `existing, ${duplicate.status}`;
    return `duplicate of ${JSON.stringify(duplicate.name)} (${source}) ${radius}`;
  }
  return privateStand ? `a stand that was hidden as private is ${radius}` : null;
}

async function filterByConflicts(db: Queryable, candidates: Candidate[]): Promise<FilteredRows> {
  const grid = await loadNearbyStands(db, candidates);
  const filtered: FilteredRows = { accepted: [], skipped: [] };
  for (const candidate of candidates) {
    const { line, stand } = candidate;
    const conflict = describeConflict(grid, stand);
    if (conflict) {
      filtered.skipped.push(buildSkippedResult(candidate, conflict));
    } else {
      filtered.accepted.push(candidate);
      grid.addStand({ ...stand, line, status: 'pending', isHiddenAsPrivate: false });
    }
  }
  return filtered;
}

// Neighbors then share table pages, and each batch changes the counts of few map cells.
function sortByGeohash(candidates: Candidate[]): ImportedStand[] {
  return candidates.map(({ stand }) => stand).sort((a, b) => a.geohash.localeCompare(b.geohash));
}

/** Adds the rows that pass the checks in one transaction, and returns a result for every row. */
export function importStands(
  dependencies: ImportDependencies,
  rows: ImportRow[],
  options: ImportOptions,
): Promise<RowResult[]> {
  const checkedRows = filterByContent(dependencies, rows);
  return dependencies.database.runPrivileged(async (db) => {
    await lockDuplicateChecks(db);
    const { accepted, skipped } = await filterByConflicts(db, checkedRows.accepted);
    if (!options.isDryRun) {
      for (const batch of splitIntoBatches(sortByGeohash(accepted))) {
        await insertImportedStands(db, batch, options);
      }
      await analyzeStandTables(db);
    }
    return [...checkedRows.skipped, ...skipped, ...accepted.map(buildAcceptedResult)];
  });
}
