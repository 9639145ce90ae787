import { createSearchKey, splitWords } from '../../src/geo/searchKey';
import { calculateMedianPoint, groupItems } from './collections';
import {
  readCanadianTowns,
  readTownsWithPopulation,
  type TownRecord,
  type ZipCodeRecord,
} from './sources';

// Former places, census tracts and lists of neighborhoods.
const UNUSABLE_NAME_PATTERN = /\(historical\)|^Ct \d|[/,]/;

const POSTAL_NAME_BY_SOURCE_NAME: Record<string, string> = { 'New York City': 'New York' };

function getTownKey(name: string, regionCode: string): string {
  return `${createSearchKey(splitWords(name))} ${regionCode}`;
}

function normalizeTownName(name: string): string {
  return POSTAL_NAME_BY_SOURCE_NAME[name] ?? name.replace(/ \(.*\)/, '');
}

// A hamlet with a post office is often only in the ZIP code data.
function deriveHamlets(zipCodes: ZipCodeRecord[]): TownRecord[] {
  const groups = groupItems(zipCodes, (record) => getTownKey(record.townName, record.regionCode));
  return [...groups.values()].map((records) => ({
    name: records[0].townName,
    regionCode: records[0].regionCode,
    population: 0,
    ...calculateMedianPoint(records),
  }));
}

/** Returns one town for each name and region, sorted by search key. */
export function mergeTowns(zipCodes: ZipCodeRecord[]): TownRecord[] {
  const records = [...readTownsWithPopulation(), ...readCanadianTowns(), ...deriveHamlets(zipCodes)]
    .filter((town) => !UNUSABLE_NAME_PATTERN.test(town.name))
    .map((town) => ({ ...town, name: normalizeTownName(town.name) }))
    // The sort is stable, so on equal population the earlier source comes first.
    .sort((a, b) => b.population - a.population);
  return [...groupItems(records, (town) => getTownKey(town.name, town.regionCode))]
    .sort(([keyA], [keyB]) => (keyA < keyB ? -1 : 1))
    .map(([, [largestTown]]) => largestTown);
}
