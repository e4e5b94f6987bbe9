import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../domain/language.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { parsePhone } from './phone.ts';
import type { AccountType, Session, User, UserUpdate, VerifyRequest } from './schemas.ts';
import { createSession } from './sessions.ts';
import { consumeCode } from './sign-in-codes.ts';
import { users } from './tables.ts';

async function findOrRegisterUser(
  { db, clock }: Dependencies,
  phone: string,
  accountType: AccountType,
  language: Language,
): Promise<User> {
  if (accountType !== 'staff') {
    // An employer becomes an admin by creating a company, or through a seat.
    const role = accountType === 'candidate' ? 'candidate' : 'recruiter';
    await db
      .insert(users)
      .values({ phone, accountType, role, language, createdAt: clock.now() })
      .onConflictDoNothing();
  }
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.phone, phone), eq(users.accountType, accountType)));
  if (!user) throw new ForbiddenError('staff_account_not_found', 'phone has no staff account');
  return user;
}

export async function signIn(dependencies: Dependencies, request: VerifyRequest): Promise<Session> {
  const phone = parsePhone(request.phone);
  await consumeCode(dependencies, phone, request.code);
  const user = await findOrRegisterUser(
    dependencies,
    phone,
    request.role,
    request.language ?? 'zh',
  );
  return { token: await createSession(dependencies, user.id), user };
}

export async function updateUser(
  dependencies: Dependencies,
  user: User,
  update: UserUpdate,
): Promise<User> {
  if (Object.keys(update).length === 0) return user;
  const rows = await dependencies.db
    .update(users)
    .set(update)
    .where(eq(users.id, user.id))
    .returning();
  publishChange(dependencies, { userId: user.id }, 'account');
  return getOnlyRow(rows);
}

/** Serializes the transactions that act for one user, and returns the current row. */
export async function lockUser(
  { db }: Dependencies,
  userId: string,
): Promise<typeof users.$inferSelect> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)).for('no key update'));
}
