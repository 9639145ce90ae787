import type { ApiRequest } from '../lib/apiClient';
import type { JsonWrite, PhotoUpload } from './writes';

export function buildWriteRequest(write: JsonWrite): ApiRequest {
  switch (write.type) {
    case 'create_stand':
      return { method: 'POST', path: '/stands', body: write.stand };
    case 'patch_stand':
      return { method: 'PATCH', path: `/stands/${write.stand.id}`, body: write.patch };
    case 'confirm_stand':
      return { method: 'POST', path: `/stands/${write.stand.id}/confirm`, body: {} };
    case 'create_goods_item':
      return { method: 'POST', path: `/stands/${write.stand.id}/goods`, body: write.item };
    case 'patch_goods_item':
      return {
        method: 'PATCH',
        path: `/stands/${write.stand.id}/goods/${write.item.id}`,
        body: write.patch,
      };
    case 'delete_goods_item':
      return { method: 'DELETE', path: `/stands/${write.stand.id}/goods/${write.item.id}` };
    case 'create_update':
      return { method: 'POST', path: `/stands/${write.stand.id}/updates`, body: write.update };
    case 'delete_update':
      return { method: 'DELETE', path: `/stands/${write.stand.id}/updates/${write.updateId}` };
    case 'delete_photo':
      return { method: 'DELETE', path: `/photos/${write.photoId}` };
    case 'create_check_in':
      return { method: 'POST', path: `/stands/${write.stand.id}/check-ins`, body: write.checkIn };
    case 'create_claim':
      return { method: 'POST', path: '/claims', body: { ...write.claim, standId: write.stand.id } };
    case 'create_report':
      return { method: 'POST', path: '/reports', body: write.report };
    case 'set_membership':
      return {
        method: write.isMember ? 'PUT' : 'DELETE',
        path: `/${write.listName}/${write.stand.id}`,
      };
    case 'replace_plan': {
      const stops = write.stops.map(({ standId, order, visited }) => ({ standId, order, visited }));
      return { method: 'PUT', path: `/plans/${write.date}`, body: { stops } };
    }
    case 'patch_user':
      return { method: 'PATCH', path: '/me', body: write.patch };
    case 'create_block':
      return { method: 'POST', path: '/blocks', body: write.block };
    case 'delete_block':
      return { method: 'DELETE', path: `/blocks/${write.blockId}` };
  }
}

/** Returns the text fields of `POST /photos`, without those that are unset. */
export function buildUploadFields({ stand, photo }: PhotoUpload): Record<string, string> {
  const entries = Object.entries({ ...photo, standId: stand.id });
  return Object.fromEntries(entries.flatMap(([name, value]) => (value ? [[name, value]] : [])));
}
