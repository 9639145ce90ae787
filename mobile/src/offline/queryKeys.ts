import type { QueryKey } from '@tanstack/react-query';
import type {
  Block,
  ContentReport,
  FeedItem,
  OwnedStand,
  Plan,
  StandDetail,
  StandSummary,
  Submission,
} from '@wayside/core';
import type { PagedData } from './pagedData';

/** A plan without its totals, which the server calculates and which are not shown offline. */
export type DayPlan = Pick<Plan, 'date' | 'stops'>;

/** The persisted queries whose data depends on who is signed in, with the type of that data. */
export interface ViewerData {
  /** Null when the stand is no longer listed. */
  stand: StandDetail | null;
  ownedStands: OwnedStand[];
  favorites: StandSummary[];
  follows: StandSummary[];
  feed: PagedData<FeedItem>;
  plans: DayPlan[];
  submissions: Submission[];
  reports: ContentReport[];
  blocks: Block[];
}

export type ViewerQueryName = keyof ViewerData;

/** Prefix of the persisted `GET /stands` queries, whose data is `PagedData<StandSummary>`. */
export const AREA_KEY = ['area'] as const;
export const VIEWER_KEY = ['viewer'] as const;
/** Prefix of the moderators' queries, which are never persisted and are removed at sign-out. */
export const MODERATION_KEY = ['moderation'] as const;

/** `viewerId` is part of the key, so that a late response cannot reach the next user. */
export function getViewerKey(viewerId: string, name: ViewerQueryName): QueryKey {
  return [...VIEWER_KEY, viewerId, name];
}

export function getStandKey(viewerId: string, standId: string): QueryKey {
  return [...getViewerKey(viewerId, 'stand'), standId];
}
