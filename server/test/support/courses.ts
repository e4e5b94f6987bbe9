import { randomUUID } from 'node:crypto';
import { saveCourse } from '../../src/modules/courses/authoring.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

export const buildLesson = (fields = {}) => ({
  id: randomUUID(),
  kind: 'article',
  title: { en: 'Lesson', zh: '小节' },
  body: { en: 'Text.', zh: '正文。' },
  media: [],
  ...fields,
});

/** Saves a published course of two articles that is worth 20 points. */
export async function insertCourse(fields = {}) {
  const course = {
    id: randomUUID(),
    category: 'professional_skills',
    competency: null,
    title: { en: 'Sample', zh: '示例' },
    summary: { en: 'Summary', zh: '简介' },
    cover: { motif: 'book', palette: 'teal', backdrop: 'dots' },
    points: 20,
    isPublished: true,
    editedAt: new Date(),
    lessons: [buildLesson(), buildLesson()],
    ...fields,
  };
  await saveCourse(server.dependencies.db, course);
  return course;
}

export const getCourse = (account, { id }) => getBody(request(account).get(`/courses/${id}`));

export const saveProgress = (account, lesson, body) =>
  getBody(request(account).put(`/lessons/${lesson.id}/progress`).send(body));

export const completeLesson = (account, lesson) =>
  saveProgress(account, lesson, { position: 0, isCompleted: true });
