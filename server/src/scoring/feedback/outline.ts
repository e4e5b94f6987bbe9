import type { FeedbackContext } from './feedback-context.ts';
import { formatMessage, formatTerms, loadMessages } from './messages.ts';
import { findQuestionSubject } from './question-subject.ts';

const MAX_SUGGESTED_TERMS = 3;

/** Lists the points of a strong answer, with key terms that the question does not already state. */
export function buildOutline({ question, definition, answer }: FeedbackContext): string[] {
  const { language } = question;
  const { outline } = loadMessages();
  const subject = findQuestionSubject(question);
  const terms = question.keyTerms
    .filter((term) => term.trim() && !question.text.toLowerCase().includes(term.toLowerCase()))
    .slice(0, MAX_SUGGESTED_TERMS);

  const kind = answer.questionKind;
  const premiseOpening = kind === 'experience' ? outline.experienceOpening : outline.premiseOpening;
  const steps = [
    subject.role === 'premise' ? premiseOpening : outline.questionOpening,
    outline[`${kind}Actions`],
    ...(terms.length > 0 ? [outline.keyTerms] : []),
    definition.outlineStep,
    outline[`${kind}Closing`],
  ];
  const values = { subject: subject.text, terms: formatTerms(terms, language) };
  return steps.map((step) => formatMessage(step, language, values));
}
