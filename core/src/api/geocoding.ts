import type { Bounds } from '../rules/bounds';
import type { Coordinates } from '../rules/distance';

export interface GeocodeResult extends Coordinates {
  label: string;
  bbox: Bounds;
}

export interface ReverseGeocodeResult {
  /** Null when no town of a supported country is near. */
  address: string | null;
}
