import { defineTranslations } from '../defineTranslations';

export const interviews = defineTranslations({
  en: {
    errors: {
      interview_deleted: 'This interview has been deleted.',
      daily_interview_limit: 'You’ve started 30 interviews today. You can start another tomorrow.',
      question_bank_too_small: 'This position doesn’t have that many questions. Choose fewer.',
    },
    labels: {
      interviewStatus: {
        created: 'Not started',
        in_progress: 'In progress',
        uploading: 'Uploading',
        scoring: 'Scoring',
        done: 'Report ready',
        failed: 'Needs a retry',
      },
    },
  },
  zh: {
    errors: {
      interview_deleted: '这场面试已被删除。',
      daily_interview_limit: '今天已开始 30 场面试，明天再来吧。',
      question_bank_too_small: '这个岗位的题目不够，请减少题数。',
    },
    labels: {
      interviewStatus: {
        created: '未开始',
        in_progress: '进行中',
        uploading: '上传中',
        scoring: '评分中',
        done: '报告已生成',
        failed: '需要重试',
      },
    },
  },
});
