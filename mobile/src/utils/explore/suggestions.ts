import {
  CATEGORIES,
  CATEGORY_LABELS,
  type Coordinates,
  type GeocodeResult,
  normalizeSearchText,
  type StandSummary,
} from '@wayside/core';
import type { CachedStand } from '../../offline/cachedStands';
import { sortByDistance } from '../areaSearch';

const MAX_GROUP_SIZE = 5;
const CATEGORY_NAMES = CATEGORIES.filter((category) => category !== 'other').map(
  (category) => CATEGORY_LABELS[category],
);

export interface Suggestions {
  goodsNames: string[];
  stands: StandSummary[];
  places: GeocodeResult[];
}

function hasWordPrefix(name: string, text: string): boolean {
  return ` ${normalizeSearchText(name)}`.includes(` ${normalizeSearchText(text)}`);
}

/** Puts the categories that match `text` before `itemNames`, without duplicates. */
export function listGoodsNames(text: string, itemNames: string[]): string[] {
  const names = [...CATEGORY_NAMES.filter((name) => hasWordPrefix(name, text)), ...itemNames];
  const namesByKey = new Map(names.map((name) => [normalizeSearchText(name), name]));
  return [...namesByKey.values()].slice(0, MAX_GROUP_SIZE);
}

export function findCachedSuggestions(
  stands: CachedStand[],
  text: string,
  origin: Coordinates,
): Suggestions {
  const itemNames = stands
    .flatMap((stand) => stand.goods ?? stand.matchedItem ?? [])
    .map((item) => item.name)
    .filter((name) => hasWordPrefix(name, text));
  const namedStands = stands.filter((stand) => hasWordPrefix(stand.name, text));
  return {
    goodsNames: listGoodsNames(text, itemNames),
    stands: sortByDistance(namedStands, origin).slice(0, MAX_GROUP_SIZE),
    places: [],
  };
}

/** "corn" names "Sweet corn" and "apple" names "Apples", but "vermont" does not name "Vermont cheddar". */
function namesGoods(text: string, goodsName: string): boolean {
  const name = ` ${normalizeSearchText(goodsName)}`;
  return ['', 's', 'es'].some((suffix) => name.endsWith(` ${normalizeSearchText(text)}${suffix}`));
}

/** The geocoder also matches prefixes, so a name is complete once its last word is typed. */
function namesPlace(text: string, { label }: GeocodeResult): boolean {
  const lastWord = normalizeSearchText(label.replace(/,.*/, '')).split(' ').at(-1);
  const words = normalizeSearchText(text).split(' ');
  const isPostalCode = /\d/.test(text);
  return isPostalCode || words.some((word) => word === lastWord);
}

/** Returns the place that submitted `text` means, or null when it means goods or a stand's name. */
export function findIntendedPlace(
  text: string,
  { goodsNames, stands, places: [place] }: Suggestions,
): GeocodeResult | null {
  if (!place || goodsNames.some((name) => namesGoods(text, name))) {
    return null;
  }
  const isOnlyMatch = goodsNames.length === 0 && stands.length === 0;
  return isOnlyMatch || namesPlace(text, place) ? place : null;
}
