import { randomInt } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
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

function normalizeInviteCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\p{Cf}\s-]/gu, '')
    .toUpperCase();
}

export function buildInviteUrl({ settings }: Dependencies, inviteCode: string): string {
  return `${settings.publicUrl}/invite/${inviteCode}`;
}

/** A suspended company's codes match nothing. The caller limits the rate of attempts. */
export async function findOpeningByInviteCode(
  { db }: Dependencies,
  inviteCode: string,
): Promise<OpeningRow | undefined> {
  const [row] = await db
    .select({ opening: openings })
    .from(openings)
    .innerJoin(companies, eq(companies.id, openings.companyId))
    .where(
      and(eq(openings.inviteCode, normalizeInviteCode(inviteCode)), isNull(companies.suspendedAt)),
    );
  return row?.opening;
}

/** Counts the attempt against `userId`. */
export async function getOpeningByInviteCode(
  dependencies: Dependencies,
  inviteCode: string,
  userId: string,
): Promise<OpeningRow> {
  await consumeRateLimit(dependencies, INVITE_LOOKUPS, userId);
  const opening = await findOpeningByInviteCode(dependencies, inviteCode);
  if (!opening) throw new NotFoundError('inviteCode', 'invite_not_found');
  return opening;
}

export function isAcceptingCandidates(
  { status, deadline }: Pick<OpeningRow, 'status' | 'deadline'>,
  now: Date,
): boolean {
  return status === 'open' && (deadline === null || deadline > now);
}

export function assertAccepting({ clock }: Dependencies, opening: OpeningRow): void {
  if (isAcceptingCandidates(opening, clock.now())) return;
  throw new ConflictError('opening_closed', `opening ${opening.id} is closed or past its deadline`);
}
