const en = {
  locale: 'en-GB',
  appName: 'Spotlit',
  otherLanguage: { code: 'zh', name: '中文' },
  invitation: 'invites you to a video interview',
  verified: 'Verified company',
  unverified: 'Unverified company',
  unverifiedWarning:
    'Spotlit has not verified this company. A real employer never asks you to pay for an interview.',
  formatQuestionCount: (count: number): string => `${count} questions`,
  formatDeadline: (time: string): string => `Until ${time} China time`,
  inviteCode: 'Invite code',
  openApp: 'Open in Spotlit',
  helpTitle: 'If the app doesn’t open',
  installStep: 'Install Spotlit, or open this page in your phone’s browser.',
  signInStep: 'Sign in as a candidate with your phone number.',
  codeStep: 'On Home, tap Invite code and enter the code above.',
  closed:
    'This position no longer takes new interviews. If you have already started yours, you can finish it in the app.',
  notFoundTitle: 'We can’t find this invitation',
  notFoundBody: 'Check that the link is complete, or ask the company for a new one.',
};

const zh: typeof en = {
  locale: 'zh-CN',
  appName: '聚光面试',
  otherLanguage: { code: 'en', name: 'English' },
  invitation: '邀请你参加视频面试',
  verified: '已认证企业',
  unverified: '未认证企业',
  unverifiedWarning: '该企业尚未通过聚光面试认证。正规招聘不会向你收取任何面试费用。',
  formatQuestionCount: (count) => `${count} 道题`,
  formatDeadline: (time) => `北京时间 ${time} 截止`,
  inviteCode: '邀请码',
  openApp: '打开聚光面试',
  helpTitle: '如果没有打开应用',
  installStep: '安装聚光面试；在微信中请先选择“在浏览器打开”。',
  signInStep: '用手机号以求职者身份登录。',
  codeStep: '在首页点击“邀请码”，输入上方的邀请码。',
  closed: '该职位已停止接受新的面试。如果你已经开始，仍可在应用中完成。',
  notFoundTitle: '找不到这份邀请',
  notFoundBody: '请检查链接是否完整，或向企业索取新的链接。',
};

export const PAGE_TEXTS = { en, zh };
