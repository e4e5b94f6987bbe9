import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import type { Competency } from '../../domain/competency.ts';
import type { Language } from '../../domain/language.ts';
import type { Assessment } from '../../scoring/scorer.ts';
import { users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { openings } from '../openings/tables.ts';
import type { FailureReason, InterviewStatus, TranscriptSource } from './schemas.ts';

export const interviews = pgTable(
  'interviews',
  {
    id: idColumn(),
    candidateId: uuid()
      .notNull()
      .references(() => users.id),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    /** Null for practice. */
    openingId: uuid().references(() => openings.id),
    language: text().$type<Language>().notNull(),
    questionCount: integer().notNull(),
    focusCompetency: text().$type<Competency>(),
    status: text().$type<InterviewStatus>().notNull(),
    failureReason: text().$type<FailureReason>(),
    startedAt: timestampColumn().notNull(),
    finishedAt: timestampColumn(),
    expiresAt: timestampColumn().notNull(),
    /** A deleted interview keeps its row, without content, so that a late upload gets a 410. */
    deletedAt: timestampColumn(),
  },
  (table) => [
    unique('interviews_one_attempt_unique').on(table.openingId, table.candidateId),
    index().on(table.candidateId, table.startedAt, table.id),
    index('interviews_not_done_index')
      .on(table.candidateId, table.startedAt, table.id)
      .where(sql`status <> 'done' and deleted_at is null`),
    index().on(table.candidateId, table.positionId, table.startedAt),
    index().on(table.status, table.expiresAt),
  ],
);

export type InterviewRow = typeof interviews.$inferSelect;

/** One row per question, created at the start with a copy of the question. */
export const answers = pgTable(
  'answers',
  {
    id: idColumn(),
    interviewId: uuid()
      .notNull()
      .references(() => interviews.id),
    index: integer().notNull(),
    /** The bank question. Null for a custom question. */
    questionId: uuid(),
    question: text().notNull(),
    competency: text().$type<Competency>().notNull(),
    keyTerms: jsonb().$type<string[]>().notNull(),

    takeId: uuid(),
    retakeUsed: boolean().notNull().default(false),
    interruptionCount: integer().notNull().default(0),
    videoAssetId: uuid(),
    videoBytes: integer().notNull().default(0),
    receivedBytes: integer().notNull().default(0),
    /** Set with `durationSec`, once the whole video has arrived and is valid. */
    videoContentType: text(),
    durationSec: real(),
    thumbnailAssetId: uuid(),
    transcript: text().notNull().default(''),
    transcriptSource: text().$type<TranscriptSource>(),

    assessedAt: timestampColumn(),
    /** Null after assessment if the answer has no transcript. */
    score: integer(),
    assessment: jsonb().$type<Assessment>(),
    flag: text().$type<'too_short' | 'implausible_pace'>(),
    hasScoringFailed: boolean().notNull().default(false),
  },
  (table) => [unique('answers_interview_index_unique').on(table.interviewId, table.index)],
);

export type AnswerRow = typeof answers.$inferSelect;

/** The columns of an answer that has no take. */
export const EMPTY_TAKE = {
  takeId: null,
  videoAssetId: null,
  videoBytes: 0,
  receivedBytes: 0,
  videoContentType: null,
  durationSec: null,
  thumbnailAssetId: null,
  transcript: '',
  transcriptSource: null,
  assessedAt: null,
  score: null,
  assessment: null,
  flag: null,
  hasScoringFailed: false,
} satisfies Partial<AnswerRow>;
