import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies.ts';
import type { LocalizedText } from '../../../domain/language.ts';
import { CATEGORY_NAMES } from '../../courses/category-names.ts';
import { courses } from '../../courses/tables.ts';
import {
  MAX_COURSE_POINTS,
  MAX_LESSON_COUNT,
  MAX_LESSON_TEXT_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../courses/schemas.ts';
import { deriveCourseId, storeImportedCourse, type ImportedCourse } from './course-storage.ts';
import type { ImportPlan } from './format.ts';
import { COMPETENCIES_BY_NAME, COURSE_STATUS_NAMES, indexNames } from './names.ts';
import type { RowReader } from './row-reader.ts';

const DETAIL_KEYS = [
  'titleEn',
  'titleZh',
  'summaryEn',
  'summaryZh',
  'category',
  'competency',
  'points',
  'status',
] as const;

export type CourseKey =
  'code' | (typeof DETAIL_KEYS)[number] | 'lessonEn' | 'lessonZh' | 'textEn' | 'textZh';
type Row = RowReader<CourseKey>;

interface PlannedCourse {
  firstRow: Row;
  /** Undefined if the first row has an error. */
  details: ImportedCourse['details'] | undefined;
  lessons: ImportedCourse['lessons'];
}

const CATEGORIES_BY_NAME = indexNames(CATEGORY_NAMES);
const STATUSES_BY_NAME = indexNames(COURSE_STATUS_NAMES);

/** Text in one language only is used for both. */
function readLocalizedText(
  row: Row,
  name: 'title' | 'summary' | 'lesson' | 'text',
  maxLength: number,
): LocalizedText | undefined {
  const keys = [`${name}En`, `${name}Zh`] as const;
  const filledKeys = keys.filter((key) => row.getCell(key) !== '');
  if (filledKeys.length === 0) return row.addError(keys[0], 'required');
  const texts = filledKeys.map((key) => row.readText(key, maxLength));
  const [en, zh] = [texts.at(0), texts.at(-1)];
  return en && zh ? { en, zh } : undefined;
}

function readDetails(row: Row): PlannedCourse['details'] {
  const title = readLocalizedText(row, 'title', MAX_TITLE_LENGTH);
  const summary = readLocalizedText(row, 'summary', MAX_SUMMARY_LENGTH);
  const category = row.readChoice('category', CATEGORIES_BY_NAME);
  const competency =
    row.getCell('competency') === '' ? null : row.readChoice('competency', COMPETENCIES_BY_NAME);
  const points = row.readInteger('points', MAX_COURSE_POINTS);
  const status =
    row.getCell('status') === '' ? 'published' : row.readChoice('status', STATUSES_BY_NAME);
  if (!title || !summary || !category || !status) return undefined;
  if (competency === undefined || points === undefined) return undefined;
  return { title, summary, category, competency, points, isPublished: status === 'published' };
}

export function createCoursePlan(dependencies: Dependencies): ImportPlan<CourseKey> {
  const coursesByCode = new Map<string, PlannedCourse>();
  let lessonCount = 0;

  function readCourse(row: Row): PlannedCourse | undefined {
    const code = row.readCode('code');
    if (code === undefined) return undefined;
    const course = coursesByCode.get(code) ?? {
      firstRow: row,
      details: readDetails(row),
      lessons: [],
    };
    coursesByCode.set(code, course);
    if (course.details) row.checkSameAs(course.firstRow, [...DETAIL_KEYS]);
    return course;
  }

  return {
    addRow(row) {
      const course = readCourse(row);
      const title = readLocalizedText(row, 'lesson', MAX_TITLE_LENGTH);
      const body = readLocalizedText(row, 'text', MAX_LESSON_TEXT_LENGTH);
      if (!course || !title || !body) return;
      if (course.lessons.length === MAX_LESSON_COUNT) {
        row.addError('code', 'too_many_lessons', MAX_LESSON_COUNT);
        return;
      }
      course.lessons.push({ title, body });
      lessonCount += 1;
    },
    async listTotals() {
      const courseIds = [...coursesByCode.keys()].map(deriveCourseId);
      const isImported = sql`${courses.id} = any(${sql.param(courseIds)}::uuid[])`;
      const replacedCount = await dependencies.db.$count(courses, isImported);
      return [
        { name: 'new_courses', count: courseIds.length - replacedCount },
        { name: 'replaced_courses', count: replacedCount },
        { name: 'lessons', count: lessonCount },
      ];
    },
    async store() {
      for (const [code, { details, lessons }] of coursesByCode) {
        if (details) await storeImportedCourse(dependencies, { code, details, lessons });
      }
    },
  };
}
