import { z } from 'zod';
import { Language } from '../../domain/language.ts';
import { api, type Route } from '../../http/route.ts';
import { getCourse, sendLessonMedia } from './lessons.ts';
import { countCourses, listCourses, listMyCourses } from './listing.ts';
import { saveLessonProgress } from './progress.ts';
import {
  Course,
  CourseCounts,
  CoursePage,
  CourseQuery,
  LessonProgressRequest,
  LessonProgressResult,
  MyCoursesQuery,
} from './schemas.ts';

const LessonParams = z.object({ lessonId: z.uuid() });

export const courseRoutes: Route[] = [
  api.get(
    '/courses',
    {
      operationId: 'listCourses',
      access: 'authenticated',
      topics: ['courses'],
      query: CourseQuery,
      response: CoursePage,
    },
    ({ dependencies, user, query }) => listCourses(dependencies, user, query),
  ),
  api.get(
    '/course-counts',
    {
      operationId: 'getCourseCounts',
      access: 'authenticated',
      topics: ['courses'],
      response: CourseCounts,
    },
    ({ dependencies }) => countCourses(dependencies),
  ),
  api.get(
    '/me/courses',
    {
      operationId: 'listMyCourses',
      access: 'authenticated',
      topics: ['courses'],
      query: MyCoursesQuery,
      response: CoursePage,
    },
    ({ dependencies, user, query }) => listMyCourses(dependencies, user, query),
  ),
  api.get(
    '/courses/:courseId',
    {
      operationId: 'getCourse',
      access: 'authenticated',
      topics: ['courses'],
      params: z.object({ courseId: z.uuid() }),
      response: Course,
    },
    ({ dependencies, user, params }) => getCourse(dependencies, user, params.courseId),
  ),
  api.put(
    '/lessons/:lessonId/progress',
    {
      operationId: 'saveLessonProgress',
      access: 'authenticated',
      params: LessonParams,
      body: LessonProgressRequest,
      response: LessonProgressResult,
    },
    ({ dependencies, user, params, body }) =>
      saveLessonProgress(dependencies, user.id, params.lessonId, body),
  ),
  api.get(
    '/lessons/:lessonId/media/:language',
    {
      operationId: 'getLessonMedia',
      access: 'signed',
      params: LessonParams.extend({ language: Language }),
      responseContentType: 'application/octet-stream',
    },
    ({ dependencies, user, params, response }) =>
      sendLessonMedia(dependencies, user, params, response),
  ),
];
