import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  /** Whose events are counted, such as an IP address. Only its hash is stored. */
  subject: string;
  maxEventCount: number;
  windowSeconds: number;
}

/** Counts one event, and throws if it exceeds the limit. Call it outside a transaction. */
export async function consumeRateLimit(context: Context, limit: RateLimit): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hash('sha256', limit.subject));
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? createRateLimitError(limit, rejection) : rejection;
  }
}

/** Throws if the limit is exhausted, without counting an event. */
export async function assertBelowRateLimit(context: Context, limit: RateLimit): Promise<void> {
  const usage = await createLimiter(context, limit).get(hash('sha256', limit.subject));
  if (usage?.remainingPoints === 0) throw createRateLimitError(limit, usage);
}

function createLimiter({ database }: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxEventCount,
    duration: limit.windowSeconds,
  });
}

function createRateLimitError(limit: RateLimit, usage: RateLimiterRes): ApiError {
  const retryAfterSeconds = Math.ceil(usage.msBeforeNext / 1000);
  return new ApiError(
    'rate_limited',
    `Rate limit name=${limit.name} is exhausted, retryAfterSeconds=${retryAfterSeconds}`,
    { details: { retryAfterSeconds } },
  );
}
