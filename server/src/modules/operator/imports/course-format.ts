import { CATEGORY_NAMES } from '../../courses/category-names.ts';
import { createCoursePlan, type CourseKey } from './course-plan.ts';
import type { ImportFormat } from './format.ts';
import { COMPETENCY_NAMES, COURSE_STATUS_NAMES } from './names.ts';

export const COURSE_FORMAT: ImportFormat<CourseKey> = {
  auditAction: 'courses_imported',
  columns: {
    code: { header: { en: 'Course code', zh: '课程编码' }, isRequired: true },
    titleEn: { header: { en: 'Course (English)', zh: '课程名称（英文）' } },
    titleZh: { header: { en: 'Course (Chinese)', zh: '课程名称（中文）' } },
    summaryEn: { header: { en: 'Summary (English)', zh: '课程简介（英文）' } },
    summaryZh: { header: { en: 'Summary (Chinese)', zh: '课程简介（中文）' } },
    category: { header: { en: 'Category', zh: '分类' }, isRequired: true },
    competency: { header: { en: 'Competency', zh: '胜任力' } },
    points: { header: { en: 'Points', zh: '积分' }, isRequired: true },
    status: { header: { en: 'Status', zh: '状态' } },
    lessonEn: { header: { en: 'Lesson (English)', zh: '小节标题（英文）' } },
    lessonZh: { header: { en: 'Lesson (Chinese)', zh: '小节标题（中文）' } },
    textEn: { header: { en: 'Text (English)', zh: '正文（英文）' } },
    textZh: { header: { en: 'Text (Chinese)', zh: '正文（中文）' } },
  },
  sampleKeys: ['code', 'titleEn', 'titleZh', 'category', 'points', 'lessonEn', 'lessonZh'],
  templateRows: [
    {
      code: 'shift-handover',
      titleEn: 'Handing over a shift',
      titleZh: '做好交接班',
      summaryEn: 'Leave the next shift everything that it needs, in five minutes.',
      summaryZh: '用五分钟，把下一班需要的信息交代清楚。',
      category: CATEGORY_NAMES.communication,
      competency: COMPETENCY_NAMES.teamwork,
      points: '10',
      status: COURSE_STATUS_NAMES.draft,
      lessonEn: 'What to write down',
      lessonZh: '该记下什么',
      textEn: '# Three lists\n- What is done\n- What is still open\n- What to watch',
      textZh: '# 三张清单\n- 已完成的事\n- 未完成的事\n- 需要留意的事',
    },
    {
      code: 'shift-handover',
      lessonEn: 'Checking that it was understood',
      lessonZh: '确认对方听明白了',
      textEn: 'Ask your colleague to repeat the open items in their own words.',
      textZh: '请同事用自己的话复述未完成的事项。',
    },
  ],
  createPlan: createCoursePlan,
};
