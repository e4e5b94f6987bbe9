import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertOpening } from '../../dev/factories/openings.ts';
import {
  eraseApplicationsData,
  exportApplicationsData,
} from '../../src/modules/applications/personal-data.ts';
import { applications } from '../../src/modules/applications/tables.ts';
import { createRecruiter } from '../support/accounts.ts';
import {
  addApplicant,
  createHiring,
  getApplication,
  listApplications,
  putRating,
  requestReview,
  withdrawApplication,
} from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

let hiring, admin, application, notesPath;

beforeEach(async () => {
  hiring = await createHiring();
  admin = hiring.admin;
  application = await addApplicant(hiring, { displayName: 'Lin Yue' });
  notesPath = `/applications/${application.id}/notes`;
});

async function addNote(id = randomUUID()) {
  await getBody(request(admin).post(notesPath).send({ id, text: 'Lin explains clearly.' }));
  return id;
}

const listNotes = async (account) => (await getBody(request(account).get(notesPath))).items;

async function listNotificationTitles(account) {
  const { items } = await getBody(request(account).get('/notifications'));
  return items.map(({ title }) => title.en);
}

describe('notes', () => {
  test('a colleague reads a note', async () => {
    await addNote();

    expect(await listNotes(await createRecruiter(admin))).toMatchObject([
      { text: 'Lin explains clearly.', author: { displayName: 'Zhao Min' }, isOwn: false },
    ]);
  });

  test('a repeated request adds one note', async () => {
    await addNote(await addNote());

    expect(await listNotes(admin)).toHaveLength(1);
  });

  test('the author deletes a note', async () => {
    await request(admin)
      .delete(`${notesPath}/${await addNote()}`)
      .expect(204);

    expect(await listNotes(admin)).toEqual([]);
  });

  test('a colleague cannot delete a note', async () => {
    const noteId = await addNote();

    await request(await createRecruiter(admin))
      .delete(`${notesPath}/${noteId}`)
      .expect(403);
  });

  test('the candidate cannot read notes', async () => {
    await request(application.candidate).get(notesPath).expect(403);
  });
});

describe('ratings', () => {
  test("the team rating is the mean of each reviewer's latest rating", async () => {
    await getBody(putRating(admin, application, 1));
    await getBody(putRating(admin, application, 5));
    await getBody(putRating(await createRecruiter(admin), application, 4));

    expect(await getApplication(admin, application)).toMatchObject({
      humanRating: 4.5,
      ownRating: 5,
    });
  });

  test('removing the only rating leaves none', async () => {
    await getBody(putRating(admin, application, 3));

    await getBody(putRating(admin, application, null));

    expect((await getApplication(admin, application)).humanRating).toBeNull();
  });

  test('the candidate receives no rating', async () => {
    await getBody(putRating(admin, application, 3));

    const { text } = await request(application.candidate).get('/me/applications');

    expect(text).not.toMatch(/rating/i);
  });
});

describe('human review', () => {
  test('a request flags the application with its reason', async () => {
    await getBody(requestReview(application, 'The transcript is wrong.'));

    expect(await getApplication(admin, application)).toMatchObject({
      isReviewPending: true,
      reviewReason: 'The transcript is wrong.',
    });
  });

  test('two requests notify the team once', async () => {
    await Promise.all([getBody(requestReview(application)), getBody(requestReview(application))]);

    expect(await listNotificationTitles(admin)).toEqual(['Human review requested']);
  });

  test('a rating answers the request and tells the candidate', async () => {
    await getBody(requestReview(application));

    await getBody(putRating(admin, application, 4));

    expect((await getApplication(admin, application)).isReviewPending).toBe(false);
    expect(await listNotificationTitles(application.candidate)).toContain(
      'A person reviewed your interview',
    );
  });

  test("a candidate cannot ask for another's application", async () => {
    const { candidate } = await addApplicant(hiring);

    await requestReview({ id: application.id, candidate }).expect(404);
  });
});

describe('withdrawal', () => {
  test('leaves a row without name, phone, score or review', async () => {
    await getBody(putRating(admin, application, 4));
    await getBody(requestReview(application, 'I am Lin Yue.'));

    await withdrawApplication(application);

    expect(await getApplication(admin, application)).toMatchObject({
      status: 'withdrawn',
      name: null,
      phone: null,
      candidateId: null,
      score: null,
      ratings: [],
      reviewReason: null,
    });
  });

  test('deletes the notes', async () => {
    await addNote();

    await withdrawApplication(application);

    expect(await listNotes(admin)).toEqual([]);
  });

  test('removes the name from the search', async () => {
    await withdrawApplication(application);

    expect(await listApplications(hiring, { search: 'Lin' })).toEqual([]);
  });
});

describe('personal data', () => {
  test('erasure anonymizes applications and waiting invitations', async () => {
    const { db } = server.dependencies;
    const { companyId } = admin;
    const { id: openingId } = await insertOpening(server.dependencies, companyId);
    const invitation = { invitedPhone: application.candidate.phone, invitedName: 'Lin Yue' };
    await db
      .insert(applications)
      .values({ ...invitation, openingId, companyId, progress: 'invited', updatedAt: new Date() });

    await eraseApplicationsData(server.dependencies, application.candidate.id);

    const rows = await db.select().from(applications).where(eq(applications.companyId, companyId));
    const anonymousRow = { status: 'withdrawn', searchTerms: '' };
    expect(rows).toMatchObject([anonymousRow, anonymousRow]);
  });

  test('the export lists the applications', async () => {
    expect(
      await exportApplicationsData(server.dependencies, application.candidate.id),
    ).toMatchObject({
      applications: [{ opening: { title: 'Backend Developer' }, status: 'completed' }],
    });
  });
});
