import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';

export const CourseCategory = z
  .enum([
    'interviewing',
    'resumes',
    'onboarding',
    'communication',
    'time_management',
    'workplace_rights',
    'working_with_people',
    'professional_skills',
  ])
  .meta({ id: 'CourseCategory' });
export type CourseCategory = z.infer<typeof CourseCategory>;

/** Names the parts from which clients draw the cover. */
export const CourseCover = z
  .object({
    motif: z.enum([
      'speech',
      'star',
      'document',
      'clock',
      'calendar',
      'target',
      'scales',
      'shield',
      'people',
      'bulb',
      'chart',
      'compass',
      'book',
      'magnifier',
      'envelope',
      'flag',
      'coins',
      'heart',
      'briefcase',
      'camera',
    ]),
    palette: z.enum([
      'violet',
      'ocean',
      'sunset',
      'forest',
      'rose',
      'amber',
      'indigo',
      'teal',
      'slate',
    ]),
    backdrop: z.enum(['rings', 'beam', 'dots', 'hills', 'steps']),
  })
  .meta({ id: 'CourseCover' });
export type CourseCover = z.infer<typeof CourseCover>;

export const LessonKind = z.enum(['video', 'audio', 'article']).meta({ id: 'LessonKind' });
export type LessonKind = z.infer<typeof LessonKind>;

export const LessonBlock = z
  .object({
    type: z.enum(['paragraph', 'heading', 'bullet', 'script', 'exercise', 'note']),
    text: z.string(),
  })
  .meta({ id: 'LessonBlock' });
export type LessonBlock = z.infer<typeof LessonBlock>;

/** A fraction of the lesson's length, so that it also applies after a change of language. */
const LessonPosition = z.number().min(0).max(1);

export const Lesson = z
  .object({
    id: z.uuid(),
    kind: LessonKind,
    title: z.string(),
    /** The article, or the text that accompanies the media. */
    blocks: z.array(LessonBlock),
    mediaUrl: z.string().nullable(),
    durationSeconds: z.int(),
    position: LessonPosition,
    isCompleted: z.boolean(),
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.infer<typeof Lesson>;

export const CourseSummary = z
  .object({
    id: z.uuid(),
    category: CourseCategory,
    competency: Competency.nullable(),
    title: z.string(),
    summary: z.string(),
    cover: CourseCover,
    points: z.int(),
    lessonCount: z.int(),
    durationSeconds: z.int(),
    completedLessonCount: z.int(),
    status: z.enum(['not_started', 'in_progress', 'completed']),
  })
  .meta({ id: 'CourseSummary' });
export type CourseSummary = z.infer<typeof CourseSummary>;

export const Course = z
  .object({ ...CourseSummary.shape, lessons: z.array(Lesson), lastLessonId: z.uuid().nullable() })
  .meta({ id: 'Course' });
export type Course = z.infer<typeof Course>;

export const CoursePage = createPageSchema(CourseSummary).meta({ id: 'CoursePage' });

export const CourseQuery = PageQuery.extend({
  category: CourseCategory.optional(),
  competency: Competency.optional(),
  search: z.string().trim().max(100).optional(),
});
export type CourseQuery = z.infer<typeof CourseQuery>;

export const MyCoursesQuery = PageQuery.extend({ status: z.enum(['in_progress', 'completed']) });
export type MyCoursesQuery = z.infer<typeof MyCoursesQuery>;

export const CourseCounts = z
  .object({
    courseCount: z.int(),
    lessonCount: z.int(),
    /** Only the categories that have a published course. */
    categories: z.array(z.object({ category: CourseCategory, courseCount: z.int() })),
  })
  .meta({ id: 'CourseCounts' });
export type CourseCounts = z.infer<typeof CourseCounts>;

export const LessonProgressRequest = z
  .object({ position: LessonPosition, isCompleted: z.boolean().default(false) })
  .meta({ id: 'LessonProgressRequest' });
export type LessonProgressRequest = z.infer<typeof LessonProgressRequest>;

export const LessonProgressResult = z
  .object({
    /** True only for the one request that completed the course. */
    hasCompletedCourse: z.boolean(),
    awardedPoints: z.int(),
  })
  .meta({ id: 'LessonProgressResult' });
export type LessonProgressResult = z.infer<typeof LessonProgressResult>;
