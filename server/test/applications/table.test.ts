import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { insertApplicants } from '../../dev/factories/applicants.ts';
import { ApplicationSort } from '../../src/modules/applications/schemas.ts';
import { applications } from '../../src/modules/applications/tables.ts';
import { createCandidate } from '../support/accounts.ts';
import {
  addApplicant,
  createHiring,
  postDecision,
  listApplications,
  listNames,
  requestReview,
} from '../support/applications.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

describe('an opening with four reports', () => {
  let hiring, top, middle, partial;

  beforeAll(async () => {
    hiring = await createHiring();
    middle = await addApplicant(hiring, {
      displayName: '王小明',
      score: 60,
      phone: '+8613800138000',
    });
    partial = await addApplicant(hiring, { displayName: 'Partial', score: 95, isPartial: true });
    top = await addApplicant(hiring, { displayName: "Anna O'Neil", score: 80, source: 'typed' });
    const low = await addApplicant(hiring, { displayName: 'Low', score: 20 });
    await getBody(postDecision(hiring.admin, low, 'rejected'));
    await getBody(requestReview(middle));
  });

  test.each([
    ['highest_score', ["Anna O'Neil", '王小明', 'Low', 'Partial']],
    ['lowest_score', ['Low', '王小明', "Anna O'Neil", 'Partial']],
    ['newest', ['Low', "Anna O'Neil", 'Partial', '王小明']],
    ['oldest', ['王小明', 'Partial', "Anna O'Neil", 'Low']],
  ])('sorts by %s', async (sort, expectedNames) => {
    expect(await listNames(hiring, { sort })).toEqual(expectedNames);
  });

  test.each(ApplicationSort.options)(
    'leaves a partial score out of minScore, sorted by %s',
    async (sort) => {
      const names = await listNames(hiring, { sort, minScore: 60 });

      expect(names.toSorted()).toEqual(["Anna O'Neil", '王小明']);
    },
  );

  test('filters by status', async () => {
    expect(await listNames(hiring, { status: 'rejected' })).toEqual(['Low']);
  });

  test('filters by pending human review', async () => {
    expect(await listNames(hiring, { humanReview: 'pending' })).toEqual(['王小明']);
  });

  test.each([
    ['小明', '王小明'],
    ['138 0013 8000', '王小明'],
    ['+86 138-0013', '王小明'],
    ['8000', '王小明'],
    ['ANN', "Anna O'Neil"],
    ["o'n anna", "Anna O'Neil"],
  ])('finds %s', async (search, expectedName) => {
    expect(await listNames(hiring, { search })).toEqual([expectedName]);
  });

  test('accepts any search text', async () => {
    const unit = fc.constantFrom(..."'\\:*&|!()<->% 王a1，");
    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (search) => {
        expect(await listApplications(hiring, { search })).toBeInstanceOf(Array);
      }),
    );
  });

  test('says how many answers were scored and typed', async () => {
    const rows = await listApplications(hiring);

    expect(rows[0].score).toMatchObject({ overall: 80, typedCount: 3 });
    expect(rows[3].score).toMatchObject({ overall: 95, scoredCount: 2, answerCount: 3 });
  });

  test('counts the applications', async () => {
    const overview = await getBody(
      request(hiring.admin).get(`/openings/${hiring.opening.id}/applications/overview`),
    );

    expect(overview).toMatchObject({ totalCount: 4, pendingReviewCount: 1 });
    expect(overview.statusCounts).toContainEqual({ status: 'completed', count: 3 });
  });

  test('lists undecided reports as new, newest first', async () => {
    const { items } = await getBody(request(hiring.admin).get('/new-reports'));

    expect(items.map(({ id }) => id)).toEqual([top.id, partial.id, middle.id]);
  });

  const getNext = (application, query) =>
    getBody(request(hiring.admin).get(`/applications/${application.id}/next`).query(query));

  test('the next candidate follows the filter', async () => {
    expect(await getNext(middle, { status: 'completed' })).toEqual({ applicationId: partial.id });
  });

  test('the last candidate has no next one', async () => {
    expect(await getNext(top, { sort: 'oldest', status: 'completed' })).toEqual({
      applicationId: null,
    });
  });
});

test.each(ApplicationSort.options)('pages through every row once, sorted by %s', async (sort) => {
  const { admin, opening } = await createHiring();
  await insertApplicants(server.dependencies, opening, 130);
  const ids = [];

  let cursor;
  do {
    const page = await getBody(
      request(admin).get(`/openings/${opening.id}/applications`).query({ sort, cursor }),
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  expect([ids.length, new Set(ids).size]).toEqual([130, 130]);
});

test('refuses a cursor of another sort order', async () => {
  const { admin, opening } = await createHiring();
  await insertApplicants(server.dependencies, opening, 30);
  const path = `/openings/${opening.id}/applications`;
  const { nextCursor } = await getBody(request(admin).get(path));

  await request(admin).get(path).query({ sort: 'newest', cursor: nextCursor }).expect(400);
});

test("an invitation does not reveal the name of the number's owner", async () => {
  const hiring = await createHiring();
  const { phone } = await createCandidate({ displayName: 'Lin Yue' });
  await server.dependencies.db.insert(applications).values({
    openingId: hiring.opening.id,
    companyId: hiring.admin.companyId,
    invitedPhone: phone,
    progress: 'invited',
    updatedAt: new Date(),
  });

  expect(await listApplications(hiring)).toMatchObject([{ name: null, phone, score: null }]);
});

test('tells the company at once that a report has arrived', async () => {
  const hiring = await createHiring();
  const { changes } = await connectSocket(hiring.admin);

  const { id } = await addApplicant(hiring);

  await vi.waitFor(() => expect(changes).toContainEqual({ topic: 'applications', id }));
});
