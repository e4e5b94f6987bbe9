import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const settings = defineTranslations({
  en: {
    title: 'Settings',
    summary: 'Language and account',
    profile: { edit: 'Edit profile', saved: 'Profile saved' },
    sms: {
      title: 'Notifications',
      description: 'We text you only while you’re away from the app.',
      categories: {
        reports: 'Report ready',
        hiring: 'Hiring updates',
        messages: 'Chat replies',
        orders: 'Orders and payments',
      },
      system: 'Phone notification settings',
    },
    privacy: {
      title: 'Privacy',
      download: 'Download my data',
      delete: 'Delete account',
    },
    deletion: {
      title: 'Delete your account?',
      description: 'This can’t be undone. You can register again with the same number.',
      signOut: 'You are signed out everywhere.',
      content:
        'Your videos, transcripts, reports, resume, chats and points are deleted within 30 days.',
      hiring: 'Your applications are withdrawn, and your shares and consents end.',
      snapshots: 'A company that downloaded your profile keeps that copy, without the videos.',
      personal: 'Your name, number, chats, course progress and points are deleted.',
      company:
        'Your company keeps its positions and notes. If you are its only member, the company closes and its unused downloads are lost.',
      keepCopy: 'Keep a copy before you go',
      acknowledge: 'I know this is permanent',
      done: 'Your account has been deleted.',
    },
    version: 'Spotlit {{version}}',
    agreement: 'By continuing, you agree to our',
    agreementConjunction: 'and',
  },
  zh: {
    title: '设置',
    summary: '语言与账号',
    profile: { edit: '编辑资料', saved: '资料已保存' },
    sms: {
      title: '通知',
      description: '仅在你未使用应用时发送短信提醒。',
      categories: {
        reports: '报告已生成',
        hiring: '招聘动态',
        messages: '对话回复',
        orders: '订单与支付',
      },
      system: '系统通知设置',
    },
    privacy: {
      title: '隐私',
      download: '下载我的数据',
      delete: '注销账号',
    },
    deletion: {
      title: '确定注销账号？',
      description: '注销后无法恢复。\n同一手机号可以重新注册。',
      signOut: '所有设备都会退出登录。',
      content: '你的视频、文字稿、报告、简历、对话和积分将在 30 天内删除。',
      hiring: '你的应聘会被撤回，分享和授权随之终止。',
      snapshots: '已下载你资料的企业会保留当时的副本，但不含视频。',
      personal: '你的姓名、手机号、对话、学习进度和积分将被删除。',
      company: '企业的职位和备注会保留。如果你是唯一成员，企业将被关闭，未用完的下载次数作废。',
      keepCopy: '注销前可先保存一份副本',
      acknowledge: '我已了解，注销后无法恢复',
      done: '账号已注销。',
    },
    version: '聚光面试 {{version}}',
    agreement: '继续即表示你已阅读并同意',
    agreementConjunction: '和',
  },
});
