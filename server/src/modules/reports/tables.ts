import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { interviews } from '../interviews/tables.ts';
import type { CompetencyScore } from './schemas.ts';

/** The feedback on each answer is in `answers`. */
export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    interviewId: uuid()
      .notNull()
      .unique('reports_interview_id_unique')
      .references(() => interviews.id),
    candidateId: uuid()
      .notNull()
      .references(() => users.id),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    overall: integer(),
    competencyScores: jsonb().$type<CompetencyScore[]>().notNull(),
    answerCount: integer().notNull(),
    scoredCount: integer().notNull(),
    typedCount: integer().notNull(),
    flaggedCount: integer().notNull(),
    scorerName: text().notNull(),
    scorerVersion: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.candidateId, table.createdAt, table.id)],
);

export type ReportRow = typeof reports.$inferSelect;

/**
 * Selects a `ScoreSummary`. After a left join Drizzle returns null for the whole object if its
 * first column is null, so `overall` must not be first.
 */
export const scoreSummaryColumns = {
  answerCount: reports.answerCount,
  scoredCount: reports.scoredCount,
  typedCount: reports.typedCount,
  flaggedCount: reports.flaggedCount,
  overall: reports.overall,
};
