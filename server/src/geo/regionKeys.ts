import { SUPPORTED_COUNTRIES } from './countries';
import type { Region } from './dataFiles';
import { splitWords } from './searchKey';

// An abbreviation that is a prefix of the name, such as "Mass" or "Ont", needs no entry.
const ALIASES_BY_REGION_CODE: Record<string, string[]> = {
  FL: ['Fla'],
  NB: ['Nouveau-Brunswick'],
  NL: ['Newfoundland', 'Labrador', 'Nfld'],
  NT: ['NWT'],
  PE: ['PEI'],
  QC: ['PQ'],
  WV: ['WVa'],
};

function joinWords(text: string): string {
  return splitWords(text).join('');
}

export function getRegionKeys({ code, name }: Region): string[] {
  return [code, name, ...(ALIASES_BY_REGION_CODE[code] ?? [])].map(joinWords);
}

/**
 * A qualifier is the text after a town's name: a region, a country, or both. Maps each prefix of
 * each qualifier ("v", "vt", "vermontus") to the codes of the regions that it may denote.
 */
export function indexQualifiers(regions: Region[]): Map<string, Set<string>> {
  const regionCodesByQualifier = new Map<string, Set<string>>();
  for (const region of regions) {
    const countryKeys = SUPPORTED_COUNTRIES[region.countryCode].names.map(joinWords);
    const qualifiers = getRegionKeys(region).flatMap((regionKey) =>
      countryKeys.map((countryKey) => regionKey + countryKey),
    );
    const prefixes = qualifiers.flatMap((qualifier) =>
      Array.from(qualifier, (_, index) => qualifier.slice(0, index + 1)),
    );
    // A country without a region must be complete, or "CA" would also denote Canada.
    for (const key of [...prefixes, ...countryKeys]) {
      const regionCodes = regionCodesByQualifier.get(key) ?? new Set<string>();
      regionCodesByQualifier.set(key, regionCodes.add(region.code));
    }
  }
  // A region's code denotes only that region: "MA" is not the start of "Maine".
  for (const { code } of regions) {
    regionCodesByQualifier.set(joinWords(code), new Set([code]));
  }
  return regionCodesByQualifier;
}
