import { defineTranslations } from '../defineTranslations';

export const resumes = defineTranslations({
  en: {
    errors: { resume_version_conflict: 'Your resume was changed on another device.' },
    labels: {
      resumeSection: {
        summary: 'Summary',
        experience: 'Experience',
        education: 'Education',
        projects: 'Projects',
        skills: 'Skills',
      },
      resumePeriod: { present: 'Present' },
    },
  },
  zh: {
    errors: { resume_version_conflict: '你的简历在另一台设备上被修改过。' },
    labels: {
      resumeSection: {
        summary: '个人简介',
        experience: '工作经历',
        education: '教育经历',
        projects: '项目经历',
        skills: '技能',
      },
      resumePeriod: { present: '至今' },
    },
  },
});
