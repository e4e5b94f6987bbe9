import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { insertOpening } from '../../dev/factories/openings.ts';
import { SAMPLE_FAMILY_PATHS } from '../../dev/temporary-server.ts';
import { composePositions } from '../../src/modules/catalog/composer.ts';
import { readCatalogSource } from '../../src/modules/catalog/source.ts';
import { drawQuestions } from '../../src/modules/interviews/question-selection.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { answerAndFinish, startPractice } from '../support/interviews.ts';
import { server, useTestServer } from '../support/server.ts';

const [{ questions: bank }] = composePositions(readCatalogSource(SAMPLE_FAMILY_PATHS));

const countDistinct = (values) => new Set(values).size;

/** Checks the draws of the given sizes over many random sequences. */
function assertDraws(options, check) {
  const { minCount = 3, maxCount = 15, ...draw } = options;
  const randomValues = fc.infiniteStream(fc.noBias(fc.nat(999)));
  fc.assert(
    fc.property(fc.integer({ min: minCount, max: maxCount }), randomValues, (count, values) => {
      const random = () => values.next().value / 1000;
      check(
        drawQuestions({
          bank,
          count,
          recentInterviews: [],
          askedCompetencies: [],
          random,
          ...draw,
        }),
        count,
      );
    }),
    { numRuns: 40 },
  );
}

describe('the draw', () => {
  test('gives the requested number of different questions', () => {
    assertDraws({}, (drawn, count) => expect(countDistinct(drawn)).toBe(count));
  });

  test('takes at most one question per topic', () => {
    assertDraws({}, (drawn) => {
      const topicIndexes = drawn.flatMap(({ topicIndex }) => topicIndex ?? []);
      expect(countDistinct(topicIndexes)).toBe(topicIndexes.length);
    });
  });

  test('covers five competencies with five questions', () => {
    assertDraws({ minCount: 5, maxCount: 5 }, (drawn) =>
      expect(countDistinct(drawn.map(({ competency }) => competency))).toBe(5),
    );
  });

  test("mixes the position's own questions with its family's", () => {
    assertDraws({}, (drawn) =>
      expect(drawn.map(({ source }) => source)).toEqual(
        expect.arrayContaining(['topic', 'family']),
      ),
    );
  });

  test('keeps to the focus competency', () => {
    assertDraws({ maxCount: 5, focusCompetency: 'teamwork' }, (drawn) =>
      expect(new Set(drawn.map(({ competency }) => competency))).toEqual(new Set(['teamwork'])),
    );
  });

  test('uses the least recently seen questions when the bank runs out', () => {
    const ids = bank.map(({ id }) => id);
    const recentInterviews = [ids.slice(3), [], ids.slice(0, 3)];

    assertDraws({ maxCount: 3, recentInterviews }, (drawn) =>
      expect(drawn.map(({ id }) => id).sort()).toEqual(ids.slice(0, 3).sort()),
    );
  });
});

describe('over HTTP', () => {
  useTestServer();

  async function startOpening(options, candidate?) {
    const { companyId } = await createAdmin();
    const { inviteCode } = await insertOpening(server.dependencies, companyId, options);
    return request(candidate ?? (await createCandidate()))
      .post(`/invites/${inviteCode}/interview`)
      .send({});
  }

  test('no question of the last 3 interviews is repeated', async () => {
    const candidate = await createCandidate();
    const questions = [];
    for (let index = 0; index < 4; index += 1) {
      const interview = await startPractice(candidate, { questionCount: 8 });
      await answerAndFinish(candidate, interview);
      questions.push(...interview.answers.map(({ question }) => question));
    }

    expect(countDistinct(questions)).toBe(32);
  });

  test('with more custom questions than questionCount, the first ones are asked', async () => {
    const customQuestions = ['A?', 'B?', 'C?', 'D?'].map((text) => ({
      text,
      competency: 'teamwork',
    }));

    const { answers } = await getBody(startOpening({ questionCount: 3, customQuestions }));

    expect(answers.map(({ question }) => question)).toEqual(['A?', 'B?', 'C?']);
  });

  test('a closed opening starts no interview', async () => {
    expect((await startOpening({ status: 'closed' })).body.code).toBe('opening_closed');
  });

  test('a Chinese interview has Chinese questions', async () => {
    const { answers } = await startPractice(await createCandidate(), { language: 'zh' });

    expect(answers[0].question).toMatch(/\p{Script=Han}/u);
  });
});
