import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const home = defineTranslations({
  en: {
    greeting: 'Good to see you',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
    recentReports: 'Recent reports',
    noReports: 'Your scores will appear here',
    positions: 'Positions',
    consentRequest: 'A company asks to check your background',
    hero: {
      first: {
        eyebrow: '{{name}}, your AI interviewer\nAbout 10 minutes',
        title: 'Start your first interview',
        message: 'Answer real questions for your job on video, then see what worked and why.',
        action: 'Choose a position',
      },
      practise: {
        eyebrow: '{{name}}, your AI interviewer\nAbout 10 minutes',
        title: 'Ready for another round?',
        message: 'Practice is private, and each round brings new questions.',
        action: 'Choose a position',
      },
      invite: {
        eyebrow: 'You’re invited',
        message: '{{company}} would like you to take a video interview.',
        action: 'View invite',
      },
      resume: {
        eyebrow: 'Pick up where you left off',
        message: 'Your answers so far are saved.',
        action: 'Continue interview',
      },
      retry: {
        eyebrow: 'Needs your attention',
        message: 'This interview didn’t finish. You can carry on from where it stopped.',
        action: 'Open interview',
      },
      processing: {
        eyebrow: 'Your report is on its way',
        message: 'We’ll let you know as soon as it’s ready.',
        action: 'See progress',
      },
    },
  },
  zh: {
    greeting: '你好',
    points_other: '{{count}} 积分',
    recentReports: '最近的报告',
    noReports: '你的得分会显示在这里',
    positions: '岗位',
    consentRequest: '有企业请求背景调查授权',
    hero: {
      first: {
        eyebrow: 'AI 面试官{{name}} · 约 10 分钟',
        title: '开始第一场面试',
        message: '对着镜头回答目标岗位的专业问题，马上获得评分和逐题点评。',
        action: '选择岗位',
      },
      practise: {
        eyebrow: 'AI 面试官{{name}} · 约 10 分钟',
        title: '再练一场？',
        message: '练习仅自己可见，每一场都有新题目。',
        action: '选择岗位',
      },
      invite: {
        eyebrow: '面试邀请',
        message: '{{company}}邀请你参加视频面试。',
        action: '查看邀请',
      },
      resume: {
        eyebrow: '接着上次继续',
        message: '已提交的回答都已保存。',
        action: '继续面试',
      },
      retry: {
        eyebrow: '需要你处理',
        message: '这场面试没有完成，可以从中断的地方继续。',
        action: '打开面试',
      },
      processing: {
        eyebrow: '报告生成中',
        message: '生成后会第一时间通知你。',
        action: '查看进度',
      },
    },
  },
});
