import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { User } from './schemas.ts';
import { companies, users } from './tables.ts';

/** The user on whose behalf a request runs. */
export interface Principal extends User {
  isCompanySuspended: boolean;
}

/** Selects a `Principal` from `users` left-joined with `companies`. */
export const principalColumns = {
  id: users.id,
  role: users.role,
  companyId: users.companyId,
  displayName: users.displayName,
  phone: users.phone,
  language: users.language,
  mutedSmsCategories: users.mutedSmsCategories,
  createdAt: users.createdAt,
  isCompanySuspended: sql<boolean>`${companies.suspendedAt} is not null`,
};

export async function findPrincipal(
  { db }: Dependencies,
  userId: string,
): Promise<Principal | undefined> {
  const [principal] = await db
    .select(principalColumns)
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return principal;
}
