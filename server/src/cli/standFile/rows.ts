import { type NewStand, newStandSchema } from '@wayside/core';
import * as v from 'valibot';
import type { ImportRow, RowResult } from '../../services/standImport';
import { formatAddress } from './address';
import { createFieldReader, type Field, type FieldReader } from './columns';
import { parseDegrees } from './coordinates';
import { parseGoods } from './goods';
import { parseTable } from './table';

export interface StandFile {
  validRows: ImportRow[];
  invalidRows: RowResult[];
}

class InvalidRowError extends Error {}

function parseCoordinate(text: string, axis: 'lat' | 'lng'): number {
  const degrees = parseDegrees(text, axis);
  if (degrees === null) {
    throw new InvalidRowError(
      text
        ? `${axis} must be in decimal degrees; received ${JSON.stringify(text)}`
        : `${axis} is blank`,
    );
  }
  return degrees;
}

function validateStand(fields: unknown): NewStand {
  const result = v.safeParse(newStandSchema, fields, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new InvalidRowError(
      `${v.getDotPath(issue)} is invalid (${issue.message}); received ${JSON.stringify(issue.input)}`,
    );
  }
  return result.output;
}

function parseStand(cells: string[], readValues: FieldReader): NewStand {
  const readValue = (field: Field): string => readValues(cells, field)[0] ?? '';
  const goods = parseGoods(readValues(cells, 'goods'));
  if (goods.categories.length === 0) {
    throw new InvalidRowError('no goods are listed');
  }
  return validateStand({
    ...goods,
    name: readValue('name'),
    lat: parseCoordinate(readValue('lat'), 'lat'),
    lng: parseCoordinate(readValue('lng'), 'lng'),
    address: formatAddress({
      address: readValue('address'),
      city: readValue('city'),
      state: readValue('state'),
      zip: readValue('zip'),
    }),
  });
}

function assertFitsHeader(cells: string[], header: string[]): void {
  if (cells.slice(header.length).some(Boolean)) {
    throw new InvalidRowError(
      `the row has ${cells.length} values for ${header.length} columns; quote a value that contains the delimiter`,
    );
  }
}

/** Throws when the file as a whole cannot be read. */
export function parseStandFile(fileContent: Uint8Array): StandFile {
  const { header, records } = parseTable(fileContent);
  const readValues = createFieldReader(header);
  const validRows: ImportRow[] = [];
  const invalidRows: RowResult[] = [];
  for (const { line, cells } of records) {
    try {
      assertFitsHeader(cells, header);
      validRows.push({ line, stand: parseStand(cells, readValues) });
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      const [name = ''] = readValues(cells, 'name');
      invalidRows.push({ line, name, outcome: 'skipped', reason: error.message });
    }
  }
  return { validRows, invalidRows };
}
