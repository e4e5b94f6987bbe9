import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const coaching = defineTranslations({
  en: {
    change: { up: 'Up {{amount}}', down: 'Down {{amount}}', none: 'No change' },
    comparison: {
      title: 'Since last time',
      previous: '{{score}} on {{date}}',
      partial: 'A partial score can’t be compared overall',
    },
    next: { title: 'What to do next', again: 'Practise again', share: 'Get noticed' },
    focus: {
      eyebrow: 'Your biggest opportunity',
      message: 'You’re at {{score}} out of 100. Work on it with a round of {{position}} questions.',
      action: 'Practise this skill',
    },
    progress: {
      title: 'Progress',
      hint: 'Trends by competency',
      overall: 'Overall score',
      latest: 'Latest interview',
      range: 'From {{first}} to {{last}}',
      singleResult: 'One result so far',
      noTrend: 'Take another interview to see a trend.',
      overallHint: 'over {{total}} scored interviews',
      competencies: 'By competency',
      competenciesHint: 'Weakest first. A ring shows the average of your last three results.',
      chartLabel: '{{name}}, oldest to newest: {{scores}}',
      emptyTitle: 'Your progress starts here',
      emptyMessage: 'After a scored interview, this page tracks each competency for you.',
    },
    scoring: {
      title: 'How scoring works',
      heading: 'Every point has a reason',
      intro:
        'Only the words of an answer are scored: never face, voice, accent, pace or filler words. Praise always comes with a quote.',
      criteriaTitle: 'What we look for',
      criteria: {
        relevance: 'It answers the question that was asked.',
        structure: 'Situation, action and result, or clear reasoning.',
        specifics: 'Real details: numbers, tools and steps.',
        ownership: 'It is clear what you did yourself.',
        competency: 'It shows the competency that the question tests.',
      },
      totalTitle: 'How it adds up',
      total: {
        answer:
          'Each answer scores 0 to 100. Under 5 seconds scores 0; with no transcript, it is left out.',
        competency: 'A competency’s score is the average of its answers.',
        overall: 'The overall score is the average of the competency scores.',
      },
      limits:
        'Scores are automatic and can be wrong, especially when speech is misheard. Only a person shortlists or rejects, and applicants can ask for a human review.',
      competenciesTitle: 'The competencies',
      level: 'Level {{level}} · {{min}}–{{max}}',
      advice: 'How to improve',
    },
  },
  zh: {
    change: { up: '提高 {{amount}}', down: '下降 {{amount}}', none: '持平' },
    comparison: {
      title: '与上次相比',
      previous: '{{date}}得分 {{score}}',
      partial: '有未评分的题目，总分不作比较',
    },
    next: { title: '接下来', again: '再练一次这个岗位', share: '让企业看到你' },
    focus: {
      eyebrow: '最值得提升',
      message: '目前 {{score}} 分。用{{position}}的题目做一轮专项练习吧。',
      action: '开始专项练习',
    },
    progress: {
      title: '成长记录',
      hint: '查看各项能力的变化',
      overall: '总分',
      latest: '最近一场',
      range: '从 {{first}} 到 {{last}}',
      singleResult: '目前只有一次成绩',
      noTrend: '再完成一场面试，就能看到趋势。',
      overallHint: '最近 {{total}} 场完整面试',
      competencies: '各项能力',
      competenciesHint: '从弱到强排列，圆环是最近三次的平均分。',
      chartLabel: '{{name}}，从早到晚依次为：{{scores}}',
      emptyTitle: '进步从这里开始',
      emptyMessage: '完成一场有评分的面试后，这里会记录你每项能力的变化。',
    },
    scoring: {
      title: '评分说明',
      heading: '每一分都有依据',
      intro: '我们只根据回答的文字评分，不看长相、声音、口音、语速和口头禅。每一条肯定都附有原话。',
      criteriaTitle: '看哪些方面',
      criteria: {
        relevance: '回答的正是所问的问题。',
        structure: '讲清背景、行动和结果，或推理清楚。',
        specifics: '有真实的细节：数字、工具和步骤。',
        ownership: '说清楚你本人做了什么。',
        competency: '体现出这道题要考察的能力。',
      },
      totalTitle: '如何计算',
      total: {
        answer: '每道回答得 0 到 100 分。不足 5 秒记 0 分；没有文字稿则不计入。',
        competency: '某项能力的得分，是对应各题得分的平均值。',
        overall: '总分是各项能力得分的平均值。',
      },
      limits:
        '评分由系统自动完成，可能有误，语音识别不准时尤其如此。是否入围只由人来决定，应聘者可以申请人工复核。',
      competenciesTitle: '能力模型',
      level: '{{level}} 级 · {{min}}–{{max}} 分',
      advice: '如何提升',
    },
  },
});
