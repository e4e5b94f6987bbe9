import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import type { Competency } from '../../domain/competency.ts';
import type { Language } from '../../domain/language.ts';
import { companies } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';

export const openings = pgTable(
  'openings',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    title: text().notNull(),
    cityCode: text().notNull(),
    description: text().notNull().default(''),
    language: text().$type<Language>().notNull(),
    questionCount: integer().notNull(),
    inviteCode: text().notNull().unique('openings_invite_code_unique'),
    status: text().$type<'open' | 'closed'>().notNull().default('open'),
    deadline: timestampColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    check('question_count_in_range', sql`${table.questionCount} between 3 and 15`),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.companyId, table.status, table.createdAt, table.id),
  ],
);

export type OpeningRow = typeof openings.$inferSelect;

export const customQuestions = pgTable(
  'custom_questions',
  {
    id: idColumn(),
    openingId: uuid()
      .notNull()
      .references(() => openings.id),
    index: integer().notNull(),
    text: text().notNull(),
    competency: text().$type<Competency>().notNull(),
  },
  (table) => [index().on(table.openingId, table.index)],
);
