import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.ts';
import { users } from '../accounts/tables.ts';
import type { ResumeSections } from './schemas.ts';

export const resumes = pgTable('resumes', {
  candidateId: uuid()
    .primaryKey()
    .references(() => users.id),
  sections: jsonb().$type<ResumeSections>().notNull(),
  version: integer().notNull(),
  updatedAt: timestampColumn().notNull(),
});
