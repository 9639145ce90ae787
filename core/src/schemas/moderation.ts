import * as v from 'valibot';
import { CONTENT_TYPES, REPORT_REASONS } from '../api/reports';
import { createEnumSchema, createRequiredNoteSchema, idSchema, optionalNoteSchema } from './fields';

/** Body of `POST /reports`. */
export const newReportSchema = v.pipe(
  v.object({
    id: v.optional(idSchema),
    targetType: createEnumSchema(CONTENT_TYPES),
    targetId: idSchema,
    reason: v.picklist(REPORT_REASONS, 'Choose a reason.'),
    note: optionalNoteSchema,
    duplicateOfId: v.nullish(idSchema),
  }),
  v.forward(
    v.check(
      (report) => report.reason !== 'duplicate' || Boolean(report.duplicateOfId),
      'Choose the other stand.',
    ),
    ['duplicateOfId'],
  ),
);
export type NewReport = v.InferOutput<typeof newReportSchema>;

/** Body of `POST /claims`. */
export const newClaimSchema = v.object({
  id: v.optional(idSchema),
  standId: idSchema,
  statement: createRequiredNoteSchema('Tell us how you’re connected to this stand.'),
});
export type NewClaim = v.InferOutput<typeof newClaimSchema>;

/** Body of the moderation actions reject, hide and suspend. */
export const moderationReasonSchema = v.object({
  reason: createRequiredNoteSchema('Choose or type a reason.'),
});

/** Body of `POST /moderation/stands/:id/merge`. */
export const mergeRequestSchema = v.object({ targetStandId: idSchema });

/** Body of `POST /moderation/stands/:id/revoke-owner`. */
export const ownerRevocationSchema = v.object({
  ...moderationReasonSchema.entries,
  userId: idSchema,
});
