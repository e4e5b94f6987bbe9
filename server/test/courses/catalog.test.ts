import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { deriveStableId } from '../../src/modules/catalog/stable-id.ts';
import { contentVersions } from '../../src/modules/catalog/tables.ts';
import { loadStarterCourses } from '../../src/modules/courses/loader.ts';
import { courses } from '../../src/modules/courses/tables.ts';
import { storeFile } from '../../src/modules/files/service.ts';
import { createCandidate, createOperator } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { buildLesson, getCourse, insertCourse } from '../support/courses.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

let candidate;
beforeAll(async () => {
  candidate = await createCandidate({ language: 'en' });
});

const listCourses = (query) => getBody(request(candidate).get('/courses').query(query));
const listTitles = async (query) => (await listCourses(query)).items.map((course) => course.title);

describe('list', () => {
  beforeAll(async () => {
    await insertCourse({
      title: { en: 'Forklift inspections', zh: '叉车日常点检' },
      competency: 'integrity',
    });
    await insertCourse({ title: { en: 'Forklift draft', zh: '叉车草稿' }, isPublished: false });
  });

  test.each(['forklift', 'FORKL', 'forklifts inspection', '叉车', '叉车点检'])(
    'finds the published course by "%s"',
    async (search) => {
      expect(await listTitles({ search })).toEqual(['Forklift inspections']);
    },
  );

  test.each([
    { search: '%' },
    { search: 'forklift', category: 'resumes' },
    { search: 'forklift', competency: 'planning' },
  ])('finds nothing for %o', async (query) => {
    expect(await listTitles(query)).toEqual([]);
  });

  test.each(['forklift integrity', 'forklift 职业技能'])(
    'matches the competency or category name in "%s"',
    async (search) => {
      expect(await listTitles({ search })).toEqual(['Forklift inspections']);
    },
  );

  test('pages through as many courses as it counts', async () => {
    const ids = [];
    let cursor;
    do {
      const page = await listCourses({ limit: 2, cursor });
      ids.push(...page.items.map((course) => course.id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(ids).toHaveLength((await getBody(request(candidate).get('/course-counts'))).courseCount);
  });

  test("answers in the user's language", async () => {
    const course = await getCourse(await createCandidate({ language: 'zh' }), await insertCourse());

    expect([course.title, course.lessons[0].blocks]).toEqual([
      '示例',
      [{ type: 'paragraph', text: '正文。' }],
    ]);
  });
});

describe('uploaded audio', () => {
  async function insertAudioCourse() {
    const operator = await createOperator();
    const upload = { name: 'lesson.mp3', contentType: 'audio/mpeg' };
    const file = await storeFile(
      server.dependencies,
      operator.id,
      upload,
      Buffer.from('0123456789'),
    );
    const media = [{ language: 'zh', fileId: file.id, durationSeconds: 75 }];
    const course = await insertCourse({ lessons: [buildLesson({ kind: 'audio', media })] });
    return { course, lesson: (await getCourse(candidate, course)).lessons[0] };
  }

  test('is served by range, also in a language that has no file', async () => {
    const { lesson } = await insertAudioCourse();

    const { status, headers } = await request().get(lesson.mediaUrl).set('Range', 'bytes=2-5');

    expect([status, headers['content-type'], headers['content-range']]).toEqual([
      206,
      'audio/mpeg',
      'bytes 2-5/10',
    ]);
  });

  test('stops when the course is unpublished', async () => {
    const { course, lesson } = await insertAudioCourse();

    await insertCourse({ ...course, isPublished: false });

    expect((await request().get(lesson.mediaUrl)).status).toBe(404);
  });
});

describe('loading a changed starter library', () => {
  const isStarterCourse = eq(courses.id, deriveStableId('course:star-answers'));

  async function reloadAfterUpdate(fields) {
    const { db } = server.dependencies;
    await db
      .update(courses)
      .set({ points: 77, editedAt: null, isPublished: true, ...fields })
      .where(isStarterCourse);
    await db.delete(contentVersions).where(eq(contentVersions.name, 'courses'));
    await loadStarterCourses(db);
    return (await db.select().from(courses).where(isStarterCourse))[0];
  }

  test('updates a course that no operator edited', async () => {
    expect((await reloadAfterUpdate({})).points).toBe(20);
  });

  test("keeps an operator's edit", async () => {
    expect((await reloadAfterUpdate({ editedAt: new Date() })).points).toBe(77);
  });

  test('keeps a course unpublished', async () => {
    expect((await reloadAfterUpdate({ isPublished: false })).isPublished).toBe(false);
  });
});
