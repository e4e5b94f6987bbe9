import { z } from 'zod';
import { createPageSchema } from '../../../http/pagination.ts';
import { streamBody } from '../../../http/request-body.ts';
import { api, type Route } from '../../../http/route.ts';
import { UploadQuery } from '../../files/schemas.ts';
import {
  getOperatorCourse,
  saveCourseDetails,
  searchCourses,
  setCoursePublished,
} from './courses.ts';
import { deleteLesson, moveLesson, saveLesson } from './lessons.ts';
import { MAX_MEDIA_BYTES, removeLessonMedia, uploadLessonMedia } from './media.ts';
import {
  CourseInput,
  CourseParams,
  LessonInput,
  LessonParams,
  MAX_LESSON_COUNT,
  MediaParams,
  OperatorCourse,
  OperatorCourseQuery,
  OperatorCourseSummary,
} from './schemas.ts';

export const authoringRoutes: Route[] = [
  api.get(
    '/operator/courses',
    {
      operationId: 'listOperatorCourses',
      access: 'operator',
      topics: ['operations'],
      query: OperatorCourseQuery,
      response: createPageSchema(OperatorCourseSummary),
    },
    ({ dependencies, query }) => searchCourses(dependencies, query),
  ),
  api.get(
    '/operator/courses/:courseId',
    {
      operationId: 'getOperatorCourse',
      access: 'operator',
      topics: ['operations'],
      params: CourseParams,
      response: OperatorCourse,
    },
    ({ dependencies, user, params }) => getOperatorCourse(dependencies, user.id, params.courseId),
  ),
  api.put(
    '/operator/courses/:courseId',
    {
      operationId: 'saveOperatorCourse',
      summary: 'Edits a course, or creates it with an id that the client generated',
      access: 'operator',
      params: CourseParams,
      body: CourseInput,
    },
    ({ dependencies, user, params, body }) =>
      saveCourseDetails(dependencies, user.id, params.courseId, body),
  ),
  api.put(
    '/operator/courses/:courseId/publication',
    {
      operationId: 'setCoursePublished',
      access: 'operator',
      params: CourseParams,
      body: z.object({ isPublished: z.boolean() }),
    },
    ({ dependencies, user, params, body }) =>
      setCoursePublished(dependencies, user.id, params.courseId, body.isPublished),
  ),
  api.put(
    '/operator/courses/:courseId/lessons/:lessonId',
    {
      operationId: 'saveOperatorLesson',
      summary: 'Edits a lesson, or adds it with an id that the client generated',
      access: 'operator',
      params: LessonParams,
      body: LessonInput,
    },
    ({ dependencies, user, params, body }) => saveLesson(dependencies, user.id, params, body),
  ),
  api.put(
    '/operator/courses/:courseId/lessons/:lessonId/index',
    {
      operationId: 'moveOperatorLesson',
      access: 'operator',
      params: LessonParams,
      body: z.object({ index: z.int().min(0).max(MAX_LESSON_COUNT) }),
    },
    ({ dependencies, user, params, body }) => moveLesson(dependencies, user.id, params, body.index),
  ),
  api.delete(
    '/operator/courses/:courseId/lessons/:lessonId',
    { operationId: 'deleteOperatorLesson', access: 'operator', params: LessonParams },
    ({ dependencies, user, params }) => deleteLesson(dependencies, user.id, params),
  ),
  api.put(
    '/operator/courses/:courseId/lessons/:lessonId/media/:language',
    {
      operationId: 'uploadLessonMedia',
      access: 'operator',
      params: MediaParams,
      query: UploadQuery.pick({ name: true }),
      requestContentType: 'application/octet-stream',
    },
    ({ dependencies, user, params, query, request }) =>
      uploadLessonMedia(
        dependencies,
        user.id,
        params,
        query.name,
        streamBody(request, MAX_MEDIA_BYTES),
      ),
  ),
  api.delete(
    '/operator/courses/:courseId/lessons/:lessonId/media/:language',
    { operationId: 'removeLessonMedia', access: 'operator', params: MediaParams },
    ({ dependencies, user, params }) => removeLessonMedia(dependencies, user.id, params),
  ),
];
