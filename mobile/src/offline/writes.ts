import type {
  ErrorCode,
  GoodsItemPatch,
  NewBlock,
  NewCheckIn,
  NewClaim,
  NewGoodsItem,
  NewPhoto,
  NewReport,
  NewStand,
  NewStandUpdate,
  PlanStop,
  StandPatch,
  StandSummary,
  UserPatch,
} from '@wayside/core';

// These types are the stored queue's format. Changing an existing member needs a new
// QUEUE_FORMAT_VERSION and a migration in queueStorage.ts.

export interface StandReference {
  id: string;
  name: string;
}

export type StandListName = 'favorites' | 'follows';

/** The client generates the id, which makes a retry idempotent. */
type WithId<Body> = Omit<Body, 'standId'> & { id: string };

export interface PhotoUpload {
  type: 'upload_photo';
  stand: StandReference;
  photo: WithId<NewPhoto>;
  /** The JPEG's name in `FileStorage`. The queue deletes the file with its entry. */
  fileName: string;
}

export type JsonWrite =
  | { type: 'create_stand'; stand: WithId<NewStand> }
  | { type: 'patch_stand'; stand: StandReference; patch: StandPatch }
  | { type: 'confirm_stand'; stand: StandReference }
  | { type: 'create_goods_item'; stand: StandReference; item: WithId<NewGoodsItem> }
  | {
      type: 'patch_goods_item';
      stand: StandReference;
      item: { id: string; name: string };
      patch: GoodsItemPatch;
    }
  | { type: 'delete_goods_item'; stand: StandReference; item: { id: string; name: string } }
  | { type: 'create_update'; stand: StandReference; update: WithId<NewStandUpdate> }
  | { type: 'delete_update'; stand: StandReference; updateId: string }
  | { type: 'delete_photo'; stand: StandReference; photoId: string }
  | { type: 'create_check_in'; stand: StandReference; checkIn: WithId<NewCheckIn> }
  | { type: 'create_claim'; stand: StandReference; claim: WithId<NewClaim> }
  | { type: 'create_report'; stand: StandReference; report: WithId<NewReport> }
  | { type: 'set_membership'; stand: StandSummary; listName: StandListName; isMember: boolean }
  | { type: 'replace_plan'; date: string; stops: PlanStop[] }
  | { type: 'patch_user'; patch: UserPatch }
  | { type: 'create_block'; block: WithId<NewBlock>; displayName: string | null }
  | { type: 'delete_block'; blockId: string; displayName: string | null };

export type Write = JsonWrite | PhotoUpload;

export interface QueueEntry {
  id: string;
  write: Write;
  queuedAt: string;
  /**
   * A `draft` is an upload that has used its retries. A `rejected` entry is never sent again; it
   * stays only until the user has read why.
   */
  status: 'waiting' | 'draft' | 'rejected';
  failedUploadCount: number;
  errorCode?: ErrorCode;
}
