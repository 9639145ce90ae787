import type { Write } from '../offline/writes';

const MEMBERSHIP_VERBS = {
  favorites: { added: 'Save', removed: 'Unsave' },
  follows: { added: 'Follow', removed: 'Unfollow' },
};

/** Returns the short title by which users recognize a write. */
export function describeWrite(write: Write): string {
  switch (write.type) {
    case 'create_stand':
      return `New stand “${write.stand.name}”`;
    case 'patch_stand':
      return `Changes to ${write.stand.name}`;
    case 'confirm_stand':
      return `${write.stand.name} is still correct`;
    case 'create_goods_item':
      return `Add ${write.item.name} at ${write.stand.name}`;
    case 'patch_goods_item':
      if (write.patch.inStock === undefined) {
        return `Changes to ${write.item.name} at ${write.stand.name}`;
      }
      return `${write.item.name} ${write.patch.inStock ? 'in' : 'out of'} stock at ${write.stand.name}`;
    case 'delete_goods_item':
      return `Remove ${write.item.name} from ${write.stand.name}`;
    case 'create_update':
      return `Update from ${write.stand.name}`;
    case 'delete_update':
      return `Delete an update from ${write.stand.name}`;
    case 'upload_photo':
      return `Photo of ${write.stand.name}`;
    case 'delete_photo':
      return `Delete a photo of ${write.stand.name}`;
    case 'create_check_in':
      return `Check-in at ${write.stand.name}`;
    case 'create_claim':
      return `Claim for ${write.stand.name}`;
    case 'create_report':
      return `Report about ${write.stand.name}`;
    case 'set_membership': {
      const verbs = MEMBERSHIP_VERBS[write.listName];
      return `${write.isMember ? verbs.added : verbs.removed} ${write.stand.name}`;
    }
    case 'replace_plan':
      return 'Changes to your plan';
    case 'patch_user':
      return 'Changes to your profile';
    case 'create_block':
      return `Block ${write.displayName ?? 'a member'}`;
    case 'delete_block':
      return `Unblock ${write.displayName ?? 'a member'}`;
  }
}
