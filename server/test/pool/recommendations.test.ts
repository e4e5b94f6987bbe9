import { beforeAll, expect, test } from 'vitest';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { createAdmin } from '../support/accounts.ts';
import {
  createPoolCandidate,
  downloadProfile,
  listRecommendations,
  searchPage,
} from '../support/pool.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const DEVELOPERS = { positionId: getPositionId() };
const NURSES = { positionId: getPositionId('icu-nurse') };

let beijingDeveloper;

beforeAll(async () => {
  await createPoolCandidate({ displayName: 'Shanghai developer', score: 90 });
  beijingDeveloper = await createPoolCandidate({
    displayName: 'Beijing developer',
    score: 70,
    cityCode: 'beijing',
  });
  await createPoolCandidate({ displayName: 'Nurse', positionCode: 'icu-nurse', score: 60 });
  await createPoolCandidate({ displayName: 'Partial', transcripts: ['a'.repeat(99), null] });
}, 60_000);

async function listInitials(admin) {
  return (await listRecommendations(admin)).map(({ card }) => card.initial).join('');
}

async function createAdminWithSearches(...queries) {
  const admin = await createAdmin({ downloadQuota: 1 });
  for (const query of queries) await searchPage(admin, query);
  return admin;
}

const listNurseSearches = (count) =>
  Array.from({ length: count }, (_value, index) => ({ ...NURSES, minScore: index + 1 }));

test('recommends nobody to a company with no search and no opening', async () => {
  expect(await listInitials(await createAdmin())).toBe('');
});

test('ranks the closest match above a higher score, and leaves out a partial score', async () => {
  const admin = await createAdminWithSearches({ ...DEVELOPERS, cityCode: 'beijing' });

  expect(await listInitials(admin)).toBe('BS');
});

test('says why each card matches', async () => {
  const admin = await createAdminWithSearches({ ...DEVELOPERS, cityCode: 'beijing', minScore: 80 });

  expect((await listRecommendations(admin)).map(({ reason }) => reason)).toEqual([
    { source: 'search', matchesPosition: true, matchesCity: true, minScore: null },
    { source: 'search', matchesPosition: true, matchesCity: false, minScore: 80 },
  ]);
});

test('uses the open positions until there is a search', async () => {
  const admin = await createAdminWithSearches({});
  await insertOpening(server.dependencies, admin.companyId, { positionCode: 'icu-nurse' });
  await insertOpening(server.dependencies, admin.companyId, { status: 'closed' });

  expect(await listRecommendations(admin)).toMatchObject([
    { card: { initial: 'N' }, reason: { source: 'opening' } },
  ]);
});

test('leaves out a downloaded candidate', async () => {
  const admin = await createAdminWithSearches(DEVELOPERS);

  await downloadProfile(admin, beijingDeveloper);

  expect(await listInitials(admin)).toBe('S');
});

test('forgets a search after 20 newer ones', async () => {
  const admin = await createAdminWithSearches(DEVELOPERS, ...listNurseSearches(20));

  expect(await listInitials(admin)).toBe('N');
});

test('does not count another page as a search', async () => {
  const admin = await createAdmin();
  const { nextCursor } = await searchPage(admin, { ...DEVELOPERS, limit: 1 });
  for (const query of listNurseSearches(19)) await searchPage(admin, query);

  await searchPage(admin, { ...NURSES, cursor: nextCursor });

  expect(await listInitials(admin)).toBe('NSB');
});

test('does not count a refresh as a search', async () => {
  const admin = await createAdminWithSearches(DEVELOPERS, ...Array(25).fill(NURSES));

  expect(await listInitials(admin)).toBe('SBN');
});
