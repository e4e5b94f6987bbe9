import type { LocalizedText } from '../../domain/language.ts';
import type { CourseCategory } from './schemas.ts';

export const CATEGORY_NAMES: Record<CourseCategory, LocalizedText> = {
  interviewing: { en: 'Interviewing', zh: '面试技巧' },
  resumes: { en: 'Resumes', zh: '简历求职' },
  onboarding: { en: 'New employees', zh: '新员工培训' },
  communication: { en: 'Communication', zh: '沟通表达' },
  time_management: { en: 'Time management', zh: '时间管理' },
  workplace_rights: { en: 'Workplace rights', zh: '劳动权益' },
  working_with_people: { en: 'Working with people', zh: '协作与管理' },
  professional_skills: { en: 'Professional skills', zh: '职业技能' },
};
