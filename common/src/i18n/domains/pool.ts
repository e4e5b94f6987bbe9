import { defineTranslations } from '../defineTranslations';

export const pool = defineTranslations({
  en: {
    errors: {
      pool_block_limit: 'You can block up to {{maxCount}} companies. Unblock one first.',
      pool_card_unavailable: 'This candidate is no longer in the talent pool. You weren’t charged.',
      pool_contact_details:
        'Leave phone numbers and email addresses out of your headline and skills.',
      pool_not_joined: 'You’ve left the talent pool. Join again to publish your card.',
      pool_report_required: 'Choose the report to show on your card.',
      quota_exhausted: 'Your company has no downloads left.',
    },
    labels: {
      experienceBand: {
        '0': 'Under 1 year',
        '1-2': '1–2 years',
        '3-5': '3–5 years',
        '6-9': '6–9 years',
        '10+': '10+ years',
      },
    },
  },
  zh: {
    errors: {
      pool_block_limit: '最多可屏蔽 {{maxCount}} 家企业，请先解除一家。',
      pool_card_unavailable: '该候选人已不在人才库中，本次未扣除额度。',
      pool_contact_details: '一句话介绍和技能中请勿填写手机号或邮箱。',
      pool_not_joined: '你已退出人才库，重新加入后才能发布名片。',
      pool_report_required: '请选择要在名片上展示的报告。',
      quota_exhausted: '公司的下载额度已用完。',
    },
    labels: {
      experienceBand: {
        '0': '1 年以内',
        '1-2': '1–2 年',
        '3-5': '3–5 年',
        '6-9': '6–9 年',
        '10+': '10 年以上',
      },
    },
  },
});
