import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeMac } from '../crypto.ts';
import type { Dependencies } from '../dependencies.ts';
import { RateLimitError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

/**
 * Counts one use by `subject`, and throws a 429 past the limit. Call it outside a transaction:
 * it takes its own connection.
 */
export async function consumeRateLimit(
  { pool, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: settings.rateLimitOverrides[limit.name] ?? limit.maxCount,
    duration: limit.windowSec,
  });
  try {
    // The subject can be a phone number or an IP address, so only its MAC is stored.
    await limiter.consume(computeMac(settings.secretKey, 'rate-limit', subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError('rate_limited', Math.ceil(error.msBeforeNext / 1000));
  }
}
