import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const services = defineTranslations({
  en: {
    title: 'Services',
    intro: 'Hand the hard parts to our HR experts',
    introDescription: 'Order here, follow each step, and get the report in the app.',
    background_check: {
      summary: 'Verify a candidate for a key or sensitive position, with their consent.',
      price: 'From {{amount}}',
    },
    outsourcing: {
      summary: 'We post your position on other platforms and find candidates for you.',
      price: '{{amount}} per hire',
    },
    checkDescriptions: {
      identity: 'Name and ID number',
      education: 'Degrees, schools and dates',
      employment: 'Employers, titles and dates',
      court_records: 'Public judgments and enforcement',
    },
    check: {
      candidateHint: 'An applicant, or a candidate you downloaded.',
      search: 'Search by name',
      noCandidatesTitle: 'No candidates to check yet',
      noCandidates:
        'People appear here once they start an interview for you, or you download them from the talent pool.',
      source: {
        applicant: 'Applicant',
        download: 'Downloaded',
      },
      chooseCandidate: 'Choose a candidate',
      chooseChecks: 'Choose at least one check',
      consentTitle: 'Consent comes first',
      consentMessage:
        'The candidate has 7 days to answer in the app. You order and pay only after they agree.',
      request: 'Request consent',
    },
    choosePosition: 'Choose a position',
    recruiting: {
      channels: 'Target channels',
      chooseChannels: 'Choose at least one channel',
      requirements: 'Requirements (optional)',
      placeholder: 'City, salary range, must-have experience…',
    },
    consents: {
      receivedTitle: 'Background checks',
      sentTitle: 'Consent requests',
      emptyTitle: 'No requests',
      receivedEmpty: 'A company can check your background only after you agree here.',
      sentEmpty: 'A background check starts with a request for the candidate’s consent.',
      start: 'Start a background check',
    },
    consent: {
      title: 'Consent request',
      forPosition: 'Background check for the {{position}} position',
      unverified: 'Spotlit hasn’t verified this company. Agree only if you know who they are.',
      scope: 'What is checked',
      termsTitle: 'What you agree to',
      terms: {
        sharing:
          'A Spotlit HR expert gets your name and phone number, runs only these checks, and gives the report to this company alone.',
        scope:
          'Your consent covers one order. If that order expires unpaid, the company may place the same one again until {{date}}.',
        revoking:
          'You can withdraw at any time. An unfinished check stops, and a finished report can no longer be opened in Spotlit. Copies that the company already saved can’t be recalled.',
      },
      answerBy: 'Answer by {{date}}',
      answeredOn: 'Answered {{date}}',
      grant: 'I agree',
      decline: 'Decline',
      declineTitle: 'Decline this check?',
      declineMessage: 'The company will be told, and nothing will be checked.',
      revoke: 'Withdraw consent',
      revokeTitle: 'Withdraw your consent?',
      revokeMessage:
        'The company will be told. The check stops and its report is withheld. This can’t be undone.',
      revokeConfirm: 'Withdraw',
    },
    sent: {
      pending:
        'We’ve asked the candidate. They can answer until {{date}}, and we’ll tell you when they do.',
      granted: 'The candidate agreed. Place the order by {{date}}.',
      ordered: 'The candidate agreed, and the order was placed.',
      declined: 'The candidate declined, so no check can be ordered.',
      revoked: 'The candidate withdrew their consent.',
      expired: 'The 7 days ended before an order was placed.',
      submit: 'Submit order',
      viewOrder: 'View order',
      askAgain: 'Send a new request',
    },
  },
  zh: {
    title: '增值服务',
    intro: '把难题交给 HR 专家',
    introDescription: '在线下单，随时查看进度和报告。',
    background_check: {
      summary: '经候选人授权，为关键或敏感岗位核实背景。',
      price: '{{amount}} 起',
    },
    outsourcing: {
      summary: '我们在其他平台发布职位，并为你寻访候选人。',
      price: '每人 {{amount}}',
    },
    checkDescriptions: {
      identity: '姓名与身份证号是否一致',
      education: '学历、院校与就读时间',
      employment: '曾任职单位、职位与时间',
      court_records: '公开的裁判与执行记录',
    },
    check: {
      candidateHint: '可选择应聘者或已下载的候选人。',
      search: '搜索姓名',
      noCandidatesTitle: '还没有可调查的候选人',
      noCandidates: '候选人开始面试，或你从人才库下载后，会显示在这里。',
      source: {
        applicant: '应聘者',
        download: '已下载',
      },
      chooseCandidate: '请选择候选人',
      chooseChecks: '请至少选择一项',
      consentTitle: '先授权，再付款',
      consentMessage: '候选人可在 7 天内在应用中答复，同意后你再下单付款。',
      request: '请求授权',
    },
    choosePosition: '请选择岗位',
    recruiting: {
      channels: '目标渠道',
      chooseChannels: '请至少选择一个渠道',
      requirements: '招聘要求（选填）',
      placeholder: '工作城市、薪资范围、必备经验……',
    },
    consents: {
      receivedTitle: '背景调查授权',
      sentTitle: '授权请求',
      emptyTitle: '暂无请求',
      receivedEmpty: '未经你同意，任何企业都不能对你进行背景调查。',
      sentEmpty: '背景调查从向候选人请求授权开始。',
      start: '发起背景调查',
    },
    consent: {
      title: '授权请求',
      forPosition: '背景调查 · {{position}}',
      unverified: '该企业未认证，请核实后再同意。',
      scope: '调查范围',
      termsTitle: '授权说明',
      terms: {
        sharing: '聚光面试的 HR 专家将获得你的姓名和手机号，仅核查以上项目，报告只提供给该企业。',
        scope:
          '本次授权仅适用于一个订单。若订单超时未付款，该企业可在 {{date}} 前就相同项目重新下单。',
        revoking:
          '你可以随时撤回授权。未完成的调查将终止，已交付的报告将无法在应用内打开，但企业已保存的副本无法收回。',
      },
      answerBy: '请在 {{date}} 前答复',
      answeredOn: '答复于 {{date}}',
      grant: '同意授权',
      decline: '拒绝',
      declineTitle: '拒绝这次背景调查？',
      declineMessage: '我们会告知该企业，不会进行任何调查。',
      revoke: '撤回授权',
      revokeTitle: '撤回授权？',
      revokeMessage: '我们会告知该企业。调查将终止，报告也将停止提供，此操作无法撤销。',
      revokeConfirm: '撤回',
    },
    sent: {
      pending: '已向候选人发出请求，对方可在 {{date}} 前答复，答复后会通知你。',
      granted: '候选人已同意，请在 {{date}} 前下单。',
      ordered: '候选人已同意，订单已提交。',
      declined: '候选人已拒绝，无法下单。',
      revoked: '候选人已撤回授权。',
      expired: '7 天内未完成下单，请求已过期。',
      submit: '提交订单',
      viewOrder: '查看订单',
      askAgain: '重新请求授权',
    },
  },
});
