import * as v from 'valibot';
import { MAX_GOODS_NAME_LENGTH, MAX_GOODS_NOTE_LENGTH } from '../limits';
import { booleanSchema, categorySchema, idSchema } from './fields';
import { INCOMPLETE_SEASON_MESSAGE, isSeasonComplete, seasonEntries } from './schedule';
import { createLineSchema, createOptionalSchema } from './text';

const goodsItemEntries = {
  name: createLineSchema({
    maxLength: MAX_GOODS_NAME_LENGTH,
    minLength: 1,
    minLengthMessage: 'Enter a name, such as “Sweet corn”.',
  }),
  category: categorySchema,
  inStock: booleanSchema,
  note: createOptionalSchema(createLineSchema({ maxLength: MAX_GOODS_NOTE_LENGTH })),
  ...seasonEntries,
};

/** Body of `POST /stands/:id/goods`. */
export const newGoodsItemSchema = v.pipe(
  v.object({
    ...goodsItemEntries,
    id: v.optional(idSchema),
    inStock: v.optional(booleanSchema, true),
  }),
  v.forward(
    v.check((item) => isSeasonComplete(item), INCOMPLETE_SEASON_MESSAGE),
    ['seasonEnd'],
  ),
);
export type NewGoodsItem = v.InferOutput<typeof newGoodsItemSchema>;

/** Body of `PATCH /stands/:id/goods/:itemId`. An omitted field is unchanged and null clears it. */
export const goodsItemPatchSchema = v.pipe(
  v.partial(v.strictObject(goodsItemEntries)),
  v.forward(
    v.check((patch) => isSeasonComplete(patch), INCOMPLETE_SEASON_MESSAGE),
    ['seasonEnd'],
  ),
);
export type GoodsItemPatch = v.InferOutput<typeof goodsItemPatchSchema>;
