import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COMPETENCIES } from '../../src/domain/competency.ts';
import { LANGUAGES } from '../../src/domain/language.ts';
import { parseLessonText } from '../../src/modules/courses/lesson-text.ts';
import { CourseCategory } from '../../src/modules/courses/schemas.ts';
import {
  getVideoName,
  MEDIA_DIRECTORY,
  readStarterCourses,
} from '../../src/modules/courses/starter-library.ts';

const courses = readStarterCourses();
const lessons = courses.flatMap((course) => course.lessons);
const readMedia = (name) => readFileSync(path.join(MEDIA_DIRECTORY, name));
const listBlockTypes = (body) => parseLessonText(body).map((block) => block.type);

test('has the counts that the manual states', () => {
  expect([courses.length, lessons.length]).toEqual([36, 144]);
});

test('has at least 4 lessons in each course', () => {
  expect(courses.filter((course) => course.lessons.length < 4)).toEqual([]);
});

test('covers every competency', () => {
  expect(courses.map((course) => course.competency)).toEqual(
    expect.arrayContaining([...COMPETENCIES]),
  );
});

test('covers every category', () => {
  expect(courses.map((course) => course.category)).toEqual(
    expect.arrayContaining(CourseCategory.options),
  );
});

test('gives each course its own cover', () => {
  expect(new Set(courses.map((course) => JSON.stringify(course.cover))).size).toBe(courses.length);
});

test('gives each lesson the same blocks in both languages', () => {
  for (const { title, body } of lessons) {
    expect(listBlockTypes(body.zh), title.en).toEqual(listBlockTypes(body.en));
  }
});

test('says in each lesson on workplace rights that it is general information', () => {
  const rightsCourses = courses.filter((course) => course.category === 'workplace_rights');
  for (const { body } of rightsCourses.flatMap((course) => course.lessons)) {
    expect(body.en).toContain('not legal advice');
    expect(body.zh).toContain('不构成法律意见');
  }
});

test.each(LANGUAGES)(
  'has an H.264 video with its index first for each course, in %s',
  (language) => {
    for (const { code, lessons } of courses) {
      const videoIndex = lessons.findIndex((lesson) => lesson.kind === 'video');
      const boxNames = readMedia(getVideoName(code, videoIndex, language))
        .toString('latin1')
        .match(/moov|avcC|mdat/g);
      expect(boxNames.slice(0, 3), code).toEqual(['moov', 'avcC', 'mdat']);
    }
  },
);

test('keeps all media under 15 MB', () => {
  const byteCount = readdirSync(MEDIA_DIRECTORY).reduce(
    (total, name) => total + readMedia(name).length,
    0,
  );

  expect(byteCount).toBeLessThan(15_000_000);
});

test('parses each prefix of lesson text', () => {
  expect(listBlockTypes('# a\r\n\n-5 °C\n- c\n> d\n! e\n~ f')).toEqual([
    'heading',
    'paragraph',
    'bullet',
    'script',
    'exercise',
    'note',
  ]);
});

test('parses any lesson text into blocks that are non-empty parts of it', () => {
  const text = fc.string({ unit: fc.constantFrom('\n', ' ', '#', '-', '>', '!', '~', 'a', '课') });
  fc.assert(
    fc.property(text, (body) =>
      parseLessonText(body).every((block) => block.text !== '' && body.includes(block.text)),
    ),
  );
});
