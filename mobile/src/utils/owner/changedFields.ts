import { replaceEqualDeep } from '@tanstack/react-query';
import type { Season } from '@wayside/core';

function isDeepEqual(a: unknown, b: unknown): boolean {
  return replaceEqualDeep(a, b) === a;
}

/**
 * Returns the fields of `values` that differ from `initialValues`, or null when none does. The API
 * takes a season's dates only as a pair, so a change to one includes the other.
 */
export function pickChangedFields<Values extends Partial<Season>>(
  initialValues: Values,
  values: Values,
): Partial<Values> | null {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (!isDeepEqual(initialValues[name], values[name])) {
      changes[name] = values[name];
    }
  }
  if (changes.seasonStart !== undefined || changes.seasonEnd !== undefined) {
    return { ...changes, seasonStart: values.seasonStart, seasonEnd: values.seasonEnd };
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
