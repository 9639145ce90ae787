import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { dateSchema } from '@wayside/core';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { loadGazetteer } from '../geo/gazetteer';
import { loadLandIndex } from '../geo/landIndex';
import {
  type ImportDependencies,
  type ImportOptions,
  importStands,
  type RowResult,
} from '../services/standImport';
import { type Command, getOnlyPositional } from './command';
import { parseStandFile, type StandFile } from './standFile/rows';

const OPTIONS = {
  'updated-at': { type: 'string' },
  attribution: { type: 'string' },
  'dry-run': { type: 'boolean', default: false },
} as const;

function parseSourceDate(text: string | undefined): Date {
  if (text === undefined) {
    throw new Error('--updated-at <YYYY-MM-DD> is required: the date of the source data');
  }
  if (!v.safeParse(dateSchema, text).success || isFuture(parseISO(text))) {
    throw new Error(
      `--updated-at must be today or an earlier date, as YYYY-MM-DD; received "${text}"`,
    );
  }
  // Noon UTC falls on the same calendar date in every time zone from Hawaii to Newfoundland.
  return new Date(`${text}T12:00:00Z`);
}

function formatReport(results: RowResult[], isDryRun: boolean): string {
  const counts = { imported: 0, held: 0, skipped: 0 };
  const lines: string[] = [];
  for (const { line, name, outcome, reason } of results.toSorted((a, b) => a.line - b.line)) {
    counts[outcome]++;
    if (outcome !== 'imported') {
      lines.push(`line ${line}: ${outcome} ${JSON.stringify(name)}: ${reason}`);
    }
  }
  lines.push(
    `${results.length} rows: ${counts.imported} imported, ${counts.held} held for a moderator, ${counts.skipped} skipped.`,
  );
  if (isDryRun) {
    lines.push('Dry run: nothing was written.');
  }
  return lines.join('\n');
}

/** Resolves to the report. */
export async function importStandFile(
  dependencies: ImportDependencies,
  { validRows, invalidRows }: StandFile,
  options: ImportOptions,
): Promise<string> {
  const results = await importStands(dependencies, validRows, options);
  return formatReport([...invalidRows, ...results], options.isDryRun);
}

export const importStandsCommand: Command = {
  name: 'import-stands',
  parameters: '<file.csv> --updated-at <YYYY-MM-DD> [--attribution <text>] [--dry-run]',

  async prepareOperation(args, workingDirectory) {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    const filePath = path.resolve(workingDirectory, getOnlyPositional(positionals, '<file.csv>'));
    const options = {
      updatedAt: parseSourceDate(values['updated-at']),
      attribution: values.attribution?.trim() || null,
      isDryRun: values['dry-run'],
    };
    const standFile = parseStandFile(await readFile(filePath));

    return async (database) => {
      const dependencies = { database, gazetteer: loadGazetteer(), landIndex: loadLandIndex() };
      return importStandFile(dependencies, standFile, options);
    };
  },
};
