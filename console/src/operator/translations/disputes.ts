import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const disputes = defineTranslations({
  en: {
    subtitle: 'Claims that a company registered a credit code that isn’t its own.',
    statuses: {
      open: 'Open',
      upheld: 'Upheld',
      dismissed: 'Dismissed',
    },
    holder: 'Registered company',
    claimant: 'Filed by',
    claim: 'Claim',
    filedAt: 'Filed',
    empty: 'No disputes here',
    emptyMessage: 'Employers can file one when their credit code is already taken.',
    upheld: {
      title: 'Uphold this dispute?',
      message:
        '{{name}} is suspended for good and its credit code is released. The person who filed is told that they can register.',
      noteLabel: 'What you checked, for the audit log',
      submit: 'Uphold',
      success: 'Dispute upheld',
    },
    dismissed: {
      title: 'Dismiss this dispute?',
      message: '{{name}} keeps its credit code. The person who filed is told.',
      noteLabel: 'What you checked, for the audit log',
      submit: 'Dismiss',
      success: 'Dispute dismissed',
    },
  },
  zh: {
    subtitle: '关于企业冒用统一社会信用代码的申诉。',
    statuses: {
      open: '待处理',
      upheld: '已通过',
      dismissed: '已驳回',
    },
    holder: '已注册企业',
    claimant: '申诉人',
    claim: '申诉理由',
    filedAt: '提交时间',
    empty: '这里没有申诉',
    emptyMessage: '招聘方发现信用代码已被占用时，可以发起申诉。',
    upheld: {
      title: '通过这条申诉？',
      message: '“{{name}}”将被永久停用，信用代码将被释放，并通知申诉人注册。',
      noteLabel: '核实情况（记入操作日志）',
      submit: '通过',
      success: '申诉已通过',
    },
    dismissed: {
      title: '驳回这条申诉？',
      message: '“{{name}}”继续使用该信用代码，并通知申诉人。',
      noteLabel: '核实情况（记入操作日志）',
      submit: '驳回',
      success: '申诉已驳回',
    },
  },
});
