import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { LocalizedText, type Language } from '../../domain/language.ts';
import { listCatalogFiles, readCatalogFile } from '../catalog/source.ts';
import { CourseCategory, CourseCover } from './schemas.ts';

export const MEDIA_DIRECTORY = fileURLToPath(
  new URL('../../../catalog/courses/media/', import.meta.url),
);

/** Maps each video's file name to its length in seconds. `npm run render:courses` writes it. */
export const DURATIONS_PATH = 'courses/media/durations.yaml';

const CourseFile = z.strictObject({
  title: LocalizedText,
  summary: LocalizedText,
  category: CourseCategory,
  competency: Competency.nullable().default(null),
  points: z.int().positive(),
  cover: CourseCover,
  lessons: z.array(
    z.strictObject({
      kind: z.enum(['video', 'article']).default('article'),
      title: LocalizedText,
      body: LocalizedText,
    }),
  ),
});

export type StarterCourse = z.infer<typeof CourseFile> & { code: string };

/** In "courses/07-teamwork.yaml", the number gives the order and "teamwork" is the code. */
export function readStarterCourses(): StarterCourse[] {
  return listCatalogFiles('courses').map((filePath) => ({
    ...readCatalogFile(filePath, CourseFile),
    code: path.basename(filePath, '.yaml').replace(/^\d+-/, ''),
  }));
}

export function getVideoName(courseCode: string, lessonIndex: number, language: Language): string {
  return `${courseCode}-${lessonIndex + 1}.${language}.mp4`;
}
