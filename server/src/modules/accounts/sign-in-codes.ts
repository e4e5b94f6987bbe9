import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../clock.ts';
import { computeMac } from '../../crypto.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, HttpError, RateLimitError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { consumeInternationalSmsLimit } from './international-sms.ts';
import { parsePhone } from './phone.ts';
import type { CodeRequest, SentCode } from './schemas.ts';
import { signInCodes } from './tables.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_COOLDOWN_MS = MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

const CODES_PER_PHONE: RateLimit = { name: 'codes_per_phone', maxCount: 10, windowSec: 3600 };
// High enough for a hiring fair whose visitors share one network.
const CODES_PER_ADDRESS: RateLimit = { name: 'codes_per_address', maxCount: 2000, windowSec: 3600 };

function hashCode({ settings }: Dependencies, phone: string, code: string): string {
  return computeMac(settings.secretKey, 'sign-in-code', `${phone}\n${code}`);
}

async function assertCooldownElapsed({ db, clock }: Dependencies, phone: string): Promise<void> {
  const [previous] = await db.select().from(signInCodes).where(eq(signInCodes.phone, phone));
  if (!previous) return;
  const remainingMs = previous.sentAt.getTime() + RESEND_COOLDOWN_MS - clock.now().getTime();
  if (remainingMs > 0) throw new RateLimitError('code_cooldown', Math.ceil(remainingMs / 1000));
}

export async function requestCode(
  dependencies: Dependencies,
  request: CodeRequest,
  ipAddress: string,
): Promise<SentCode> {
  const { db, clock, codeSender, logger } = dependencies;
  const phone = parsePhone(request.phone);
  const resendAfterSec = RESEND_COOLDOWN_MS / 1000;
  await consumeRateLimit(dependencies, CODES_PER_ADDRESS, ipAddress);
  await assertCooldownElapsed(dependencies, phone);
  await consumeRateLimit(dependencies, CODES_PER_PHONE, phone);
  await consumeInternationalSmsLimit(dependencies, phone, 'sign_in');

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const now = clock.now();
  const row = { codeHash: hashCode(dependencies, phone, code), failedAttemptCount: 0, sentAt: now };
  const storedRows = await db
    .insert(signInCodes)
    .values({ phone, ...row })
    .onConflictDoUpdate({
      target: signInCodes.phone,
      set: row,
      // Of two concurrent requests, only one sends a code.
      setWhere: lte(signInCodes.sentAt, addMilliseconds(now, -RESEND_COOLDOWN_MS)),
    })
    .returning({ phone: signInCodes.phone });
  if (storedRows.length === 0) throw new RateLimitError('code_cooldown', resendAfterSec);

  try {
    await codeSender.sendCode(phone, code, request.language ?? 'zh');
  } catch (err) {
    logger.error({ err }, 'sign-in code delivery failed');
    await db.delete(signInCodes).where(eq(signInCodes.phone, phone));
    throw new HttpError(503, 'code_not_sent', 'the SMS gateway did not accept the message');
  }
  return { phone, resendAfterSec };
}

/** One statement both checks and spends the code, so concurrent guesses are all counted. */
export async function consumeCode(
  dependencies: Dependencies,
  phone: string,
  typedCode: string,
): Promise<void> {
  const { db, clock } = dependencies;
  const codeHash = hashCode(dependencies, phone, typedCode.normalize('NFKC').replace(/\D/g, ''));
  const [result] = await db
    .update(signInCodes)
    .set({
      codeHash: sql`nullif(${signInCodes.codeHash}, ${codeHash})`,
      failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1`,
    })
    .where(
      and(
        eq(signInCodes.phone, phone),
        sql`${signInCodes.codeHash} is not null`,
        lt(signInCodes.failedAttemptCount, MAX_FAILED_ATTEMPTS),
        gt(signInCodes.sentAt, addMilliseconds(clock.now(), -CODE_LIFETIME_MS)),
      ),
    )
    .returning({ remainingHash: signInCodes.codeHash });
  if (!result) throw new BadRequestError('code_expired', 'phone has no valid code');
  if (result.remainingHash !== null) throw new BadRequestError('invalid_code', 'code is wrong');
}

export async function deleteExpiredCodes({ db, clock }: Dependencies): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -CODE_LIFETIME_MS);
  await db.delete(signInCodes).where(lt(signInCodes.sentAt, cutoff));
}
