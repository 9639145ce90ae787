import type { CheckState } from './common';
import type { StandStatus, StandSummary } from './stands';

export type UserRole = 'visitor' | 'moderator';

/** The caller's own account. No other response contains an email. */
export interface User {
  id: string;
  email: string;
  /** Null until the user chooses one after the first sign-in. */
  displayName: string | null;
  role: UserRole;
  notifyUpdates: boolean;
  isSuspended: boolean;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

/** Item of `GET /me/submissions`. */
export interface Submission extends CheckState {
  submissionType: 'stand' | 'photo' | 'claim';
  id: string;
  standId: string;
  /** Null when the stand is no longer visible to the caller. */
  standName: string | null;
  status: StandStatus;
  /** Set for a photo whose file still exists. */
  thumbnailUrl: string | null;
  /** Set for a stand that is pending, so that the app can show it to its submitter. */
  pendingStand: StandSummary | null;
  createdAt: string;
}

/** Item of `GET /blocks`. `id` identifies the block, not the blocked user. */
export interface Block {
  id: string;
  displayName: string | null;
  createdAt: string;
}
