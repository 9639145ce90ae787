import type { Coordinates } from '@wayside/core';
import { insertPhoto } from '../../dev/seed/insertPhoto';
import { insertRow } from '../../dev/seed/insertRow';
import { insertStand, type StandFields } from '../../dev/seed/insertStand';
import type { DevelopmentServer } from '../../dev/server';
import type { TestUser } from './apiClient';

/** Inserts approved content directly, without the automatic checks. */
export function createBuilders(
  { database, mediaStorage }: DevelopmentServer,
  defaultPosition: Coordinates,
) {
  const db = database.privileged;
  return {
    async createStand({ owner, ...fields }: Partial<StandFields> & { owner?: TestUser } = {}) {
      const stand: StandFields = {
        name: 'Meadowlark Farm',
        address: '12 Mill Road',
        categories: ['eggs'],
        ...defaultPosition,
        ...fields,
      };
      const id = await insertStand(db, stand);
      if (owner) {
        await insertRow(db, 'stand_owners', { stand_id: id, user_id: owner.id });
      }
      return { ...stand, id };
    },

    async createGoodsItem(stand, { name = 'Brown eggs', category = 'eggs' } = {}) {
      const row = { stand_id: stand.id, name, category };
      const { id } = await insertRow(db, 'goods_items', row);
      return { id, name, category };
    },

    async createUpdate(stand, author) {
      const text = 'Fresh eggs this morning.';
      const row = { stand_id: stand.id, author_id: author.id, text, status: 'approved' };
      const { id } = await insertRow(db, 'stand_updates', row);
      return { id, text };
    },

    /** The gallery shows the newest photo first. */
    createPhoto(stand, uploader, caption: string) {
      return insertPhoto(
        { db, mediaStorage },
        { displayNames: ['tomatoes', 'corn', 'eggs'], framing: 'wide', variant: 0 },
        { stand_id: stand.id, uploader_id: uploader.id, caption, created_at: new Date() },
      );
    },
  };
}
