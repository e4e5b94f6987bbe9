import { defineTranslations } from '../defineTranslations';

export const courses = defineTranslations({
  en: {
    errors: { course_not_found: 'This course is no longer available.' },
    labels: {
      courseCategory: {
        interviewing: 'Interviewing',
        resumes: 'Resumes',
        onboarding: 'New employees',
        communication: 'Communication',
        time_management: 'Time management',
        workplace_rights: 'Workplace rights',
        working_with_people: 'Working with people',
        professional_skills: 'Professional skills',
      },
      lessonKind: { video: 'Video', audio: 'Audio', article: 'Article' },
    },
  },
  zh: {
    errors: { course_not_found: '这门课程已下架。' },
    labels: {
      courseCategory: {
        interviewing: '面试技巧',
        resumes: '简历求职',
        onboarding: '新员工培训',
        communication: '沟通表达',
        time_management: '时间管理',
        workplace_rights: '劳动权益',
        working_with_people: '协作与管理',
        professional_skills: '职业技能',
      },
      lessonKind: { video: '视频', audio: '音频', article: '图文' },
    },
  },
});
