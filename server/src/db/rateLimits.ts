import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import type { Queryable } from './queryable';

export interface RateLimit {
  /** Prefixes the keys and names the limit in the error message. */
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

function createLimiter(db: Queryable, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeType: 'client',
    storeClient: {
      query: async ({ text, values }: { text: string; values: unknown[] }) => ({
        rows: await db.queryRows(text, values),
      }),
    },
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(db: Queryable, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(db, limit).reward(key);
}

/** Counts one request for `key`, or throws `rate_limited`. A refused request is not counted. */
export async function consumeRateLimit(
  db: Queryable,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(db, limit).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    await refundRateLimit(db, limit, key);
    throw new ApiError(
      'rate_limited',
      `rate limit ${limit.name} allows ${limit.maxRequestCount} requests in ${limit.windowSeconds} seconds`,
      { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
    );
  }
}
