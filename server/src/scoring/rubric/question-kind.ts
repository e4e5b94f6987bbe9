import type { ScoringQuestion } from '../scorer.ts';

/** An `experience` question asks for a past example; a `reasoning` question asks how or why. */
export type QuestionKind = 'experience' | 'reasoning';

const EXPERIENCE_PATTERNS = {
  en: /\b(?:a time|an occasion|tell (?:me|us) about|describe an? |(?:give|share) (?:me |us )?an example of|did you|have you (?:ever|had)|think of a|proud|achievement)/i,
  zh: /经历|[讲说谈举享述](?:讲|说|谈)?(?:一[次个件段]|个)|当时|[碰遇]到过|做过|回想|成绩|成就|最近.*了/,
};

export function getQuestionKind({ text, language }: ScoringQuestion): QuestionKind {
  return EXPERIENCE_PATTERNS[language].test(text) ? 'experience' : 'reasoning';
}

const PRIVATE_LIFE_PATTERNS = {
  en: /\b(?:hobb(?:y|ies)|(?:spare|free) time|outside (?:of )?work|for fun|favou?rite|unwind)\b/i,
  zh: /爱好|业余|闲暇|空闲时|工作之[外余]|最喜欢的/,
};

/** An employer's own question may be about hobbies, which are off topic anywhere else. */
export function asksAboutPrivateLife({ text, language }: ScoringQuestion): boolean {
  return PRIVATE_LIFE_PATTERNS[language].test(text);
}
