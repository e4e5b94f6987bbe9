import type { Language } from '../../domain/language.ts';

interface SuggestionMessages {
  missingSection: Record<'summary' | 'experience' | 'education' | 'skills', string>;
  missingDetails: string;
  endsBeforeStart: string;
  startsInFuture: string;
  endsInFuture: string;
  implausibleYear: string;
  weakVerb(phrase: string): string;
  noMeasurableResult: string;
  missingTerms(positionTitle: string, terms: string[]): string;
}

export const SUGGESTION_MESSAGES: Record<Language, SuggestionMessages> = {
  en: {
    missingSection: {
      summary: 'Add two or three sentences on what you do, for how long, and your best result.',
      experience: 'Add a job or a project. Internships, part-time and volunteer work count.',
      education: 'Add your highest qualification, or the training that prepared you for this work.',
      skills: 'List the tools, certificates and languages that an employer would search for.',
    },
    missingDetails: 'Add two or three lines on what you did here and what came of it.',
    endsBeforeStart: 'This ends before it starts. Check both dates.',
    startsInFuture: 'This starts in the future. Check the start date.',
    endsInFuture: 'This ends in the future. If it is still going on, mark it as current.',
    implausibleYear: 'One of these years looks mistyped. Check both dates.',
    weakVerb: (phrase) =>
      `“${phrase}” does not say what you did. Start with your own action, such as built, led, cut or resolved.`,
    noMeasurableResult: 'Add a number that shows the result: how many, how much or how fast.',
    missingTerms: (positionTitle, terms) =>
      `Employers hiring for ${positionTitle} look for these words. Add those that are true of you: ${terms.join(', ')}.`,
  },
  zh: {
    missingSection: {
      summary: '用两三句话写明你做什么、做了多久、最拿得出手的成绩是什么。',
      experience: '补充一段工作或项目经历，实习、兼职和志愿服务都可以。',
      education: '补充你的最高学历，或与这份工作相关的培训经历。',
      skills: '列出招聘方会搜索的工具、证书和语言能力。',
    },
    missingDetails: '用两三行写写你在这里做了什么、取得了什么结果。',
    endsBeforeStart: '结束时间早于开始时间，请核对日期。',
    startsInFuture: '开始时间晚于今天，请核对日期。',
    endsInFuture: '结束时间晚于今天。如果仍在进行，请选择“至今”。',
    implausibleYear: '年份可能填错了，请核对日期。',
    weakVerb: (phrase) =>
      `“${phrase}”看不出你具体做了什么。换成你的动作，比如搭建、主导、降低、解决。`,
    noMeasurableResult: '加一个能说明结果的数字：做了多少、提升多少、快了多久。',
    missingTerms: (positionTitle, terms) =>
      `招聘${positionTitle}的企业会留意这些词，请补上符合你实际情况的：${terms.join('、')}。`,
  },
};
