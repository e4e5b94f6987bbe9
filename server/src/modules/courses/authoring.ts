import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { LANGUAGES, type Language } from '../../domain/language.ts';
import { getCompetencyDefinition } from '../../scoring/competency-model.ts';
import { extractDocumentTerms } from '../pool/keywords.ts';
import { CATEGORY_NAMES } from './category-names.ts';
import { estimateReadingSeconds } from './lesson-text.ts';
import { courses, lessonMedia, lessons } from './tables.ts';

const MIN_PREFIX_LENGTH = 2;

export interface LessonDefinition extends Pick<
  typeof lessons.$inferSelect,
  'id' | 'kind' | 'title' | 'body'
> {
  media: Omit<typeof lessonMedia.$inferInsert, 'lessonId'>[];
}

export interface CourseDefinition extends Omit<
  typeof courses.$inferSelect,
  'sequence' | 'lessonCount' | 'durationSeconds' | 'searchTerms' | 'createdAt'
> {
  lessons: LessonDefinition[];
}

function listPrefixes(term: string): string[] {
  const characters = [...term];
  return characters
    .map((_character, index) => characters.slice(0, index + 1).join(''))
    .slice(MIN_PREFIX_LENGTH - 1);
}

/** Covers both languages. The title's words also match while they are being typed. */
function listSearchTerms(course: CourseDefinition): string[] {
  const texts = [
    course.title,
    course.summary,
    CATEGORY_NAMES[course.category],
    ...(course.competency ? [getCompetencyDefinition(course.competency).name] : []),
    ...course.lessons.map((lesson) => lesson.title),
  ];
  const terms = texts.flatMap(({ en, zh }) => extractDocumentTerms(`${en} ${zh}`));
  const titlePrefixes = extractDocumentTerms(course.title.en).flatMap(listPrefixes);
  return [...new Set([...terms, ...titlePrefixes])];
}

function sumDurations(definitions: LessonDefinition[]): Record<Language, number> {
  const totals = { en: 0, zh: 0 };
  for (const { media, body } of definitions) {
    for (const language of LANGUAGES) {
      const file = media.find((item) => item.language === language) ?? media[0];
      totals[language] += file?.durationSeconds ?? estimateReadingSeconds(body[language]);
    }
  }
  return totals;
}

async function replaceLessons(
  db: Database,
  courseId: string,
  definitions: LessonDefinition[],
): Promise<void> {
  const lessonIds = definitions.map((lesson) => lesson.id);
  await db
    .delete(lessons)
    .where(and(eq(lessons.courseId, courseId), notInArray(lessons.id, lessonIds)));
  if (definitions.length === 0) return;

  const rows = definitions.map((lesson, index) => {
    const { id, kind, title, body } = lesson;
    return { id, courseId, index, kind, title, body, durationSeconds: sumDurations([lesson]) };
  });
  await db
    .insert(lessons)
    .values(rows)
    .onConflictDoUpdate({
      target: lessons.id,
      set: {
        index: sql`excluded.index`,
        kind: sql`excluded.kind`,
        title: sql`excluded.title`,
        body: sql`excluded.body`,
        durationSeconds: sql`excluded.duration_seconds`,
      },
    });

  await db.delete(lessonMedia).where(inArray(lessonMedia.lessonId, lessonIds));
  const mediaRows = definitions.flatMap(({ id, media }) =>
    media.map((item) => ({ ...item, lessonId: id })),
  );
  if (mediaRows.length > 0) await db.insert(lessonMedia).values(mediaRows);
}

/**
 * Creates or replaces a course, and needs a transaction. A lesson that keeps its id keeps its
 * learners' progress. No lesson id may belong to another course.
 */
export async function saveCourse(
  transaction: Database,
  definition: CourseDefinition,
): Promise<void> {
  const { lessons: lessonDefinitions, ...fields } = definition;
  const row = {
    ...fields,
    lessonCount: lessonDefinitions.length,
    durationSeconds: sumDurations(lessonDefinitions),
    searchTerms: listSearchTerms(definition),
  };
  await transaction
    .insert(courses)
    .values(row)
    .onConflictDoUpdate({ target: courses.id, set: row });
  await replaceLessons(transaction, definition.id, lessonDefinitions);
}
