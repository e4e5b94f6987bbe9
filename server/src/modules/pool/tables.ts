import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { buildCharacterPairs } from '../../db/substring-search.ts';
import { companies, users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import type { ScoreSummary } from '../reports/schemas.ts';
import { reports } from '../reports/tables.ts';
import type { DownloadSnapshot, PoolFilters } from './schemas.ts';

const candidateIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

const companyIdColumn = () =>
  uuid()
    .notNull()
    .references(() => companies.id);

/** What the candidate entered. Every change to their card, blocks or downloads locks this row. */
export const poolProfiles = pgTable(
  'pool_profiles',
  {
    candidateId: candidateIdColumn().primaryKey(),
    optedIn: boolean().notNull().default(false),
    pinnedReportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
    /** The candidate joined with no report, so their first one is pinned when it is ready. */
    isAwaitingFirstReport: boolean().notNull().default(false),
    cityCode: text(),
    experienceYears: integer().notNull().default(0),
    headline: text().notNull().default(''),
    skills: text().array().notNull().default([]),
    updatedAt: timestampColumn(),
  },
  (table) => [index().on(table.pinnedReportId)],
);

export type PoolProfileRow = typeof poolProfiles.$inferSelect;

/** One row per period of membership. */
export const poolConsents = pgTable(
  'pool_consents',
  {
    id: idColumn(),
    candidateId: candidateIdColumn(),
    grantedAt: timestampColumn().notNull(),
    revokedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.candidateId, table.grantedAt),
    uniqueIndex('pool_consents_one_active_index')
      .on(table.candidateId)
      .where(sql`${table.revokedAt} is null`),
  ],
);

/** The search index. A row exists only while the candidate is opted in and has a pinned report. */
export const poolCards = pgTable(
  'pool_cards',
  {
    /** Employers receive this id in place of the candidate's. */
    id: idColumn(),
    candidateId: candidateIdColumn().unique('pool_cards_candidate_id_unique'),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    cityCode: text().notNull(),
    experienceYears: integer().notNull(),
    headline: text().notNull(),
    skills: text().array().notNull(),
    score: jsonb().$type<ScoreSummary>().notNull(),
    /** The overall score, or `PARTIAL_SCORE_RANK`. */
    rank: integer().notNull(),
    /** Each term id plus `rank`, so the GIN index keeps one list of cards per term and rank. */
    searchKeys: bigint({ mode: 'number' }).array().notNull(),
    thumbnailAssetId: uuid(),
    interviewedAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.reportId),
    index().on(table.rank, table.id),
    index().on(table.positionId, table.rank, table.id),
    index().on(table.cityCode, table.rank, table.id),
    index().on(table.positionId, table.cityCode, table.rank, table.id),
    // A search makes one lookup per rank, and each would scan the pending list of fastupdate.
    index().using('gin', table.searchKeys).with({ fastupdate: 'off' }),
  ],
);

export const poolBlocks = pgTable(
  'pool_blocks',
  {
    candidateId: candidateIdColumn(),
    companyId: companyIdColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.candidateId, table.companyId] }),
    index().on(table.companyId),
  ],
);

export const downloads = pgTable(
  'downloads',
  {
    id: idColumn(),
    companyId: companyIdColumn(),
    candidateId: candidateIdColumn(),
    /** The report whose videos the company may watch. Null after a block or its deletion. */
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
    /** The membership during which it was downloaded. Revoking it ends video access too. */
    consentId: uuid().references(() => poolConsents.id),
    snapshot: jsonb().$type<DownloadSnapshot>().notNull(),
    /** When the snapshot was taken. A repeated download replaces it. */
    savedAt: createdAtColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('downloads_company_candidate_unique').on(table.companyId, table.candidateId),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.candidateId, table.createdAt, table.id),
    index('downloads_name_search_index')
      .using('gin', buildCharacterPairs(sql`${table.snapshot} ->> 'displayName'`))
      .with({ fastupdate: 'off' }),
    index().on(table.reportId),
  ],
);

export const searchLogs = pgTable(
  'search_logs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: companyIdColumn(),
    filters: jsonb().$type<PoolFilters>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.companyId, table.id)],
);
