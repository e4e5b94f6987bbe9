import type { ScoringQuestion } from '../scorer.ts';

export interface QuestionSubject {
  text: string;
  /** `premise` is the situation that the question sets up; `question` is its first request. */
  role: 'premise' | 'question';
}

const MAX_SUBJECT_LENGTH = { en: 140, zh: 50 };

/** Group 1 of the first pattern that matches is the premise. */
const PREMISE_PATTERNS = {
  en: [
    /^(?:can you |could you |please )?(?:tell (?:me|us) about|describe|give (?:me |us )?an example of|think of) ([^.?]+)/i,
    /^(?:when(?! it comes)|before|after|while|faced with|if) ([^,.?]+),/i,
    /^(?!(?:how|what|why|which|walk|talk|explain|take)\b)(?:suppose |imagine )?([^.?]+)\. /i,
  ],
  zh: [
    /^请?你?[讲说谈举](?:[讲说谈]|一[次个件段下])(?:一[次个件段])?(.{4,}?)(?:的(?:经历|例子)|[，。？]|$)/,
    /^(?:如果|假如|假设|要是|一旦|遇到|面对)?([^？。]{4,}?)(?:的情况|的时候|的过程中|时|之前|之后)?[，。][^，。？]*(?:怎|如何|什么|哪)/,
  ],
};

/** Extracts the part of a question that the outline and the advice can refer to. */
export function findQuestionSubject({ text, language }: ScoringQuestion): QuestionSubject {
  const questionText = text.trim();
  const premise = PREMISE_PATTERNS[language]
    .map((pattern) => pattern.exec(questionText)?.[1])
    .find((match) => match !== undefined);
  const subject = premise ?? questionText.replace(/(?:[?？。]|\.(?: |$)).*/s, '');
  const maxLength = MAX_SUBJECT_LENGTH[language];
  return {
    text: subject.length > maxLength ? `${[...subject].slice(0, maxLength).join('')}…` : subject,
    role: premise === undefined ? 'question' : 'premise',
  };
}
