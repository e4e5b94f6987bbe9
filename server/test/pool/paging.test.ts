import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { seedPoolCards } from '../../bench/seeds/pool.ts';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { rankCards } from '../../src/modules/pool/ranking.ts';
import { getExperienceBand } from '../../src/modules/pool/search-keys.ts';
import { poolCards } from '../../src/modules/pool/tables.ts';
import { createAdmin } from '../support/accounts.ts';
import { listRecommendations, searchPage } from '../support/pool.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const chooseOptional = (...values) =>
  fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });

const INTEREST = {
  positionId: chooseOptional(
    getPositionId('advertising-sales-representative'),
    getPositionId('backend-developer'),
  ),
  cityCode: chooseOptional('beijing', 'shanghai', 'wuxi'),
  minScore: chooseOptional(40, 70),
};

let cards;

beforeAll(async () => {
  await seedPoolCards(server.dependencies, 3000);
  cards = await server.dependencies.db.select().from(poolCards);
  cards.sort((left, right) => right.rank - left.rank || right.id.localeCompare(left.id));
}, 60_000);

function isMatch(card, { keyword, positionId, cityCode, experience, minScore }) {
  return (
    (!keyword || card.skills.includes(keyword)) &&
    (!positionId || card.positionId === positionId) &&
    (!cityCode || card.cityCode === cityCode) &&
    (!experience || getExperienceBand(card.experienceYears) === experience) &&
    (!minScore || card.rank >= minScore)
  );
}

async function readPages(admin, query, maxPageCount) {
  const cardIds = [];
  let cursor;
  for (let index = 0; index < maxPageCount && cursor !== null; index += 1) {
    const page = await searchPage(admin, { ...query, cursor });
    cardIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return cardIds;
}

test('pages through the same cards as a full scan, for frequent and rare matches', async () => {
  const admin = await createAdmin();
  const filters = fc.record({
    ...INTEREST,
    keyword: chooseOptional('沟通', '英语', 'Kafka', '日语'),
    experience: chooseOptional('0', '6-9'),
  });

  await fc.assert(
    fc.asyncProperty(filters, async (query) => {
      const expectedIds = cards.filter((card) => isMatch(card, query)).map(({ id }) => id);

      expect(await readPages(admin, { ...query, limit: 7 }, 6)).toEqual(expectedIds.slice(0, 42));
    }),
    { numRuns: 60 },
  );
}, 90_000);

test('recommends the same cards as ranking the whole pool', async () => {
  const interest = fc.record(INTEREST).filter((values) => Object.values(values).some(Boolean));
  const searches = fc.uniqueArray(interest, {
    minLength: 1,
    maxLength: 5,
    selector: JSON.stringify,
  });
  const completeCards = cards.filter(({ rank }) => rank >= 0);

  await fc.assert(
    fc.asyncProperty(searches, async (queries) => {
      const admin = await createAdmin();
      for (const query of queries) await searchPage(admin, query);
      const expectedIds = rankCards(completeCards, queries).map(({ id }) => id);

      const recommendations = await listRecommendations(admin);

      expect(recommendations.map(({ card }) => card.id)).toEqual(expectedIds.slice(0, 10));
    }),
    { numRuns: 40 },
  );
}, 90_000);
