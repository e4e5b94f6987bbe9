import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { LANGUAGES } from '../../domain/language.ts';
import { loadIfChanged } from '../catalog/content-version.ts';
import { hashCatalogFiles, listCatalogFiles, readCatalogFile } from '../catalog/source.ts';
import { deriveStableId } from '../catalog/stable-id.ts';
import { saveCourse, type CourseDefinition, type LessonDefinition } from './authoring.ts';
import {
  DURATIONS_PATH,
  getVideoName,
  readStarterCourses,
  type StarterCourse,
} from './starter-library.ts';
import { courses } from './tables.ts';

const DurationsFile = z.record(z.string(), z.int());
type Durations = z.infer<typeof DurationsFile>;

function listVideos(
  courseCode: string,
  lessonIndex: number,
  durations: Durations,
): LessonDefinition['media'] {
  return LANGUAGES.map((language) => {
    const bundledName = getVideoName(courseCode, lessonIndex, language);
    const durationSeconds = durations[bundledName];
    if (durationSeconds === undefined) {
      throw new Error(
        `catalog/${DURATIONS_PATH} has no ${bundledName}; run "npm run render:courses"`,
      );
    }
    return { language, bundledName, durationSeconds };
  });
}

function buildDefinition(
  { code, lessons, ...fields }: StarterCourse,
  durations: Durations,
): CourseDefinition {
  return {
    ...fields,
    id: deriveStableId(`course:${code}`),
    isPublished: true,
    editedAt: null,
    lessons: lessons.map((lesson, index) => ({
      ...lesson,
      id: deriveStableId(`lesson:${code}:${index}`),
      media: lesson.kind === 'video' ? listVideos(code, index, durations) : [],
    })),
  };
}

/** Adds and updates the bundled courses, except those that an operator edited or unpublished. */
export async function loadStarterCourses(db: Database): Promise<void> {
  const hash = hashCatalogFiles([...listCatalogFiles('courses'), DURATIONS_PATH]);
  await loadIfChanged(db, 'courses', hash, async (transaction) => {
    const durations = readCatalogFile(DURATIONS_PATH, DurationsFile);
    for (const starterCourse of readStarterCourses()) {
      const definition = buildDefinition(starterCourse, durations);
      const [stored] = await transaction
        .select({ editedAt: courses.editedAt, isPublished: courses.isPublished })
        .from(courses)
        .where(eq(courses.id, definition.id))
        .for('no key update');
      const isUntouched = !stored || (stored.editedAt === null && stored.isPublished);
      if (isUntouched) await saveCourse(transaction, definition);
    }
  });
}
