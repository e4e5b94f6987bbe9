import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import type { Competency } from '../../domain/competency.ts';
import type { Language, LocalizedText } from '../../domain/language.ts';
import { users } from '../accounts/tables.ts';
import { storedFiles } from '../files/tables.ts';
import type { CourseCategory, CourseCover, LessonKind } from './schemas.ts';

/** Write courses and lessons through `saveCourse`, which keeps the derived columns correct. */
export const courses = pgTable(
  'courses',
  {
    id: idColumn(),
    /** The catalog's order. */
    sequence: integer().notNull().generatedAlwaysAsIdentity().unique('courses_sequence_unique'),
    category: text().$type<CourseCategory>().notNull(),
    competency: text().$type<Competency>(),
    title: jsonb().$type<LocalizedText>().notNull(),
    summary: jsonb().$type<LocalizedText>().notNull(),
    cover: jsonb().$type<CourseCover>().notNull(),
    points: integer().notNull(),
    isPublished: boolean().notNull(),
    /** When an operator last saved the course. The starter loader skips a course that has it. */
    editedAt: timestampColumn(),
    lessonCount: integer().notNull(),
    durationSeconds: jsonb().$type<Record<Language, number>>().notNull(),
    searchTerms: text().array().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index('courses_published_index')
      .on(table.sequence)
      .where(sql`${table.isPublished}`),
    index('courses_draft_index')
      .on(table.sequence)
      .where(sql`not ${table.isPublished}`),
    index()
      .on(table.category, table.sequence, table.lessonCount)
      .where(sql`${table.isPublished}`),
    index()
      .on(table.competency, table.sequence)
      .where(sql`${table.isPublished}`),
    index().using('gin', table.searchTerms).with({ fastupdate: 'off' }),
    check('course_points_not_negative', sql`${table.points} >= 0`),
  ],
);

/**
 * A category's totals of published courses are the sum of its rows here. The triggers on `courses`
 * write them, in the same way as `funnelCounts`.
 */
export const courseCounts = pgTable('course_counts', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  category: text().$type<CourseCategory>().notNull(),
  courseCount: integer().notNull(),
  lessonCount: integer().notNull(),
});

const courseIdColumn = () =>
  uuid()
    .notNull()
    .references(() => courses.id, { onDelete: 'cascade' });
const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const lessons = pgTable(
  'lessons',
  {
    id: idColumn(),
    courseId: courseIdColumn(),
    index: integer().notNull(),
    kind: text().$type<LessonKind>().notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    /** In the format that `parseLessonText` reads. */
    body: jsonb().$type<LocalizedText>().notNull(),
    durationSeconds: jsonb().$type<Record<Language, number>>().notNull(),
  },
  (table) => [index().on(table.courseId, table.index)],
);

const lessonIdColumn = () =>
  uuid()
    .notNull()
    .references(() => lessons.id, { onDelete: 'cascade' });

/** A lesson with a file in one language only plays that file in both. */
export const lessonMedia = pgTable(
  'lesson_media',
  {
    lessonId: lessonIdColumn(),
    language: text().$type<Language>().notNull(),
    /** An operator's upload. */
    fileId: uuid().references(() => storedFiles.id, { onDelete: 'cascade' }),
    /** A file in catalog/courses/media. */
    bundledName: text(),
    durationSeconds: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lessonId, table.language] }),
    index().on(table.fileId),
    check('lesson_media_one_source', sql`num_nonnulls(${table.fileId}, ${table.bundledName}) = 1`),
  ],
);

export const enrollments = pgTable(
  'enrollments',
  {
    userId: userIdColumn(),
    courseId: courseIdColumn(),
    lastLessonId: uuid().references(() => lessons.id, { onDelete: 'set null' }),
    completedAt: timestampColumn(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.courseId] }),
    index().on(table.userId, table.updatedAt, table.courseId),
    index().on(table.courseId),
    index().on(table.lastLessonId),
  ],
);

export const lessonProgress = pgTable(
  'lesson_progress',
  {
    userId: userIdColumn(),
    lessonId: lessonIdColumn(),
    position: doublePrecision().notNull(),
    completedAt: timestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lessonId] }), index().on(table.lessonId)],
);
