import type { ReviewStatus } from './common';

export const CONTENT_TYPES = ['stand', 'photo', 'update'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const REPORT_REASONS = [
  'incorrect',
  'unsafe',
  'private',
  'duplicate',
  'inappropriate',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type ReportStatus = 'open' | 'resolved' | 'dismissed';

export interface ContentReport {
  id: string;
  targetType: ContentType;
  targetId: string;
  /** The reported stand, or the stand of the reported photo or update. */
  standId: string;
  /** Null when the stand is no longer visible to the caller. */
  standName: string | null;
  reason: ReportReason;
  duplicateOfId: string | null;
  note: string | null;
  status: ReportStatus;
  createdAt: string;
}

export interface Claim {
  id: string;
  standId: string;
  statement: string;
  proofPhotoId: string | null;
  status: ReviewStatus;
  /** The moderator's reason for a rejection. */
  checkReason: string | null;
  createdAt: string;
}
