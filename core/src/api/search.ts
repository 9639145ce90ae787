import type { StandSummary } from './stands';

/** Response of `GET /search/suggestions`. */
export interface SearchSuggestions {
  /** Distinct names of goods items near the map area, most common first. */
  goods: { name: string }[];
  /** Stands whose own name matches, nearest to the center of the map area first. */
  stands: StandSummary[];
}
