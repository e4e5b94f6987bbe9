import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { SAMPLE_FAMILY_PATHS } from '../../dev/temporary-server.ts';
import { composePositions } from '../../src/modules/catalog/composer.ts';
import { storePositions } from '../../src/modules/catalog/loader.ts';
import { readCatalogSource } from '../../src/modules/catalog/source.ts';
import { createCandidate, createOperator } from '../support/accounts.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import {
  listAuditActions,
  listItems,
  operator,
  sendPut,
  useOperator,
} from '../support/operator.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const QUESTION = { competency: 'teamwork', text: { en: 'Who brews the tea?', zh: '谁来泡茶？' } };

const sendPosition = (code = randomUUID()) =>
  request(operator)
    .post('/operator/positions')
    .send({
      code,
      title: { en: 'Tea Host', zh: '茶艺师' },
      industry: 'hospitality',
      aliases: [],
      competencies: ['teamwork', 'planning', 'integrity', 'learning', 'communication'],
    });

const sendQuestion = (position, question = QUESTION) =>
  request(operator).post(`/operator/positions/${position.id}/questions`).send(question);

async function findListedPosition({ id }) {
  const positions = await getBody(request(await createCandidate()).get('/positions'));
  return positions.find((position) => position.id === id);
}

test('finds a position by a part of its Chinese title', async () => {
  const position = await getBody(sendPosition());

  expect(await listItems('positions', { search: '茶艺' })).toContainEqual(position);
});

test('refuses a position code that is in use', async () => {
  const { code } = await getBody(sendPosition());

  expect((await sendPosition(code)).body.code).toBe('position_code_taken');
});

test("a retired position leaves the candidates' list", async () => {
  const position = await getBody(sendPosition());
  expect(await findListedPosition(position)).toBeDefined();

  await getBody(sendPut(`positions/${position.id}/retirement`, { isRetired: true }));

  expect(await findListedPosition(position)).toBeUndefined();
});

test('the question count leaves out a retired question', async () => {
  const position = await getBody(sendPosition());
  const question = await getBody(sendQuestion(position));
  await getBody(sendQuestion(position, { ...QUESTION, text: { en: 'Why tea?', zh: '为何？' } }));

  await getBody(sendPut(`questions/${question.id}/retirement`, { isRetired: true }));

  expect((await findListedPosition(position)).questionCount).toBe(1);
});

test('refuses a question that differs from another only in case and spacing', async () => {
  const position = await getBody(sendPosition());
  await getBody(sendQuestion(position));

  const { body } = await sendQuestion(position, {
    ...QUESTION,
    text: { en: 'WHO  brews the tea ?', zh: '谁？' },
  });

  expect(body.code).toBe('bank_question_exists');
});

test('an edited question survives a reload of the bundled catalog', async () => {
  const [bundled] = composePositions(readCatalogSource(SAMPLE_FAMILY_PATHS));
  await getBody(sendPut(`questions/${bundled.questions[0].id}`, QUESTION));

  await storePositions(server.dependencies.db, [{ ...bundled, aliases: ['changed'] }]);

  const matches = await listItems('questions', { positionId: bundled.id, search: 'TEA brews' });
  expect(matches).toMatchObject([QUESTION]);
});

test('paging returns each question of a position once', async () => {
  const [position] = composePositions(readCatalogSource(SAMPLE_FAMILY_PATHS));
  const ids = [];
  let cursor;
  do {
    const query = { positionId: position.id, limit: 7, cursor };
    const page = await getBody(request(operator).get('/operator/questions').query(query));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(ids.sort()).toEqual(position.questions.map(({ id }) => id).sort());
});

test('the audit log has one entry for each change to a question', async () => {
  const { id } = await getBody(sendQuestion(await getBody(sendPosition())));

  await getBody(sendPut(`questions/${id}`, { ...QUESTION, competency: 'planning' }));
  await getBody(sendPut(`questions/${id}/retirement`, { isRetired: true }));
  await getBody(sendPut(`questions/${id}/retirement`, { isRetired: true }));

  expect(await listAuditActions(id)).toEqual([
    'question_created',
    'question_edited',
    'question_retired',
  ]);
});

test("a write reaches another operator's open console", async () => {
  const { changes } = await connectSocket(await createOperator());

  await getBody(sendPosition());

  await vi.waitFor(() => expect(changes).toEqual([{ topic: 'operations' }]));
});
