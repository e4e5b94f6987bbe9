import { defineTranslations } from '../defineTranslations';

export const interviews = defineTranslations({
  en: {
    errors: {
      interview_deleted: 'This interview has been deleted.',
      daily_interview_limit: 'You’ve started 30 interviews today. You can start another tomorrow.',
      question_bank_too_small: 'This position doesn’t have that many questions. Choose fewer.',
      application_withdrawn:
        'You withdrew from this position, so you can’t interview for it again.',
      interview_expired: 'This interview was paused for over 24 hours. Retry it to continue.',
      answers_missing: 'Some questions have no answer yet. Record them to finish.',
      invalid_video: 'We couldn’t read this video. Please record the answer again.',
      video_too_long: 'This video is over {{maxSeconds}} seconds. Please record the answer again.',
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
      application_withdrawn: '你已撤回该职位的申请，不能再次面试。',
      interview_expired: '这场面试已中断超过 24 小时，重试后即可继续。',
      answers_missing: '还有题目没有作答，录完后才能提交。',
      invalid_video: '无法读取这段视频，请重新录制。',
      video_too_long: '视频超过 {{maxSeconds}} 秒，请重新录制。',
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
