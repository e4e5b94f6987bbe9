import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { waitForJobs } from '../../dev/jobs.ts';
import { createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { getCourse } from '../support/courses.ts';
import {
  buildLessonInput,
  COURSE_INPUT,
  createCourse,
  getOperatorCourse,
  listItems,
  operator,
  sendImport,
  sendMedia,
  sendPut,
  useOperator,
} from '../support/operator.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const VIDEO = readFileSync(new URL('../../dev/media/answer-4s.mp4', import.meta.url));
const AUDIO = readFileSync(new URL('lesson.mp3', import.meta.url));

const getLessonPath = (course) => `/operator/courses/${course.id}/lessons/${course.lessons[0].id}`;
const listLessonTitles = async (course) =>
  (await getOperatorCourse(course)).lessons.map(({ title }) => title.en);

async function countStoredFiles() {
  await waitForJobs(server.dependencies);
  const entries = readdirSync(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

describe('editing', () => {
  test('learners cannot open an unpublished course', async () => {
    const course = await createCourse();

    await getBody(sendPut(`courses/${course.id}/publication`, { isPublished: false }));

    expect((await request(await createCandidate()).get(`/courses/${course.id}`)).status).toBe(404);
  });

  test('a published course keeps its last lesson', async () => {
    const course = await createCourse();

    expect((await request(operator).delete(getLessonPath(course))).body.code).toBe(
      'course_needs_lesson',
    );
  });

  test('saving the details keeps the lessons', async () => {
    const course = await createCourse(['A', 'B']);

    await getBody(sendPut(`courses/${course.id}`, { ...COURSE_INPUT, points: 30 }));

    expect(await getOperatorCourse(course)).toMatchObject({
      points: 30,
      lessonCount: 2,
      isPublished: true,
    });
  });

  test('moves a lesson', async () => {
    const course = await createCourse(['A', 'B', 'C']);

    await getBody(
      request(operator)
        .put(`${getLessonPath(course)}/index`)
        .send({ index: 1 }),
    );

    expect(await listLessonTitles(course)).toEqual(['B', 'A', 'C']);
  });

  test("refuses the id of another course's lesson", async () => {
    const [course, other] = [await createCourse(), await createCourse()];

    const { status } = await sendPut(
      `courses/${course.id}/lessons/${other.lessons[0].id}`,
      buildLessonInput('X'),
    );

    expect(status).toBe(404);
  });
});

describe('media', () => {
  test.each([
    ['video', 'video/mp4', VIDEO],
    ['audio', 'audio/mpeg', AUDIO],
  ])('an upload gives learners a %s lesson', async (kind, contentType, bytes) => {
    const course = await createCourse();

    await getBody(sendMedia(course, bytes));

    const [lesson] = (await getCourse(await createCandidate(), course)).lessons;
    expect([lesson.kind, (await request().get(lesson.mediaUrl)).type]).toEqual([kind, contentType]);
  });

  test.each([
    ['a web page', Buffer.from('<script>alert(1)</script>')],
    ['a truncated video', VIDEO.subarray(0, VIDEO.length / 2)],
  ])('refuses %s and stores nothing', async (_name, bytes) => {
    const fileCount = await countStoredFiles();

    const { body } = await sendMedia(await createCourse(), bytes);

    expect([body.code, await countStoredFiles()]).toEqual(['unplayable_media', fileCount]);
  });

  test('refuses a file over 500 MB before reading it', async () => {
    const { body } = await sendMedia(await createCourse(), VIDEO).set(
      'Content-Length',
      String(500 * 2 ** 20 + 1),
    );

    expect(body).toMatchObject({ code: 'too_large', details: { maxMegabytes: 500 } });
  });

  test('refuses audio in one language beside video in the other', async () => {
    const course = await createCourse();
    await getBody(sendMedia(course, VIDEO));

    expect((await sendMedia(course, AUDIO, 'zh')).body.code).toBe('media_kind_mismatch');
  });

  test('a new upload removes the file that it replaces', async () => {
    const course = await createCourse();
    await getBody(sendMedia(course, VIDEO));
    const fileCount = await countStoredFiles();

    await getBody(sendMedia(course, AUDIO));

    expect(await countStoredFiles()).toBe(fileCount);
  });

  test('a lesson that loses its file is an article again', async () => {
    const course = await createCourse();
    await getBody(sendMedia(course, VIDEO));

    await getBody(request(operator).delete(`${getLessonPath(course)}/media/en`));

    expect((await getOperatorCourse(course)).lessons).toMatchObject([
      { kind: 'article', media: [] },
    ]);
  });
});

describe('import', () => {
  const HEADER = [
    '课程编码',
    '课程名称（中文）',
    '课程简介（中文）',
    '分类',
    '积分',
    '小节标题（中文）',
    '正文（中文）',
  ];
  const buildRows = (code, lessonTitles, points = '10') =>
    lessonTitles.map((title) => [code, `课程 ${code}`, '简介', '沟通表达', points, title, '正文']);
  const generateCode = () => `c${randomUUID().slice(0, 8)}x`;
  const findCourse = async (code) => (await listItems('courses', { search: code }))[0];

  test('uses text in one language for both', async () => {
    const code = generateCode();

    await getBody(sendImport('courses', [HEADER, ...buildRows(code, ['一', '二'])]));

    expect(await findCourse(code)).toMatchObject({
      summary: { en: '简介', zh: '简介' },
      lessonCount: 2,
      isPublished: true,
    });
  });

  test('a bad row keeps the other courses out', async () => {
    const code = generateCode();
    const rows = [...buildRows(code, ['一']), ...buildRows(generateCode(), ['一'], '1.000')];

    const { body } = await sendImport('courses', [HEADER, ...rows]);

    expect(body.details.errors).toMatchObject([{ rowNumber: 3, code: 'invalid_number' }]);
    expect(await findCourse(code)).toBeUndefined();
  });

  test('a lesson keeps its media when a later import moves it', async () => {
    const code = generateCode();
    await getBody(sendImport('courses', [HEADER, ...buildRows(code, ['视频课'])]));
    const course = await getOperatorCourse(await findCourse(code));
    await getBody(sendMedia(course, VIDEO));

    await getBody(sendImport('courses', [HEADER, ...buildRows(code, ['导言', '视频课'])]));

    expect((await getOperatorCourse(course)).lessons.map(({ kind }) => kind)).toEqual([
      'article',
      'video',
    ]);
  });
});
