import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const shell = defineTranslations({
  en: {
    navigation: 'Main',
    skipToContent: 'Skip to content',
    loadMore: 'Show more',
    chooseFile: 'Choose a file, or drop it here',
    offline: 'You’re offline. This page updates when you reconnect.',
    reload: 'Reload',
    crashMessage: 'Reload the page to continue.',
    forbiddenTitle: 'This page is for another kind of account',
    signIn: {
      title: 'Sign in',
      description: 'Reports, videos and candidates on a bigger screen, live from the app.',
      accountType: 'Account type',
      candidate: 'Candidate',
      employer: 'Employer',
      staff: 'Staff',
      changeNumber: 'Change number',
    },
    expert: {
      title: 'Your work is in the phone app',
      message:
        'Sign in to Spotlit on your phone to claim questions, coach resumes and deliver orders.',
    },
    noCompany: {
      title: 'Set up your company first',
      message:
        'Open Spotlit on your phone to create your company or accept a colleague’s invitation. This page updates as soon as you have.',
    },
  },
  zh: {
    navigation: '主导航',
    skipToContent: '跳到正文',
    loadMore: '加载更多',
    chooseFile: '选择文件，或拖到此处',
    offline: '当前处于离线状态，网络恢复后页面会自动更新。',
    reload: '重新加载',
    crashMessage: '请重新加载页面后继续。',
    forbiddenTitle: '此页面属于其他类型的账号',
    signIn: {
      title: '登录',
      description: '在大屏幕上查看报告、视频和候选人，与手机端实时同步。',
      accountType: '账号类型',
      candidate: '求职者',
      employer: '企业',
      staff: '员工',
      changeNumber: '更换手机号',
    },
    expert: {
      title: '请在手机端处理工作',
      message: '在手机上登录聚光面试，即可认领咨询、辅导简历和交付订单。',
    },
    noCompany: {
      title: '请先创建或加入公司',
      message: '在手机上打开聚光面试，创建公司或接受同事的邀请。完成后此页面会自动更新。',
    },
  },
});
