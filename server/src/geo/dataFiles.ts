import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Bounds } from '@wayside/core';
import type { CountryCode } from './countries';

export const LAND_UNITS_PER_DEGREE = 1000;

/** A state, province or territory. `code` is its postal abbreviation. */
export interface Region {
  code: string;
  name: string;
  countryCode: CountryCode;
  population: number;
  bbox: Bounds;
}

export type PlaceRow = [
  name: string,
  regionCode: string,
  lat: number,
  lng: number,
  radiusKm: number,
  population: number,
];

/** `townName` is null for a Canadian code, which is the first three characters of a full one. */
export type PostalCodeRow = [
  code: string,
  townName: string | null,
  regionCode: string,
  lat: number,
  lng: number,
  radiusKm: number,
];

/**
 * A closed ring as alternating longitude and latitude offsets from the previous vertex, in
 * `LAND_UNITS_PER_DEGREE`. The first pair is absolute. Land is to the left of each edge.
 */
export type EncodedRing = number[];

export interface DataFiles {
  gazetteer: {
    regions: Region[];
    counties: PlaceRow[];
    towns: PlaceRow[];
    postalCodes: PostalCodeRow[];
  };
  land: EncodedRing[];
}

export function getDataFilePath(name: keyof DataFiles): string {
  return path.join(__dirname, '../../data', `${name}.json.gz`);
}

export function readDataFile<Name extends keyof DataFiles>(name: Name): DataFiles[Name] {
  return JSON.parse(gunzipSync(readFileSync(getDataFilePath(name))).toString()) as DataFiles[Name];
}
