import * as v from 'valibot';
import { MAX_CAPTION_LENGTH } from '../limits';
import { createEnumSchema, createRequiredNoteSchema, idSchema } from './fields';
import { createLineSchema, createOptionalSchema } from './text';

/** Body of `POST /stands/:id/updates`. */
export const newStandUpdateSchema = v.object({
  id: v.optional(idSchema),
  text: createRequiredNoteSchema('Write what’s new at your stand.'),
});
export type NewStandUpdate = v.InferOutput<typeof newStandUpdateSchema>;

export const captionSchema = createOptionalSchema(
  createLineSchema({ maxLength: MAX_CAPTION_LENGTH }),
);

/** Text fields of the multipart `POST /photos`. */
export const newPhotoSchema = v.pipe(
  v.object({
    id: v.optional(idSchema),
    standId: idSchema,
    caption: captionSchema,
    updateId: v.optional(idSchema),
    claimId: v.optional(idSchema),
  }),
  v.forward(
    v.check((photo) => !(photo.updateId && photo.claimId), 'must be omitted when updateId is set'),
    ['claimId'],
  ),
);
export type NewPhoto = v.InferOutput<typeof newPhotoSchema>;

/** Body of `POST /blocks`. It names the content, because public responses carry no user ids. */
export const newBlockSchema = v.object({
  id: v.optional(idSchema),
  targetType: createEnumSchema(['photo', 'update']),
  targetId: idSchema,
});
export type NewBlock = v.InferOutput<typeof newBlockSchema>;
