import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { SAMPLE_FAMILY_PATHS } from '../../dev/temporary-server.ts';
import { composePositions } from '../../src/modules/catalog/composer.ts';
import { storePositions } from '../../src/modules/catalog/loader.ts';
import { readCatalogSource } from '../../src/modules/catalog/source.ts';
import { positions, questions } from '../../src/modules/catalog/tables.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const composed = [...composePositions(readCatalogSource(SAMPLE_FAMILY_PATHS))];
const storeList = (list) => storePositions(server.dependencies.db, list);
const replacePosition = (index, changes) =>
  composed.with(index, { ...composed[index], ...changes });

async function getRow(table, id) {
  const [row] = await server.dependencies.db.select().from(table).where(eq(table.id, id));
  return row;
}

function editRow(table, id, changes) {
  return server.dependencies.db
    .update(table)
    .set({ ...changes, isEdited: true })
    .where(eq(table.id, id));
}

beforeEach(() => storeList(composed));

test('a position has the same id in every installation', () => {
  expect(composed[0]).toMatchObject({
    code: 'backend-developer',
    id: '84adbee8-f70d-87d4-89b3-d89a4b5afca0',
  });
});

test('reloading a changed position adds no question', async () => {
  const questionCount = await server.dependencies.db.$count(questions);

  await storeList(replacePosition(0, { aliases: ['server engineer'] }));

  expect(await server.dependencies.db.$count(questions)).toBe(questionCount);
});

test('a question that left the files is retired', async () => {
  const [removed, ...remaining] = composed[1].questions;

  await storeList(replacePosition(1, { questions: remaining }));

  expect((await getRow(questions, removed.id)).isRetired).toBe(true);
});

test('a position that left the files is retired', async () => {
  await storeList(composed.slice(1));

  expect((await getRow(positions, composed[0].id)).isRetired).toBe(true);
});

test('a position that returns to the files is restored', async () => {
  await storeList(composed.slice(1));

  await storeList(composed);

  expect(await getRow(positions, composed[0].id)).toMatchObject({
    isRetired: false,
    questionCount: 100,
  });
});

test("keeps an operator's edit of a position", async () => {
  await editRow(positions, composed[2].id, { aliases: ['edited'] });

  await storeList(replacePosition(2, { aliases: ['from the file'] }));

  expect((await getRow(positions, composed[2].id)).aliases).toEqual(['edited']);
});

test('a question that an operator retired stays retired', async () => {
  const { id } = composed[3].questions[0];
  await editRow(questions, id, { isRetired: true });

  await storeList(replacePosition(3, { aliases: ['from the file'] }));

  expect((await getRow(questions, id)).isRetired).toBe(true);
});
