import type { CheckState, ReviewStatus } from './common';

interface AuthoredContent extends CheckState {
  id: string;
  standId: string;
  status: ReviewStatus;
  authorName: string | null;
  /** True when the caller is the author. */
  isAuthor: boolean;
  createdAt: string;
}

export interface Photo extends AuthoredContent {
  caption: string | null;
  width: number;
  height: number;
  /** Path relative to the API's base URL. */
  url: string;
  /** Path relative to the API's base URL. */
  thumbnailUrl: string;
}

/** `createdAt` is when the owner wrote the update, which precedes its delivery if it was queued. */
export interface StandUpdate extends AuthoredContent {
  text: string;
  photoId: string | null;
  photo: Photo | null;
}

export interface FeedItem extends StandUpdate {
  standName: string;
  /** Server time of approval. It orders the feed and decides what is unread. */
  publishedAt: string;
}
