import * as v from 'valibot';
import { MAX_DISPLAY_NAME_LENGTH, MIN_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits';
import { booleanSchema } from './fields';
import { createLineSchema, createOptionalSchema } from './text';

const MAX_EMAIL_LENGTH = 254;
const MAX_PUSH_TOKEN_LENGTH = 4096;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`;

export const emailSchema = v.pipe(
  v.string('must be a string'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  // RFC 5322 allows a domain without a dot, which in practice is a typing error.
  v.regex(/@.+\./, EMAIL_MESSAGE),
);

export const displayNameSchema = createLineSchema({
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  minLength: MIN_NAME_LENGTH,
  minLengthMessage: `Enter a name of at least ${MIN_NAME_LENGTH} characters.`,
});

/** Body of `POST /auth/code`. */
export const codeRequestSchema = v.object({ email: emailSchema });

/** Body of `POST /auth/verify`. Spaces and hyphens in a pasted code are ignored. */
export const codeVerificationSchema = v.object({
  email: emailSchema,
  code: v.pipe(
    v.string('must be a string'),
    v.transform((code) => code.replace(/[\s-]/g, '')),
    v.digits(CODE_MESSAGE),
    v.length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
  ),
});
export type CodeVerification = v.InferOutput<typeof codeVerificationSchema>;

/** Body of `PATCH /me`. */
export const userPatchSchema = v.strictObject({
  displayName: v.optional(displayNameSchema),
  notifyUpdates: v.optional(booleanSchema),
  pushToken: createOptionalSchema(createLineSchema({ maxLength: MAX_PUSH_TOKEN_LENGTH })),
});
export type UserPatch = v.InferOutput<typeof userPatchSchema>;
