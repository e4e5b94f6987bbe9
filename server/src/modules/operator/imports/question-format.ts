import type { ImportFormat } from './format.ts';
import { COMPETENCY_NAMES, INDUSTRY_NAMES } from './names.ts';
import { createQuestionPlan, type QuestionKey } from './question-plan.ts';

export const QUESTION_FORMAT: ImportFormat<QuestionKey> = {
  auditAction: 'questions_imported',
  columns: {
    code: { header: { en: 'Position code', zh: '岗位编码' }, alias: '职位编码', isRequired: true },
    titleEn: {
      header: { en: 'Position (English)', zh: '岗位名称（英文）' },
      alias: '职位名称（英文）',
    },
    titleZh: {
      header: { en: 'Position (Chinese)', zh: '岗位名称（中文）' },
      alias: '职位名称（中文）',
    },
    industry: { header: { en: 'Industry', zh: '行业' } },
    competency: { header: { en: 'Competency', zh: '胜任力' }, isRequired: true },
    textEn: { header: { en: 'Question (English)', zh: '题目（英文）' }, isRequired: true },
    textZh: { header: { en: 'Question (Chinese)', zh: '题目（中文）' }, isRequired: true },
  },
  sampleKeys: ['code', 'competency', 'textEn', 'textZh'],
  templateRows: [
    {
      code: 'tea-house-host',
      titleEn: 'Tea House Host',
      titleZh: '茶馆接待',
      industry: INDUSTRY_NAMES.hospitality,
      competency: COMPETENCY_NAMES.professional_knowledge,
      textEn: 'How do you choose the water temperature for green, oolong and black tea?',
      textZh: '冲泡绿茶、乌龙茶和红茶时，你如何选择水温？',
    },
    {
      code: 'tea-house-host',
      competency: COMPETENCY_NAMES.customer_focus,
      textEn: 'A guest says that the tea you recommended is too bitter. What do you do?',
      textZh: '客人说你推荐的茶太苦，你会怎么做？',
    },
  ],
  createPlan: createQuestionPlan,
};
