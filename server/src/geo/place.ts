import {
  type Bounds,
  type Coordinates,
  createBoundsAround,
  type GeocodeResult,
  getBoundsCenter,
} from '@wayside/core';
import type { PlaceRow, Region } from './dataFiles';
import { createSearchKey, splitWords } from './searchKey';

const ALIASES_BY_LABEL = new Map([
  ['New York, NY', ['New York City', 'NYC']],
  ['Philadelphia, PA', ['Philly']],
  ['Québec, QC', ['Quebec City', 'Ville de Québec']],
  ['San Francisco, CA', ['SF']],
]);

/** A town, county or region under one of its names. */
export interface Place extends Coordinates {
  key: string;
  name: string;
  regionCode: string;
  radiusKm: number;
  /** 0 when unknown. */
  population: number;
  /** Set only when the place is a whole region. */
  regionBounds: Bounds | null;
}

export function createPlace([name, regionCode, lat, lng, radiusKm, population]: PlaceRow): Place {
  const key = createSearchKey(splitWords(name));
  return { key, name, regionCode, lat, lng, radiusKm, population, regionBounds: null };
}

export function createRegionPlace({ name, code, population, bbox }: Region, key: string): Place {
  const { lat, lng } = getBoundsCenter(bbox);
  return { key, name, regionCode: code, lat, lng, radiusKm: 0, population, regionBounds: bbox };
}

export function formatPlaceLabel({ name, regionCode, regionBounds }: Place): string {
  return regionBounds ? name : `${name}, ${regionCode}`;
}

/** Returns a copy of `place` for each other name that it is commonly searched by. */
export function createAliasPlaces(place: Place): Place[] {
  const aliases = ALIASES_BY_LABEL.get(formatPlaceLabel(place)) ?? [];
  return aliases.map((alias) => ({ ...place, key: createSearchKey(splitWords(alias)) }));
}

export function createPlaceResult(place: Place): GeocodeResult {
  const bbox = place.regionBounds ?? createBoundsAround(place, place.radiusKm * 1000);
  return { label: formatPlaceLabel(place), lat: place.lat, lng: place.lng, bbox };
}
