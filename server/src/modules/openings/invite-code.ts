import { randomInt } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { companies } from '../accounts/tables.ts';
import { openings, type OpeningRow } from './tables.ts';

// Leaves out 0, O, 1, I and L, which look alike.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

const INVITE_LOOKUPS: RateLimit = { name: 'invite_lookups', maxCount: 60, windowSec: 600 };

export function createInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function normalizeInviteCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\p{Cf}\s-]/gu, '')
    .toUpperCase();
}

/** `subject` is the user id or IP address whose attempts are counted. */
export async function getOpeningByInviteCode(
  dependencies: Dependencies,
  inviteCode: string,
  subject: string,
): Promise<OpeningRow> {
  await consumeRateLimit(dependencies, INVITE_LOOKUPS, subject);
  const [row] = await dependencies.db
    .select({ opening: openings })
    .from(openings)
    .innerJoin(companies, eq(companies.id, openings.companyId))
    .where(
      and(eq(openings.inviteCode, normalizeInviteCode(inviteCode)), isNull(companies.suspendedAt)),
    );
  if (!row) throw new NotFoundError('inviteCode', 'invite_not_found');
  return row.opening;
}

export function isAcceptingCandidates(
  { status, deadline }: Pick<OpeningRow, 'status' | 'deadline'>,
  now: Date,
): boolean {
  return status === 'open' && (deadline === null || deadline > now);
}
