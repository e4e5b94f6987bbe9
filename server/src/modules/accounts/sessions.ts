import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.ts';
import { createToken, hashToken } from '../../crypto.ts';
import { createBatchLoader } from '../../db/batch-loader.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { disconnectAudience } from '../../realtime/connections.ts';
import { principalColumns, type Principal } from './principal.ts';
import { companies, sessions, users } from './tables.ts';

const MAX_IDLE_MS = 30 * DAY_MS;
// Writing lastUsedAt on every request would turn each read into a write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface SessionPrincipal extends Principal {
  sessionId: string;
}

/** Nothing is cached, so a revocation applies at once on every server. */
const getSessionLoader = prepareOnce((db) => {
  const query = db
    .select({
      ...principalColumns,
      sessionId: sessions.id,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deletedAt)))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');
  return createBatchLoader(async (tokenHashes: readonly string[]) => {
    const rows = await query.execute({ tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
  });
});

export async function createSession({ db, clock }: Dependencies, userId: string): Promise<string> {
  const token = createToken();
  await db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), lastUsedAt: clock.now() });
  return token;
}

export async function authenticateToken(
  { db, clock }: Dependencies,
  token: string,
): Promise<SessionPrincipal | undefined> {
  const session = await getSessionLoader(db).load(hashToken(token));
  if (!session) return undefined;

  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs > MAX_IDLE_MS) return undefined;
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.sessionId));
  }
  return session;
}

export async function revokeSession(dependencies: Dependencies, sessionId: string): Promise<void> {
  await dependencies.db.delete(sessions).where(eq(sessions.id, sessionId));
  disconnectAudience(dependencies, { sessionId });
}

export async function revokeUserSessions(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await dependencies.db.delete(sessions).where(eq(sessions.userId, userId));
  disconnectAudience(dependencies, { userId });
}

export async function deleteIdleSessions({ db, clock }: Dependencies): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -MAX_IDLE_MS);
  await db.delete(sessions).where(lt(sessions.lastUsedAt, cutoff));
}
