import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../../db/columns.ts';
import type { Competency } from '../../domain/competency.ts';
import type { Industry } from '../../domain/industry.ts';
import type { Language, LocalizedText } from '../../domain/language.ts';

export type KeyTerms = Record<Language, string[]>;

/** `topic`: composed from one of the position's topics. `operator`: added in the console. */
export type QuestionSource = 'topic' | 'family' | 'behavioural' | 'operator';

export const positions = pgTable('positions', {
  id: idColumn(),
  code: text().notNull().unique(),
  industry: text().$type<Industry>().notNull(),
  title: jsonb().$type<LocalizedText>().notNull(),
  aliases: jsonb().$type<string[]>().notNull(),
  competencies: jsonb().$type<Competency[]>().notNull(),
  /** The position's vocabulary, which scores an employer's custom questions. */
  keyTerms: jsonb().$type<KeyTerms>().notNull(),
  /** Questions that are not retired. `recountQuestions` keeps it current. */
  questionCount: integer().notNull().default(0),
  isRetired: boolean().notNull().default(false),
  /** An operator changed the row, so the loader leaves it alone. */
  isEdited: boolean().notNull().default(false),
  /** Hash of the composed position as last loaded. Null if an operator created it. */
  contentHash: text(),
});

export const questions = pgTable(
  'questions',
  {
    id: idColumn(),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    competency: text().$type<Competency>().notNull(),
    text: jsonb().$type<LocalizedText>().notNull(),
    keyTerms: jsonb().$type<KeyTerms>().notNull(),
    source: text().$type<QuestionSource>().notNull(),
    /** Shared by the questions composed from one topic. */
    topicIndex: integer(),
    isRetired: boolean().notNull().default(false),
    /** An operator created or changed the row, so the loader leaves it alone. */
    isEdited: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.positionId),
    index('questions_retired_index')
      .on(table.positionId, table.competency, table.id)
      .where(sql`${table.isRetired}`),
  ],
);

/** One row per kind of bundled content: the hash of its files as last loaded. */
export const contentVersions = pgTable('content_versions', {
  name: text().primaryKey(),
  hash: text().notNull(),
});
