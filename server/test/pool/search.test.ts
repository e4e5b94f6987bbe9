import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { runCronTask } from '../../dev/jobs.ts';
import { positions } from '../../src/modules/catalog/tables.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { request } from '../support/client.ts';
import { createPoolCandidate, searchCards } from '../support/pool.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

let admin;
let developer;

beforeAll(async () => {
  admin = await createAdmin();
  developer = await createPoolCandidate({
    displayName: 'Developer 欧阳',
    score: 85,
    headline: '擅长高并发支付系统',
    skills: ['C++', 'Node.js'],
  });
  await createPoolCandidate({
    displayName: 'Nurse Oyelaran',
    score: 60,
    positionCode: 'icu-nurse',
    cityCode: '北京市',
    experienceYears: 12,
    headline: 'Calm on night shifts',
    skills: ['急救'],
  });
  await createPoolCandidate({
    displayName: 'Partial',
    transcripts: ['a'.repeat(99), null],
    cityCode: 'beijing',
    experienceYears: 0,
    headline: '',
    skills: ['C#'],
  });
}, 60_000);

/** The initials of the results: D for the developer, N for the nurse, P for the partial score. */
async function searchInitials(query) {
  return (await searchCards(admin, query)).map(({ initial }) => initial).join('');
}

test('sorts by score, with a partial score last', async () => {
  expect(await searchInitials({})).toBe('DNP');
});

test.each([
  [{ positionId: getPositionId('icu-nurse') }, 'N'],
  [{ experience: '10+' }, 'N'],
  [{ experience: '0' }, 'P'],
  [{ minScore: 60 }, 'DN'],
  [{ minScore: 61 }, 'D'],
  [{ positionId: getPositionId(), cityCode: 'beijing' }, 'P'],
  [{ keyword: 'backend', cityCode: 'shanghai', experience: '3-5', minScore: 85 }, 'D'],
])('filters by %j', async (query, expectedInitials) => {
  expect(await searchInitials(query)).toBe(expectedInitials);
});

test('leaves a partial score out of any minimum-score filter', async () => {
  expect(await searchInitials({ minScore: 0 })).toBe('DN');
});

test.each(['北京', '北京市', 'Beijing', 'beijing'])('reads %s as one city', async (cityCode) => {
  expect(await searchInitials({ cityCode })).toBe('NP');
});

test.each([
  ['NURSING', 'N'],
  ['护士', 'N'],
  ['night shift', 'N'],
  ['急救', 'N'],
  ['救', 'N'],
  ['支付', 'D'],
  ['后端工程师', 'DP'],
  ['c++', 'D'],
  ['Ｃ＃', 'P'],
  ['node.js 高并发', 'D'],
  ['护士 支付', ''],
  ["'&|!:*", ''],
])('matches the keyword %s', async (keyword, expectedInitials) => {
  expect(await searchInitials({ keyword })).toBe(expectedInitials);
});

test('never matches a name or a phone number', async () => {
  for (const keyword of ['Oyelaran', '欧阳', developer.phone, developer.phone.slice(3)]) {
    expect(await searchInitials({ keyword })).toBe('');
  }
});

test("matches a position's new alias after the nightly reindex", async () => {
  await server.dependencies.db
    .update(positions)
    .set({ aliases: ['intensivist'] })
    .where(eq(positions.id, getPositionId('icu-nurse')));

  await runCronTask(server.dependencies, 'reindex_pool_cards');

  expect(await searchInitials({ keyword: 'intensivist' })).toBe('N');
});

test.each([{ cityCode: 'Atlantis' }, { cursor: 'bm9wZQ' }, { minScore: 101 }, { keyword: 'a\0' }])(
  'gives a 400 for %j',
  async (query) => {
    expect((await request(admin).get('/pool/cards').query(query)).status).toBe(400);
  },
);

test('is closed to candidates', async () => {
  expect((await request(await createCandidate()).get('/pool/cards')).status).toBe(403);
});
