import { defineTranslations } from '../defineTranslations';

export const services = defineTranslations({
  en: {
    errors: {
      consent_required: 'The candidate’s consent is needed before this order can be placed.',
      consent_answered: 'This request has already been answered.',
      consent_expired: 'This request has expired.',
      order_closed: 'This order is already delivered or cancelled.',
      order_update_limit: 'An order can have up to {{maxCount}} updates.',
    },
    labels: {
      checkType: {
        identity: 'Identity',
        education: 'Education',
        employment: 'Employment history',
        court_records: 'Court records',
      },
      recruitingChannel: {
        boss_zhipin: 'BOSS Zhipin',
        zhaopin: 'Zhaopin',
        '51job': '51job',
        liepin: 'Liepin',
        lagou: 'Lagou',
        campus: 'Campus',
        headhunting: 'Headhunting',
      },
      consentStatus: {
        pending: 'Awaiting answer',
        granted: 'Agreed',
        declined: 'Declined',
        revoked: 'Withdrawn',
        expired: 'Expired',
      },
    },
  },
  zh: {
    errors: {
      consent_required: '需要先获得候选人的授权，才能提交该订单。',
      consent_answered: '该请求已答复。',
      consent_expired: '该请求已过期。',
      order_closed: '该订单已交付或已取消。',
      order_update_limit: '每个订单最多发布 {{maxCount}} 条进展。',
    },
    labels: {
      checkType: {
        identity: '身份核验',
        education: '学历核验',
        employment: '工作经历',
        court_records: '诉讼记录',
      },
      recruitingChannel: {
        boss_zhipin: 'BOSS 直聘',
        zhaopin: '智联招聘',
        '51job': '前程无忧',
        liepin: '猎聘',
        lagou: '拉勾',
        campus: '校园招聘',
        headhunting: '猎头寻访',
      },
      consentStatus: {
        pending: '待答复',
        granted: '已同意',
        declined: '已拒绝',
        revoked: '已撤回',
        expired: '已过期',
      },
    },
  },
});
