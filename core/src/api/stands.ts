import type { Bounds } from '../rules/bounds';
import type { Category } from '../rules/categories';
import type { Coordinates } from '../rules/distance';
import type { StandSchedule } from '../rules/openStatus';
import type { Season } from '../rules/season';
import type { CheckState, ReviewStatus } from './common';
import type { Photo, StandUpdate } from './content';

export const PAYMENT_METHODS = ['cash', 'card', 'app', 'honor_box'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type StandStatus = ReviewStatus | 'hidden' | 'merged';

export interface GoodsItem extends Season {
  id: string;
  name: string;
  category: Category;
  inStock: boolean;
  note: string | null;
  stockUpdatedAt: string;
  updatedAt: string;
}

/** The anonymous, public form of a check-in. `createdAt` is when the visitor made it. */
export interface CheckIn {
  isOpen: boolean;
  categories: Category[];
  createdAt: string;
  /** Set when the visitor found the stand closed again later, so that they are counted once. */
  isRepeated?: true;
}

export interface StandSummary extends Coordinates, StandSchedule {
  id: string;
  name: string;
  categories: Category[];
  updatedAt: string;
  lastUpdateAt: string | null;
  /** Categories whose goods items are all out of stock. Omitted when there are none. */
  soldOutCategories?: Category[];
  /** Omitted when the stand has no check-in within `RECENT_CHECK_IN_DAYS`. */
  latestCheckIn?: CheckIn;
  /** The goods item that matched the `q` parameter, an available one if possible. */
  matchedItem?: GoodsItem;
}

export interface StandDetail extends StandSummary, CheckState {
  geohash: string;
  address: string;
  otherGoods: string | null;
  payment: PaymentMethod[];
  selfServe: boolean;
  parkingNote: string | null;
  accessNote: string | null;
  /** Credit for an imported stand. */
  attribution: string | null;
  status: StandStatus;
  goods: GoodsItem[];
  /** Gallery photos, newest first, including the caller's own pending ones. */
  photos: Photo[];
  /** The last 5 updates, newest first, including the caller's own pending and rejected ones. */
  updates: StandUpdate[];
  /** Newest first. */
  recentCheckIns: CheckIn[];
  hasOwner: boolean;
  isOwner: boolean;
}

/** The note of an approved `incorrect` report, without its reporter. */
export interface CorrectionNote {
  id: string;
  note: string | null;
  createdAt: string;
}

/** Item of `GET /me/stands`. */
export interface OwnedStand extends StandDetail {
  followerCount: number;
  correctionNotes: CorrectionNote[];
}

export interface StandCluster extends Coordinates {
  standCount: number;
  /** An area that contains every stand of the cluster. */
  bbox: Bounds;
}

/** Response of `POST /stands/availability`. */
export interface StandAvailability {
  unlistedStandIds: string[];
}
