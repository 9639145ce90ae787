import type { Photo, StandUpdate } from './content';
import type { Claim, ContentReport, ContentType } from './reports';
import type { StandStatus, StandSummary } from './stands';

/** An author, claimant or owner, as moderators see them. */
export interface ModerationUser {
  id: string;
  displayName: string | null;
  isSuspended: boolean;
}

/** Response of `GET /moderation/stands/:id`, and the stand on each queue item. */
export interface ModerationStand extends StandSummary {
  address: string;
  otherGoods: string | null;
  parkingNote: string | null;
  accessNote: string | null;
  status: StandStatus;
  /** `reports` for a stand hidden automatically; `moderator` when only Restore brings it back. */
  hiddenBy: 'reports' | 'moderator' | null;
  isHiddenAsPrivate: boolean;
  owners: ModerationUser[];
}

/** The subject of a held item or a report. `photo` or `update` is set unless it is the stand. */
export interface ModerationSubject {
  stand: ModerationStand;
  photo: Photo | null;
  update: StandUpdate | null;
  author: ModerationUser | null;
  /** The stand that `stand` may duplicate. */
  duplicateOf: ModerationStand | null;
}

/** Item of `GET /moderation/held`. */
export interface HeldItem extends ModerationSubject {
  id: string;
  itemType: ContentType;
  checkReason: string | null;
  heldAt: string;
}

/** Item of `GET /moderation/reports`. */
export interface QueuedReport extends ContentReport, ModerationSubject {
  /** Open reports on the same target, this one included. */
  openReportCount: number;
}

/** Item of `GET /moderation/claims`. */
export interface QueuedClaim extends Claim {
  stand: ModerationStand;
  claimant: ModerationUser;
  proofPhoto: Photo | null;
}

/** Item of `GET /moderation/hidden`. */
export interface HiddenStand extends ModerationStand {
  hiddenReason: string;
  hiddenAt: string;
}

/** Item of `GET /moderation/suspended`. */
export interface SuspendedUser extends ModerationUser {
  suspensionReason: string;
  suspendedAt: string;
}

/** Response of `GET /moderation/counts`. */
export interface ModerationCounts {
  held: number;
  claims: number;
  reports: number;
  hidden: number;
  suspended: number;
}
