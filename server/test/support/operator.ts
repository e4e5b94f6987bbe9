import { randomUUID } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import { beforeAll } from 'vitest';
import { createOperator } from './accounts.ts';
import { getBody, request } from './client.ts';

/** The operator of the current test file, once `useOperator` has created it. */
export const operator = {} as Awaited<ReturnType<typeof createOperator>>;

export function useOperator() {
  beforeAll(async () => {
    Object.assign(operator, await createOperator({ displayName: 'Sun Hao' }));
  });
}

export async function listItems(path, query = {}) {
  const page = await getBody(
    request(operator)
      .get(`/operator/${path}`)
      .query({ limit: 100, ...query }),
  );
  return page.items;
}

export const sendPut = (path, body?) => request(operator).put(`/operator/${path}`).send(body);

export async function listAuditActions(subjectId) {
  const entries = await listItems('audit-entries');
  return entries
    .filter((entry) => entry.subjectId === subjectId)
    .map(({ action }) => action)
    .sort();
}

/** `file` is a list of rows, or the file's bytes. */
export function sendImport(path, file) {
  return request(operator)
    .post(`/operator/imports/${path}`)
    .query({ name: 'import.csv' })
    .type('application/octet-stream')
    .send(Array.isArray(file) ? Buffer.from(stringify(file)) : file);
}

export const COURSE_INPUT = {
  title: { en: 'Shift handover', zh: '交接班' },
  summary: { en: 'Five minutes.', zh: '五分钟。' },
  category: 'communication',
  competency: null,
  cover: { motif: 'book', palette: 'teal', backdrop: 'dots' },
  points: 10,
};

export const buildLessonInput = (title) => ({
  title: { en: title, zh: '小节' },
  body: { en: 'Text.', zh: '正文。' },
});

/** A published course with one article for each of `lessonTitles`. */
export async function createCourse(lessonTitles = ['First']) {
  const id = randomUUID();
  await getBody(sendPut(`courses/${id}`, COURSE_INPUT));
  for (const title of lessonTitles) {
    await getBody(sendPut(`courses/${id}/lessons/${randomUUID()}`, buildLessonInput(title)));
  }
  await getBody(sendPut(`courses/${id}/publication`, { isPublished: true }));
  return getOperatorCourse({ id });
}

export const getOperatorCourse = ({ id }) =>
  getBody(request(operator).get(`/operator/courses/${id}`));

export function sendMedia(course, bytes, language = 'en') {
  return request(operator)
    .put(`/operator/courses/${course.id}/lessons/${course.lessons[0].id}/media/${language}`)
    .query({ name: 'lesson' })
    .type('application/octet-stream')
    .send(bytes);
}
