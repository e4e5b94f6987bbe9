import { defineTranslations } from '../defineTranslations';

export const applications = defineTranslations({
  en: {
    errors: {
      decision_conflict:
        'A colleague has just changed the decision on {{name}}. Nothing was saved, so check and try again.',
      application_not_reviewable: 'This application has no report. It may have been withdrawn.',
      report_already_visible: 'This company already has the report with your application.',
      too_many_shares: 'A report can be shared with up to {{maxCount}} companies.',
    },
    labels: {
      applicationStatus: {
        invited: 'Invited',
        started: 'Started',
        completed: 'To review',
        shortlisted: 'Shortlisted',
        rejected: 'Rejected',
        withdrawn: 'Withdrawn',
      },
      ownApplicationStatus: {
        invited: 'Invited',
        started: 'In progress',
        completed: 'Under review',
        shortlisted: 'Shortlisted',
        rejected: 'Not selected',
        withdrawn: 'Withdrawn',
      },
      applicationSort: {
        highest_score: 'Highest score',
        lowest_score: 'Lowest score',
        newest: 'Newest',
        oldest: 'Oldest',
      },
      analyticsStage: {
        invited: 'Invited',
        started: 'Started',
        completed: 'Completed',
        shortlisted: 'Shortlisted',
      },
    },
  },
  zh: {
    errors: {
      decision_conflict: '同事刚刚更改了{{name}}的处理结果。本次操作未保存，请确认后重试。',
      application_not_reviewable: '这份申请没有报告，可能已被撤回。',
      report_already_visible: '该公司已通过你的申请获得这份报告。',
      too_many_shares: '一份报告最多可分享给 {{maxCount}} 家公司。',
    },
    labels: {
      applicationStatus: {
        invited: '已邀请',
        started: '面试中',
        completed: '待处理',
        shortlisted: '已入围',
        rejected: '已淘汰',
        withdrawn: '已撤回',
      },
      ownApplicationStatus: {
        invited: '已受邀',
        started: '进行中',
        completed: '评估中',
        shortlisted: '已入围',
        rejected: '未通过',
        withdrawn: '已撤回',
      },
      applicationSort: {
        highest_score: '分数从高到低',
        lowest_score: '分数从低到高',
        newest: '最新优先',
        oldest: '最早优先',
      },
      analyticsStage: {
        invited: '已邀请',
        started: '已开始',
        completed: '已完成',
        shortlisted: '已入围',
      },
    },
  },
});
