import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { buildCharacterPairs } from '../../db/substring-search.ts';
import type { Industry } from '../../domain/industry.ts';
import type { Language } from '../../domain/language.ts';
import type { AccountType, CompanySize, NotificationCategory, Role } from './schemas.ts';

export const companies = pgTable(
  'companies',
  {
    id: idColumn(),
    name: text().notNull(),
    /** Null once an operator has released it. */
    creditCode: text().unique('companies_credit_code_unique'),
    industry: text().$type<Industry>().notNull(),
    size: text().$type<CompanySize>().notNull(),
    downloadQuota: integer().notNull().default(0),
    verifiedAt: timestampColumn(),
    /** When a change of name last cleared `verifiedAt`. */
    verificationRevokedAt: timestampColumn(),
    suspendedAt: timestampColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    check('download_quota_not_negative', sql`${table.downloadQuota} >= 0`),
    index().on(table.createdAt, table.id),
    index('companies_suspended_index')
      .on(table.createdAt, table.id)
      .where(sql`suspended_at is not null`),
    index('companies_name_search_index')
      .using('gin', buildCharacterPairs(table.name))
      .with({ fastupdate: 'off' }),
    index('companies_credit_code_search_index')
      .using('gin', buildCharacterPairs(table.creditCode))
      .with({ fastupdate: 'off' }),
    // The order of search results, so that a search for a frequent word stops at the first page.
    index('companies_search_order_index').on(
      sql`(${table.verifiedAt} is null)`,
      sql`length(${table.name})`,
      table.id,
    ),
  ],
);

/** Selects a `CompanySummary`. */
export const companySummaryColumns = {
  id: companies.id,
  name: companies.name,
  isVerified: sql<boolean>`${companies.verifiedAt} is not null`,
};

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    accountType: text().$type<AccountType>().notNull(),
    role: text().$type<Role>().notNull(),
    companyId: uuid().references(() => companies.id),
    displayName: text(),
    /** E.164. Null once the account is deleted. */
    phone: text(),
    language: text().$type<Language>().notNull(),
    mutedSmsCategories: text().array().$type<NotificationCategory[]>().notNull().default([]),
    createdAt: createdAtColumn(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    unique('users_phone_account_type_unique').on(table.phone, table.accountType),
    index().on(table.companyId),
    index().on(table.accountType, table.createdAt, table.id),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  /** Null once the code is used. The row stays, because it also holds the resend cooldown. */
  codeHash: text(),
  failedAttemptCount: integer().notNull(),
  sentAt: timestampColumn().notNull(),
});
