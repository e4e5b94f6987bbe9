import { z } from 'zod';
import { readJsonLines } from '../evaluation/json-lines.ts';
import { Competency } from '../src/domain/competency.ts';
import { Language } from '../src/domain/language.ts';
import { shuffleByHash } from '../src/domain/shuffle-by-hash.ts';
import { TextClass } from '../src/scoring/classifier/text-class.ts';
import { getElement } from '../src/scoring/get-element.ts';
import { getQuestionKind, type QuestionKind } from '../src/scoring/rubric/question-kind.ts';
import { extractSignals, type Signals } from '../src/scoring/rubric/signals.ts';

const Prompt = z.object({
  competency: Competency,
  question: z.string(),
  keyTerms: z.array(z.string()),
});
const Answer = Prompt.extend({ language: Language, transcript: z.string(), level: z.int() });
const NonAnswer = z.object({
  language: Language,
  textClass: TextClass,
  transcript: z.string(),
  /** The question that the text was written for, if any. */
  prompt: Prompt.optional(),
});

export interface Example {
  transcript: string;
  classIndex: number;
  /** The class, and for an answer also its level. */
  group: string;
  questionKind: QuestionKind;
  signalsWithKeyTerms: Signals;
  signalsWithoutKeyTerms: Signals;
}

function createExample(
  { transcript, textClass, language }: z.infer<typeof NonAnswer>,
  { competency, question: text, keyTerms }: z.infer<typeof Prompt>,
  group: string = textClass,
): Example {
  const question = { text, language, keyTerms };
  return {
    transcript,
    classIndex: TextClass.options.indexOf(textClass),
    group,
    questionKind: getQuestionKind(question),
    signalsWithKeyTerms: extractSignals(transcript, competency, question),
    signalsWithoutKeyTerms: extractSignals(transcript, competency, { ...question, keyTerms: [] }),
  };
}

/** Returns the training texts of `language`, in a shuffled order that is the same on every run. */
export function readExamples(language: Language): Example[] {
  const readTexts = <Text extends { language: Language }>(schema: z.ZodType<Text>, name: string) =>
    readJsonLines(new URL(name, import.meta.url), schema).filter(
      (text) => text.language === language,
    );
  const answers = readTexts(Answer, 'answers.jsonl');
  const nonAnswers = readTexts(NonAnswer, 'non-answers.jsonl');

  const examples = [
    ...answers.map((answer) =>
      createExample({ ...answer, textClass: 'answer' }, answer, `answer, level ${answer.level}`),
    ),
    // Borrowing the answers' questions keeps the question from giving the class away.
    ...nonAnswers.map((text, index) =>
      createExample(text, text.prompt ?? getElement(answers, index % answers.length)),
    ),
  ];
  return shuffleByHash(examples, ({ transcript }) => transcript);
}
