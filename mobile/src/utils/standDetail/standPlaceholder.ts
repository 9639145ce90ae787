import type { StandDetail, StandSummary } from '@wayside/core';
import { pickSummaryFields } from '../standSummary';

/** Returns a detail whose fields beyond `summary` are empty. Only approved stands have summaries. */
export function createPlaceholderDetail(summary: StandSummary): StandDetail {
  return {
    ...pickSummaryFields(summary),
    geohash: '',
    address: '',
    otherGoods: null,
    payment: [],
    selfServe: false,
    parkingNote: null,
    accessNote: null,
    attribution: null,
    status: 'approved',
    heldAt: null,
    checkReason: null,
    goods: [],
    photos: [],
    updates: [],
    recentCheckIns: summary.latestCheckIn ? [summary.latestCheckIn] : [],
    hasOwner: false,
    isOwner: false,
  };
}
