import { defineTranslations } from '../defineTranslations';

export const auth = defineTranslations({
  en: {
    welcome: {
      promise: 'Interview at any hour.\nGet seen for what you can do.',
      candidateTitle: 'I’m looking for a job',
      candidateDescription: 'Practise with an AI interviewer',
      employerTitle: 'I’m hiring',
      employerDescription: 'Screen candidates by video',
      staff: 'Staff sign-in',
    },
    phone: {
      title: 'What’s your number?',
      candidate: 'We’ll text you a code. New here? This creates your candidate account.',
      employer: 'We’ll text you a code. New here? This creates your employer account.',
      staff: 'Use the number that your staff account was added with.',
      label: 'Phone number',
      country: 'Country or region',
      submit: 'Send code',
    },
    code: {
      title: 'Enter the code',
      description: 'Sent to {{phone}}.\nIt expires in 10 minutes.',
      label: 'Verification code',
      submit: 'Sign in',
      resend: 'Resend code',
      resendIn: 'Resend in {{time}}',
      resent: 'We sent a new code',
    },
    profile: {
      title: 'What’s your name?',
      candidate:
        'Use your real name. Employers see it only when you apply for a position, share a report or join the talent pool.',
      colleague: 'Your name appears beside your messages and decisions.',
      label: 'Full name',
      required: 'Enter your name',
    },
    operator: {
      title: 'Your tools are on the web',
      message: 'Open the Spotlit console on a computer to manage questions, courses and gifts.',
    },
    language: 'Language',
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'You can sign back in with your phone number.',
      unsentMessage:
        'Some of your work hasn’t been sent yet. It stays on this phone and is sent when you sign back in.',
    },
  },
  zh: {
    welcome: {
      promise: '随时开始面试，让实力被看见。',
      candidateTitle: '我要找工作',
      candidateDescription: '和 AI 面试官练习面试',
      employerTitle: '我要招人',
      employerDescription: '用视频面试筛选人才',
      staff: '平台员工登录',
    },
    phone: {
      title: '输入你的手机号',
      candidate: '首次登录将自动创建求职者账号。',
      employer: '首次登录将自动创建企业账号。',
      staff: '请使用开通员工账号时登记的手机号。',
      label: '手机号',
      country: '国家或地区',
      submit: '获取验证码',
    },
    code: {
      title: '输入验证码',
      description: '已发送至 {{phone}}\n10 分钟内有效',
      label: '验证码',
      submit: '登录',
      resend: '重新发送',
      resendIn: '{{time}} 后可重新发送',
      resent: '新的验证码已发送',
    },
    profile: {
      title: '怎么称呼你？',
      candidate: '请填写真实姓名。只有在你应聘、分享报告或加入人才库后，企业才能看到。',
      colleague: '你的姓名会显示在你发出的消息和操作记录旁。',
      label: '姓名',
      required: '请输入姓名',
    },
    operator: {
      title: '请在电脑上使用运营工具',
      message: '打开聚光面试控制台，\n即可管理题库、课程和礼品。',
    },
    language: '语言',
    signOut: {
      action: '退出登录',
      title: '确定退出登录？',
      message: '之后可以用手机号重新登录。',
      unsentMessage: '你还有内容尚未发送。它们会保留在这部手机上，重新登录后自动发送。',
    },
  },
});
