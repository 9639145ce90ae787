import type { StandSummary } from '@wayside/core';

/** Drops the fields of a detail or a search result, which a stored write must not carry. */
export function pickSummaryFields(stand: StandSummary): StandSummary {
  return {
    id: stand.id,
    name: stand.name,
    lat: stand.lat,
    lng: stand.lng,
    categories: stand.categories,
    hours: stand.hours,
    seasonStart: stand.seasonStart,
    seasonEnd: stand.seasonEnd,
    updatedAt: stand.updatedAt,
    lastUpdateAt: stand.lastUpdateAt,
    soldOutCategories: stand.soldOutCategories,
    latestCheckIn: stand.latestCheckIn,
  };
}
