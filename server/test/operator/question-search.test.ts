import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { runCronTask } from '../../dev/jobs.ts';
import { buildSearchKeysCondition } from '../../src/modules/catalog/question-search.ts';
import { getBody, request } from '../support/client.ts';
import { listItems, operator, useOperator } from '../support/operator.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const QUESTION = {
  competency: 'teamwork',
  text: { en: 'Who brews the (Oolong) tea at the café?', zh: '谁来泡 Puer 茶？' },
};

const createIndex = () => runCronTask(server.dependencies, 'create_question_search_index');

beforeAll(async () => {
  const path = `/operator/positions/${getPositionId()}/questions`;
  await getBody(request(operator).post(path).send(QUESTION));
});

function defineSearchTests() {
  test.each(['OOLONG', 'ool', 'tea brew', 'café', 'puer', '来泡', 'at oolong 茶'])(
    'finds a question of any position by "%s"',
    async (search) => {
      expect(await listItems('questions', { search })).toMatchObject([QUESTION]);
    },
  );

  test.each(['oolite', '泡来'])('finds nothing for "%s"', async (search) => {
    expect(await listItems('questions', { search })).toEqual([]);
  });
}

describe('before the index exists', defineSearchTests);

describe('with the index', () => {
  beforeAll(createIndex);

  defineSearchTests();

  test('a rare word is looked up in the index', async () => {
    const { rows } = await server.dependencies.db.execute(
      sql`explain select from questions where ${buildSearchKeysCondition('oolong')}`,
    );

    expect(JSON.stringify(rows)).toContain('questions_search_index');
  });

  test('running the task again succeeds', async () => {
    await expect(createIndex()).resolves.toBeUndefined();
  });
});

test('finds the middle of a word within one position', async () => {
  const query = { positionId: getPositionId(), search: 'olong' };

  expect(await listItems('questions', query)).toMatchObject([QUESTION]);
});
