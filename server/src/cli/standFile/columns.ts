import { normalizeSearchText } from '@wayside/core';

// In order of preference, and in the form that normalizeHeader returns.
const HEADERS_BY_FIELD = {
  name: ['name'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
  address: ['address', 'street'],
  city: ['city', 'town'],
  state: ['state', 'province'],
  zip: ['zip', 'zipcode', 'postalcode'],
  goods: ['goods', 'categories', 'tags'],
};

export type Field = keyof typeof HEADERS_BY_FIELD;

/** Returns a row's non-blank values of `field`, in the order of `HEADERS_BY_FIELD`. */
export type FieldReader = (cells: string[], field: Field) => string[];

const KNOWN_HEADERS = Object.values(HEADERS_BY_FIELD).flat();
// A file needs a column for at least one field of each group.
const REQUIRED_FIELD_GROUPS: Field[][] = [
  ['name'],
  ['lat'],
  ['lng'],
  ['address', 'city'],
  ['goods'],
];

function normalizeHeader(cell: string): string {
  return normalizeSearchText(cell).replaceAll(' ', '');
}

export function countKnownHeaders(cells: string[]): number {
  const headers = cells.map(normalizeHeader);
  return KNOWN_HEADERS.filter((header) => headers.includes(header)).length;
}

function assertValidHeaders(headers: string[]): void {
  const problems = REQUIRED_FIELD_GROUPS.map((fields) =>
    fields.flatMap((field) => HEADERS_BY_FIELD[field]),
  )
    .filter((alternatives) => !alternatives.some((header) => headers.includes(header)))
    .map((alternatives) => `missing column: ${alternatives.join(' or ')}`);
  for (const header of KNOWN_HEADERS) {
    if (headers.indexOf(header) !== headers.lastIndexOf(header)) {
      problems.push(`more than one column is named ${header}; rename or delete one`);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('; '));
  }
}

/** Throws when `headerCells` lack a required column or repeat one. */
export function createFieldReader(headerCells: string[]): FieldReader {
  const headers = headerCells.map(normalizeHeader);
  assertValidHeaders(headers);
  return (cells, field) =>
    HEADERS_BY_FIELD[field].flatMap((header) => cells[headers.indexOf(header)] || []);
}
