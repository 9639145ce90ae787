import type { Coordinates } from '@wayside/core';
import { insertRow } from '../../dev/seed/insertRow';
import { insertStand, type StandFields } from '../../dev/seed/insertStand';
import type { Queryable } from '../../server/src/db/queryable';
import type { TestUser } from './apiClient';

/** Inserts approved content directly, without the automatic checks. */
export function createBuilders(db: Queryable, defaultPosition: Coordinates) {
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

    async createGoodsItem(stand, { name = 'Brown eggs', category = 'eggs', inStock = true } = {}) {
      const row = { stand_id: stand.id, name, category, in_stock: inStock };
      const { id } = await insertRow(db, 'goods_items', row);
      return { id, name, category, inStock };
    },

    async createUpdate(stand, author, { text = 'Fresh eggs this morning.' } = {}) {
      const row = { stand_id: stand.id, author_id: author.id, text, status: 'approved' };
      const { id } = await insertRow(db, 'stand_updates', row);
      return { id, text };
    },
  };
}
