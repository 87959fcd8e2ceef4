import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Dependencies } from '../dependencies.ts';
import { hashWithSecret } from '../hashing.ts';
import { SECOND_MS } from '../shared/time.ts';
import { createHttpError } from './errors.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request for `subject`, across all instances, and throws `rate_limited` past the limit. */
export async function enforceRateLimit(
  { db, config }: Dependencies,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMs / SECOND_MS,
  });
  try {
    await limiter.consume(hashWithSecret(config, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw createHttpError(
      'rate_limited',
      `limit "${name}" allows ${maxCount} requests in ${windowMs / SECOND_MS} s`,
      {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS),
      },
    );
  }
}

export async function deleteExpiredRateLimits({ db }: Dependencies): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system time, not from our Clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
