import { defineTranslations } from '../defineTranslations';

export const reports = defineTranslations({
  en: {
    errors: {},
    labels: {
      criterion: {
        relevance: 'Relevance',
        structure: 'Structure',
        specifics: 'Specifics',
        ownership: 'Ownership',
        competency: 'Skill shown',
      },
      scoreNote: {
        partial: 'Scored {{count}} of {{total}}',
        typed_one: '{{count}} typed answer',
        typed_other: '{{count}} typed answers',
        flagged: '{{count}} flagged',
      },
      answerNote: {
        unscored: 'No transcript',
        typed: 'Typed',
        too_short: 'Flagged: under 5 seconds',
        implausible_pace: 'Flagged: too many words',
      },
    },
  },
  zh: {
    errors: {},
    labels: {
      criterion: {
        relevance: '切题',
        structure: '条理',
        specifics: '细节',
        ownership: '个人贡献',
        competency: '能力体现',
      },
      scoreNote: {
        partial: '已评 {{count}}/{{total}} 题',
        typed_other: '{{count}} 题手动输入',
        flagged: '{{count}} 题被标记',
      },
      answerNote: {
        unscored: '无文字稿',
        typed: '手动输入',
        too_short: '已标记：不足 5 秒',
        implausible_pace: '已标记：字数异常',
      },
    },
  },
});
