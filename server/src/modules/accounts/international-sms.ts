import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { isInDefaultRegion } from './phone.ts';

/** Each purpose has its own count, so that a long invitation list cannot block sign-in. */
type SmsPurpose = 'sign_in' | 'message';

/**
 * Bounds the cost of SMS pumping, across all processes. Call it before each SMS, outside a
 * transaction. Past the limit it throws a RateLimitError, which postpones a job.
 */
export async function consumeInternationalSmsLimit(
  dependencies: Dependencies,
  phone: string,
  purpose: SmsPurpose,
): Promise<void> {
  if (isInDefaultRegion(phone)) return;
  const maxCount = dependencies.settings.internationalSmsPerHour;
  const limit = { name: 'international_sms', maxCount, windowSec: 3600 };
  await consumeRateLimit(dependencies, limit, purpose);
}
