import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const companies = defineTranslations({
  en: {
    subtitle:
      'Check a company’s name and credit code against its business licence before you verify it.',
    company: 'Company',
    search: 'Search by name or credit code',
    creditCode: 'Credit code',
    released: 'Released',
    size: '{{size}} people',
    quota: 'Quota',
    registered: 'Registered',
    statuses: {
      unverified: 'Unverified',
      verified: 'Verified',
      suspended: 'Suspended',
    },
    verify: {
      title: 'Verify {{name}}?',
      message:
        'Confirm that {{creditCode}} belongs to this company. It gets the verified badge and, the first time, 5 free downloads. This can’t be undone.',
      confirmLabel: 'Verify',
    },
    restore: {
      title: 'Restore {{name}}?',
      message: 'Its members, invitations and integration work again at once.',
      confirmLabel: 'Restore',
    },
    suspend: {
      title: 'Suspend {{name}}?',
      message: 'Its members, invitations and integration stop working at once.',
      noteLabel: 'Reason, for the audit log',
      submit: 'Suspend',
      success: 'Company suspended',
    },
    release: {
      title: 'Release the code of {{name}}?',
      message: 'The company is suspended, but still holds its credit code.',
      noteLabel: 'Reason, for the audit log',
      submit: 'Release code',
      success: 'Credit code released',
    },
    alsoRelease: 'Also release its credit code',
    releaseWarning: 'Anyone can then register this code, and this company can never be restored.',
  },
  zh: {
    subtitle: '认证前，请对照营业执照核实企业名称和信用代码。',
    company: '企业',
    search: '搜索企业名称或信用代码',
    creditCode: '统一社会信用代码',
    released: '已释放',
    size: '{{size}} 人',
    quota: '下载额度',
    registered: '注册日期',
    statuses: {
      unverified: '未认证',
      verified: '已认证',
      suspended: '已停用',
    },
    verify: {
      title: '认证“{{name}}”？',
      message:
        '请确认 {{creditCode}} 属于该企业。认证后将获得认证标识，首次认证另赠 5 次免费下载。此操作无法撤销。',
      confirmLabel: '认证',
    },
    restore: {
      title: '恢复“{{name}}”？',
      message: '该企业的成员、邀请和系统对接将立即恢复。',
      confirmLabel: '恢复',
    },
    suspend: {
      title: '停用“{{name}}”？',
      message: '该企业的成员、邀请和系统对接将立即无法使用。',
      noteLabel: '原因（记入操作日志）',
      submit: '停用',
      success: '企业已停用',
    },
    release: {
      title: '释放“{{name}}”的信用代码？',
      message: '该企业已停用，但仍占用着信用代码。',
      noteLabel: '原因（记入操作日志）',
      submit: '释放代码',
      success: '信用代码已释放',
    },
    alsoRelease: '同时释放信用代码',
    releaseWarning: '释放后任何人都可以注册该代码，且该企业无法再恢复。',
  },
});
