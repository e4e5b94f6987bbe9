import { z } from 'zod';
import { Competency } from '../../../domain/competency.ts';
import { Language, LocalizedText } from '../../../domain/language.ts';
import { CourseCategory, CourseCover, LessonKind } from '../../courses/schemas.ts';
import { createLocalizedInput } from '../localized-input.ts';
import { SearchQuery } from '../search.ts';

export const MAX_TITLE_LENGTH = 120;
export const MAX_SUMMARY_LENGTH = 500;
export const MAX_LESSON_TEXT_LENGTH = 20_000;
export const MAX_LESSON_COUNT = 100;
export const MAX_COURSE_POINTS = 1000;

export const CourseInput = z
  .object({
    title: createLocalizedInput(MAX_TITLE_LENGTH),
    summary: createLocalizedInput(MAX_SUMMARY_LENGTH),
    category: CourseCategory,
    competency: z.union([Competency, z.null()]),
    cover: CourseCover,
    points: z.int().min(0).max(MAX_COURSE_POINTS),
  })
  .meta({ id: 'OperatorCourseInput' });
export type CourseInput = z.infer<typeof CourseInput>;

export const LessonInput = z
  .object({
    title: createLocalizedInput(MAX_TITLE_LENGTH),
    body: createLocalizedInput(MAX_LESSON_TEXT_LENGTH),
  })
  .meta({ id: 'OperatorLessonInput' });
export type LessonInput = z.infer<typeof LessonInput>;

export const OperatorCourseSummary = z
  .object({
    ...CourseInput.shape,
    id: z.uuid(),
    title: LocalizedText,
    summary: LocalizedText,
    isPublished: z.boolean(),
    lessonCount: z.int(),
  })
  .meta({ id: 'OperatorCourseSummary' });
export type OperatorCourseSummary = z.infer<typeof OperatorCourseSummary>;

const OperatorLesson = z
  .object({
    id: z.uuid(),
    kind: LessonKind,
    title: LocalizedText,
    body: LocalizedText,
    media: z.array(z.object({ language: Language, durationSeconds: z.int(), url: z.string() })),
  })
  .meta({ id: 'OperatorLesson' });

export const OperatorCourse = z
  .object({ ...OperatorCourseSummary.shape, lessons: z.array(OperatorLesson) })
  .meta({ id: 'OperatorCourse' });
export type OperatorCourse = z.infer<typeof OperatorCourse>;

export const OperatorCourseQuery = SearchQuery.extend({
  category: CourseCategory.optional(),
  status: z.enum(['published', 'draft']).optional(),
});
export type OperatorCourseQuery = z.infer<typeof OperatorCourseQuery>;

export const CourseParams = z.object({ courseId: z.uuid() });

export const LessonParams = CourseParams.extend({ lessonId: z.uuid() });
export type LessonParams = z.infer<typeof LessonParams>;

export const MediaParams = LessonParams.extend({ language: Language });
export type MediaParams = z.infer<typeof MediaParams>;
