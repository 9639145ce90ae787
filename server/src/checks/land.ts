import { iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from '@wayside/core';
import { isSupportedCountry } from '../geo/countries';
import type { LandIndex } from '../geo/landIndex';
import type { CheckResult } from './checkResult';

const MAX_APPROVED_METERS = 500;
const MAX_HELD_METERS = 1500;

const REJECT_REASON = 'The pin isn’t on land in the United States or Canada.';
const HOLD_REASON = 'The pin is near water or a border, so a moderator needs to check it first.';

export function checkLand(landIndex: LandIndex, coordinates: Coordinates): CheckResult {
  const distanceMeters = landIndex.measureDistanceToLand(coordinates, MAX_HELD_METERS);
  if (distanceMeters === null) {
    return { verdict: 'reject', reason: REJECT_REASON };
  }
  const countryCode = iso1A2Code([coordinates.lng, coordinates.lat]);
  if (distanceMeters > MAX_APPROVED_METERS || !isSupportedCountry(countryCode)) {
    return { verdict: 'hold', reason: HOLD_REASON };
  }
  return { verdict: 'approve' };
}
