import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import { interviews } from '../interviews/tables.ts';
import { openings } from '../openings/tables.ts';
import { reports } from '../reports/tables.ts';
import type { ApplicationStatus, Decision } from './schemas.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Ranks 0 to 100 are complete scores, 101 to 201 are partial ones, and 202 is no score. */
function buildScoreRank(scoreExpression: string) {
  return sql.raw(
    `coalesce(${scoreExpression} + case when is_score_partial then 101 else 0 end, 202)`,
  );
}

/**
 * The words of both names, each Chinese character as a word, and the phone number with its
 * country code, as its last 11 digits and as its last 4. `buildSearchCondition` is the query side.
 */
const SEARCH_TERMS = sql.raw(String.raw`array_to_tsvector(array_remove(
  regexp_split_to_array(
    regexp_replace(
      lower(coalesce(candidate_name, '') || ' ' || coalesce(invited_name, '')),
      '([\u3400-\u9fff])', ' \1 ', 'g'),
    '[\s·.,-]+')
  || array[
    substr(coalesce(candidate_phone, invited_phone, ''), 2),
    right(coalesce(candidate_phone, invited_phone, ''), 11),
    right(coalesce(candidate_phone, invited_phone, ''), 4)],
  ''))`);

export const applications = pgTable(
  'applications',
  {
    id: idColumn(),
    openingId: uuid()
      .notNull()
      .references(() => openings.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null until the candidate joins: an invitation reveals nothing about a number's owner. */
    candidateId: uuid().references(() => users.id),
    /** What the employer entered in the invitation. */
    invitedPhone: text(),
    invitedName: text(),
    externalId: text(),
    /** Copied from the account when the candidate starts, so that a search needs no join. */
    candidateName: text(),
    candidatePhone: text(),
    interviewId: uuid().references(() => interviews.id),
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
    /** Copied from the report, so that one index serves each sort order. */
    score: integer(),
    isScorePartial: boolean().notNull().default(false),
    /** The mean of the team's ratings. */
    humanRating: real(),

    progress: text().$type<'invited' | 'started' | 'completed' | 'withdrawn'>().notNull(),
    decision: text().$type<Decision>(),
    /** Null for a decision that the partner API recorded. */
    decidedBy: uuid().references(() => users.id),
    decidedAt: timestampColumn(),
    /** Increases with each decision, so that a stale one is refused. */
    decisionVersion: integer().notNull().default(0),

    createdAt: createdAtColumn(),
    startedAt: timestampColumn(),
    completedAt: timestampColumn(),
    remindedAt: timestampColumn(),
    reviewRequestedAt: timestampColumn(),
    reviewReason: text(),
    reviewedAt: timestampColumn(),
    updatedAt: timestampColumn().notNull(),

    status: text()
      .$type<ApplicationStatus>()
      .notNull()
      .generatedAlwaysAs(
        sql`case when progress = 'completed' then coalesce(decision, progress) else progress end`,
      ),
    activityAt: timestampColumn()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(completed_at, started_at, created_at)`),
    isReviewPending: boolean()
      .notNull()
      .generatedAlwaysAs(sql`review_requested_at is not null and reviewed_at is null`),
    highestScoreRank: integer().notNull().generatedAlwaysAs(buildScoreRank('100 - score')),
    lowestScoreRank: integer().notNull().generatedAlwaysAs(buildScoreRank('score')),
    searchTerms: tsvector().generatedAlwaysAs(SEARCH_TERMS),
  },
  (table) => [
    unique('applications_candidate_unique').on(table.candidateId, table.openingId),
    unique('applications_phone_unique').on(table.invitedPhone, table.openingId),
    index().on(table.candidateId, table.activityAt, table.id),
    index().on(table.candidateId, table.companyId),
    index().on(table.interviewId),
    index().on(table.reportId),
    index().on(table.companyId, table.updatedAt, table.id),
    index('applications_new_reports_index')
      .on(table.companyId, table.activityAt, table.id)
      .where(sql`status = 'completed'`),
    index().using('gin', table.searchTerms),
    ...Object.entries({
      date: table.activityAt,
      highest: table.highestScoreRank,
      lowest: table.lowestScoreRank,
    }).flatMap(([name, sortKey]) => [
      index(`applications_${name}_index`).on(table.openingId, sortKey, table.id),
      index(`applications_status_${name}_index`).on(
        table.openingId,
        table.status,
        sortKey,
        table.id,
      ),
      index(`applications_review_${name}_index`)
        .on(table.openingId, sortKey, table.id)
        .where(sql`is_review_pending`),
    ]),
  ],
);

export type ApplicationRow = typeof applications.$inferSelect;

/**
 * An opening's funnel is the sum of its rows here. Only the triggers on `applications` write them:
 * each replaces the rows that no other transaction has locked with one, so no writer waits.
 */
export const funnelCounts = pgTable(
  'funnel_counts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    openingId: uuid().notNull(),
    invited: integer().notNull(),
    started: integer().notNull(),
    completed: integer().notNull(),
    shortlisted: integer().notNull(),
  },
  (table) => [index().on(table.openingId)],
);

export const applicationNotes = pgTable(
  'application_notes',
  {
    /** Chosen by the client, so that a repeated request adds no second note. */
    id: uuid().primaryKey(),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.applicationId, table.createdAt, table.id),
    index().on(table.authorId),
  ],
);

/** One row per reviewer, so that nobody overwrites a colleague's rating. */
export const applicationRatings = pgTable(
  'application_ratings',
  {
    applicationId: uuid()
      .notNull()
      .references(() => applications.id),
    reviewerId: uuid()
      .notNull()
      .references(() => users.id),
    rating: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.applicationId, table.reviewerId] }),
    check('rating_in_range', sql`${table.rating} between 1 and 5`),
    index().on(table.reviewerId),
  ],
);
