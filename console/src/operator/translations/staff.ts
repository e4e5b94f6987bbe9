import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const staff = defineTranslations({
  en: {
    subtitle: 'Experts and operators can’t register by themselves. Add them here.',
    add: 'Add staff member',
    added: 'Added. They can now sign in as staff.',
    name: 'Name',
    you: '{{name}} (you)',
    role: 'Role',
    addedAt: 'Added',
    phoneHint: 'Outside mainland China, start with + and the country code.',
    roleHints: {
      expert: 'Answers questions and delivers orders in the phone app.',
      operator: 'Can do everything in this console, including managing staff.',
    },
    removeTitle: 'Remove {{name}}?',
    removeExpert:
      'They are signed out at once, and their open chats and orders return to the queue.',
    removeOperator: 'They are signed out at once. Their entries stay in the audit log.',
  },
  zh: {
    subtitle: '专家和运营人员不能自行注册，请在这里添加。',
    add: '添加员工',
    added: '已添加，对方现在可以用员工身份登录。',
    name: '姓名',
    you: '{{name}}（你）',
    role: '角色',
    addedAt: '添加时间',
    phoneHint: '中国大陆以外的号码请以 + 和国家代码开头。',
    roleHints: {
      expert: '在手机 App 中解答问题、交付订单。',
      operator: '可使用控制台的全部功能，包括管理员工。',
    },
    removeTitle: '移除{{name}}？',
    removeExpert: '对方会立即退出登录，未完成的会话和订单将退回队列。',
    removeOperator: '对方会立即退出登录，操作日志中的记录会保留。',
  },
});
