import { calculateDistanceMeters, type Coordinates, getBoundsCenter } from '@wayside/core';
import type { DataFiles, PlaceRow, PostalCodeRow, Region } from '../../src/geo/dataFiles';
import { createPointIndex } from '../../src/geo/pointIndex';
import { calculateExtent, groupItems, removeOutliers } from './collections';
import {
  readCanadianCodes,
  readCountyNamesById,
  readRegions,
  readZipCodes,
  type RegionRecord,
  type TownRecord,
  type ZipCodeRecord,
} from './sources';
import { mergeTowns } from './towns';

const REGION_MARGIN_DEGREES = 0.1;
const HAMLET_RADIUS_KM = 6;
const MIN_COUNTY_RADIUS_KM = 20;
const MIN_POSTAL_RADIUS_KM = 3;
const MAX_POSTAL_RADIUS_KM = 50;
// A postal code's radius reaches this many codes, its own included.
const POSTAL_NEIGHBOR_COUNT = 4;
// Scales a county's population down, so that it ranks below the town that it is named after.
const COUNTY_POPULATION_WEIGHT = 0.02;
const RURAL_CANADIAN_CODE_PATTERN = /^[A-Z]0/;

// The source has no coordinates for these codes, so each takes those of a town in its area.
const TOWN_NAME_BY_CANADIAN_CODE: Record<string, string> = {
  E1H: 'Moncton',
  E2E: 'Rothesay',
  E2H: 'Saint John',
  E3C: 'Fredericton',
  K0C: 'Alexandria',
  K0H: 'Kingston',
  K0K: 'Picton',
  P0M: 'Greater Sudbury',
  V0N: 'Sechelt',
};

interface PostalCodeRecord extends Coordinates {
  code: string;
  townName: string | null;
  regionCode: string;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

function encodeCircle({ lat, lng }: Coordinates, radiusKm: number): [number, number, number] {
  return [roundDegrees(lat), roundDegrees(lng), Math.round(radiusKm)];
}

function measureRadiusKm(center: Coordinates, points: Coordinates[]): number {
  return Math.max(...points.map((point) => calculateDistanceMeters(center, point))) / 1000;
}

function sumPopulation(towns: TownRecord[]): number {
  return towns.reduce((sum, town) => sum + town.population, 0);
}

// Only towns with a population count: Hawaii's ZIP codes include islands 4,000 km away.
function buildRegion(record: RegionRecord, allTowns: TownRecord[]): Region {
  const towns = allTowns.filter((town) => town.regionCode === record.code && town.population > 0);
  const [west, south, east, north] = calculateExtent(towns);
  return {
    ...record,
    population: sumPopulation(towns),
    bbox: [
      roundDegrees(west - REGION_MARGIN_DEGREES),
      roundDegrees(south - REGION_MARGIN_DEGREES),
      roundDegrees(east + REGION_MARGIN_DEGREES),
      roundDegrees(north + REGION_MARGIN_DEGREES),
    ],
  };
}

// The radius is 11 km for 100,000 people and 23 km for a million.
function buildTownRow(town: TownRecord): PlaceRow {
  const radiusKm = HAMLET_RADIUS_KM + Math.sqrt(town.population) / 60;
  return [town.name, town.regionCode, ...encodeCircle(town, radiusKm), town.population];
}

function buildCountyRows(zipCodes: ZipCodeRecord[], towns: TownRecord[]): PlaceRow[] {
  const zipCodesByCountyId = groupItems(zipCodes, (record) => record.countyId);
  const townsByCountyId = groupItems(towns, (town) => town.countyId ?? '');
  return [...readCountyNamesById()].flatMap(([countyId, name]): PlaceRow[] => {
    const records = zipCodesByCountyId.get(countyId);
    // The other county-level divisions are independent cities and Alaska's boroughs.
    if (!records || !/ (County|Parish)$/.test(name)) {
      return [];
    }
    const points = removeOutliers(records);
    const center = getBoundsCenter(calculateExtent(points));
    const radiusKm = Math.max(MIN_COUNTY_RADIUS_KM, measureRadiusKm(center, points));
    const population = sumPopulation(townsByCountyId.get(countyId) ?? []);
    const weightedPopulation = Math.round(population * COUNTY_POPULATION_WEIGHT);
    return [[name, records[0].regionCode, ...encodeCircle(center, radiusKm), weightedPopulation]];
  });
}

function locateCanadianCodes(towns: TownRecord[]): PostalCodeRecord[] {
  return readCanadianCodes().flatMap(({ code, regionCode, coordinates }) => {
    const townName = TOWN_NAME_BY_CANADIAN_CODE[code];
    const point =
      coordinates ?? towns.find((town) => town.name === townName && town.regionCode === regionCode);
    return point ? [{ code, townName: null, regionCode, lat: point.lat, lng: point.lng }] : [];
  });
}

function buildPostalCodeRows(records: PostalCodeRecord[]): PostalCodeRow[] {
  const pointIndex = createPointIndex(records);

  function estimateRadiusKm(record: PostalCodeRecord): number {
    const neighbors = pointIndex.findNearest(record, POSTAL_NEIGHBOR_COUNT, MAX_POSTAL_RADIUS_KM);
    if (neighbors.length < POSTAL_NEIGHBOR_COUNT || RURAL_CANADIAN_CODE_PATTERN.test(record.code)) {
      return MAX_POSTAL_RADIUS_KM;
    }
    return Math.max(MIN_POSTAL_RADIUS_KM, measureRadiusKm(record, neighbors));
  }

  return records
    .toSorted((a, b) => (a.code < b.code ? -1 : 1))
    .map((record) => [
      record.code,
      record.townName,
      record.regionCode,
      ...encodeCircle(record, estimateRadiusKm(record)),
    ]);
}

export async function buildGazetteerData(): Promise<DataFiles['gazetteer']> {
  const regions = readRegions();
  const regionCodes = new Set(regions.map((region) => region.code));
  const zipCodes = (await readZipCodes()).filter((record) => regionCodes.has(record.regionCode));
  const towns = mergeTowns(zipCodes).filter((town) => regionCodes.has(town.regionCode));
  return {
    regions: regions.map((region) => buildRegion(region, towns)),
    counties: buildCountyRows(zipCodes, towns),
    towns: towns.map(buildTownRow),
    postalCodes: buildPostalCodeRows([...zipCodes, ...locateCanadianCodes(towns)]),
  };
}
