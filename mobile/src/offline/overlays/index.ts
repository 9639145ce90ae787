import type { ViewerData, ViewerQueryName } from '../queryKeys';
import type { QueueEntry, Write } from '../writes';
import { applyWriteToStand } from './stand';
import { applyWriteToSubmissions } from './submissions';
import {
  applyWriteToBlocks,
  applyWriteToFeed,
  applyWriteToPlans,
  applyWriteToReports,
  applyWriteToStandList,
} from './userLists';

type Overlays = {
  [Name in ViewerQueryName]: (data: ViewerData[Name], entry: QueueEntry) => ViewerData[Name];
};

/**
 * For each query, the function that shows a write's effect on its data. Each is idempotent, because
 * the data may already include the write.
 */
export const OVERLAYS: Overlays = {
  stand: (stand, entry) => stand && applyWriteToStand(stand, entry),
  ownedStands: (stands, entry) => stands.map((stand) => applyWriteToStand(stand, entry)),
  favorites: (stands, entry) => applyWriteToStandList('favorites', stands, entry),
  follows: (stands, entry) => applyWriteToStandList('follows', stands, entry),
  feed: applyWriteToFeed,
  plans: applyWriteToPlans,
  submissions: applyWriteToSubmissions,
  reports: applyWriteToReports,
  blocks: applyWriteToBlocks,
};

/** Returns the queries whose server data `write` can change. `area` stands for every map area. */
export function getAffectedQueries(write: Write): (ViewerQueryName | 'area')[] {
  switch (write.type) {
    case 'create_stand':
    case 'create_claim':
      return ['submissions'];
    case 'patch_stand':
    case 'confirm_stand':
    case 'create_goods_item':
    case 'patch_goods_item':
    case 'delete_goods_item':
    case 'create_check_in':
      return ['stand', 'ownedStands', 'area'];
    case 'create_update':
    case 'delete_update':
      return ['stand', 'ownedStands', 'feed'];
    case 'upload_photo':
    case 'delete_photo':
      return ['stand', 'ownedStands', 'submissions'];
    case 'create_report':
      return ['reports', 'stand', 'area'];
    case 'set_membership':
      return write.listName === 'follows' ? ['follows', 'feed'] : ['favorites'];
    case 'replace_plan':
      return ['plans'];
    case 'create_block':
    case 'delete_block':
      return ['blocks', 'stand', 'feed'];
    case 'patch_user':
      return [];
  }
}
