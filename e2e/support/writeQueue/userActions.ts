import { randomUUID } from 'node:crypto';

/** What the server stores for a new owner of a stand. Each list is in order of arrival. */
export function createInitialState(user) {
  return {
    displayName: user.displayName,
    parkingNote: null,
    standNames: [],
    goodsItems: [],
    updateTexts: [],
    photoCaptions: [],
    checkInStandIds: [],
    claimStandIds: [],
    reportStandIds: [],
    favorites: false,
    follows: false,
    planStandIds: [],
  };
}

/** A draft photo does not block later ones, so photos are sorted by caption instead. */
export function readStoredState(db, user, ownedStand) {
  return db.queryRow(
    `SELECT
       (SELECT display_name FROM users WHERE id = $1) AS "displayName",
       (SELECT parking_note FROM stands WHERE id = $2) AS "parkingNote",
       ARRAY(SELECT name FROM stands WHERE created_by = $1 ORDER BY created_at) AS "standNames",
       ARRAY(
         SELECT json_build_object('id', id, 'name', name, 'inStock', in_stock)
         FROM goods_items WHERE stand_id = $2 ORDER BY created_at
       ) AS "goodsItems",
       ARRAY(SELECT text FROM stand_updates WHERE author_id = $1 ORDER BY created_at) AS "updateTexts",
       ARRAY(SELECT caption FROM photos WHERE uploader_id = $1 ORDER BY caption) AS "photoCaptions",
       ARRAY(SELECT stand_id FROM check_ins WHERE user_id = $1 ORDER BY created_at) AS "checkInStandIds",
       ARRAY(SELECT stand_id FROM claims WHERE user_id = $1 ORDER BY created_at) AS "claimStandIds",
       ARRAY(SELECT stand_id FROM reports WHERE reporter_id = $1 ORDER BY created_at) AS "reportStandIds",
       EXISTS (SELECT FROM favorites WHERE user_id = $1) AS favorites,
       EXISTS (SELECT FROM follows WHERE user_id = $1) AS follows,
       ARRAY(SELECT stand_id FROM plan_stops WHERE user_id = $1 ORDER BY stop_order) AS "planStandIds"`,
    [user.id, ownedStand.id],
  );
}

function addPhoto({ expected, label }, stand, parent = {}) {
  const photo = { id: randomUUID(), caption: label, ...parent };
  expected.photoCaptions.push(label);
  return { type: 'upload_photo', stand, photo, fileName: `${photo.id}.jpg` };
}

function toggleMembership({ expected, ownedStand }, listName) {
  expected[listName] = !expected[listName];
  return [{ type: 'set_membership', stand: ownedStand, listName, isMember: expected[listName] }];
}

/**
 * Each action returns the writes that the app enqueues for it, and applies their effect to
 * `expected`. `label` and `otherStand` are unique to the call.
 */
export const USER_ACTIONS = {
  submitStand(context) {
    const { expected, label, otherStand } = context;
    const { lat, lng, categories } = otherStand;
    const stand = { id: randomUUID(), name: label, lat, lng, categories };
    expected.standNames.push(label);
    return [{ type: 'create_stand', stand }, addPhoto(context, stand)];
  },

  editStand({ expected, label, ownedStand: stand }) {
    expected.parkingNote = label;
    return [
      { type: 'patch_stand', stand, patch: { parkingNote: label } },
      { type: 'confirm_stand', stand },
    ];
  },

  addGoodsItems({ expected, label, ownedStand: stand }) {
    return ['eggs', 'honey'].map((category) => {
      const item = { id: randomUUID(), name: `${label} ${category}`, inStock: true };
      expected.goodsItems.push(item);
      return { type: 'create_goods_item', stand, item: { ...item, category } };
    });
  },

  toggleStock({ expected, ownedStand: stand }) {
    return expected.goodsItems.map((item) => {
      item.inStock = !item.inStock;
      return { type: 'patch_goods_item', stand, item, patch: { inStock: item.inStock } };
    });
  },

  deleteGoodsItem: ({ expected, ownedStand: stand }) =>
    expected.goodsItems.splice(0, 1).map((item) => ({ type: 'delete_goods_item', stand, item })),

  postUpdate(context) {
    const { expected, label, ownedStand: stand } = context;
    const update = { id: randomUUID(), text: label };
    expected.updateTexts.push(label);
    return [
      { type: 'create_update', stand, update },
      addPhoto(context, stand, { updateId: update.id }),
    ];
  },

  postAndDeleteUpdate({ label, ownedStand: stand }) {
    const update = { id: randomUUID(), text: label };
    return [
      { type: 'create_update', stand, update },
      { type: 'delete_update', stand, updateId: update.id },
    ];
  },

  sharePhoto: (context) => [addPhoto(context, context.otherStand)],

  createCheckIn({ expected, otherStand: stand }) {
    expected.checkInStandIds.push(stand.id);
    const checkIn = { id: randomUUID(), isOpen: true, categories: ['eggs'] };
    return [{ type: 'create_check_in', stand, checkIn }];
  },

  claimStand(context) {
    const { expected, label, otherStand: stand } = context;
    const claim = { id: randomUUID(), statement: label };
    expected.claimStandIds.push(stand.id);
    return [
      { type: 'create_claim', stand, claim },
      addPhoto(context, stand, { claimId: claim.id }),
    ];
  },

  reportStand({ expected, otherStand: stand }) {
    const report = {
      id: randomUUID(),
      targetType: 'stand',
      targetId: stand.id,
      reason: 'incorrect',
    };
    expected.reportStandIds.push(stand.id);
    return [{ type: 'create_report', stand, report }];
  },

  toggleFavorite: (context) => toggleMembership(context, 'favorites'),

  toggleFollow: (context) => toggleMembership(context, 'follows'),

  addPlanStop({ expected, date, otherStand }) {
    expected.planStandIds.unshift(otherStand.id);
    const stops = expected.planStandIds.map((standId, order) => ({
      standId,
      order,
      visited: false,
    }));
    return [{ type: 'replace_plan', date, stops }];
  },

  changeName({ expected, label }) {
    expected.displayName = label;
    return [{ type: 'patch_user', patch: { displayName: label } }];
  },
};
