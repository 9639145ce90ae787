import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { type CodeVerification, type Session, SIGN_IN_CODE_LENGTH } from '@wayside/core';
import type { MailMessage } from '../adapters/mailer';
import type { Queryable } from '../db/queryable';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../db/rateLimits';
import { createSession } from '../db/sessions';
import {
  deleteSignInCode,
  lockSignInCode,
  recordFailedAttempt,
  replaceSignInCode,
} from '../db/signInCodes';
import { findOrCreateUser } from '../db/users';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;

const EMAIL_LIMIT: RateLimit = {
  name: 'codes_per_email',
  maxRequestCount: 5,
  windowSeconds: 15 * 60,
};
const IP_LIMIT: RateLimit = {
  name: 'codes_per_ip_address',
  maxRequestCount: 300,
  windowSeconds: 60 * 60,
};

function calculateHmac(secret: string, text: string): Buffer {
  return createHmac('sha256', secret).update(text).digest();
}

function hashCode(secret: string, { email, code }: CodeVerification): Buffer {
  return calculateHmac(secret, `code:${email}:${code}`);
}

/** Keeps email and IP addresses out of the `rate_limits` table. */
function createRateLimitKey(secret: string, address: string): string {
  return calculateHmac(secret, `rate_limit:${address}`).toString('base64url');
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function buildCodeMessage({ email, code }: CodeVerification): MailMessage {
  return {
    to: email,
    subject: 'Your Wayside sign-in code',
    text: [
      `Your Wayside sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Stores the code only after the mail is accepted, so a failure leaves the previous code valid. */
export async function sendSignInCode(
  { config, database, mailer }: Dependencies,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  const db = database.privileged;
  const emailKey = createRateLimitKey(config.authSecret, email);
  await consumeRateLimit(db, IP_LIMIT, createRateLimitKey(config.authSecret, ipAddress));
  await consumeRateLimit(db, EMAIL_LIMIT, emailKey);

  const code = generateCode();
  try {
    await mailer.sendMail(buildCodeMessage({ email, code }));
  } catch (cause) {
    await refundRateLimit(db, EMAIL_LIMIT, emailKey);
    throw new ApiError('mail_unavailable', 'the mail server did not accept the message', { cause });
  }
  const codeHash = hashCode(config.authSecret, { email, code });
  await replaceSignInCode(db, { email, codeHash, lifetimeMinutes: CODE_LIFETIME_MINUTES });
}

/** Deletes a matching code and returns true, or counts a failed attempt. */
async function redeemCode(db: Queryable, email: string, codeHash: Buffer): Promise<boolean> {
  const storedCode = await lockSignInCode(db, email);
  if (storedCode === null || storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
    return false;
  }
  if (!timingSafeEqual(storedCode.codeHash, codeHash)) {
    await recordFailedAttempt(db, email);
    return false;
  }
  await deleteSignInCode(db, email);
  return true;
}

/** Starts a session, and creates the user at their first sign-in. */
export async function verifySignInCode(
  { config, database }: Dependencies,
  verification: CodeVerification,
): Promise<Session> {
  const codeHash = hashCode(config.authSecret, verification);
  const session = await database.runPrivileged(async (db) => {
    if (!(await redeemCode(db, verification.email, codeHash))) {
      // Throwing here would roll back the count of failed attempts.
      return null;
    }
    const user = await findOrCreateUser(db, verification.email);
    return { token: await createSession(db, user.id), user };
  });
  if (session === null) {
    throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  }
  return session;
}
