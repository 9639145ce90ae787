import { createHmac, timingSafeEqual } from 'node:crypto';

/** The token does not expire, so that the link in an old email keeps working. */
export function createUnsubscribeToken(secret: string, userId: string): string {
  const signature = createHmac('sha256', secret).update(`unsubscribe:${userId}`).digest('hex');
  return `${userId}.${signature}`;
}

/** Returns the user id in `token`, or null when its signature is invalid. */
export function verifyUnsubscribeToken(secret: string, token: string): string | null {
  const [userId = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(createUnsubscribeToken(secret, userId));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? userId : null;
}
