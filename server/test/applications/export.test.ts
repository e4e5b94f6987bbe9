import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { exportApplicationsData } from '../../src/modules/applications/personal-data.ts';
import { createCandidate, createRecruiter } from '../support/accounts.ts';
import { addApplicant, createHiring, putRating } from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const exportData = (user) => exportApplicationsData(server.dependencies, user.id);

async function addReview(reviewer, application, text, rating) {
  const notesPath = `/applications/${application.id}/notes`;
  await getBody(request(reviewer).post(notesPath).send({ id: randomUUID(), text }));
  await getBody(putRating(reviewer, application, rating));
}

test("exports an invitation to the candidate's number that was never started", async () => {
  const { admin, opening } = await createHiring();
  const candidate = await createCandidate();
  const invitees = [{ phone: candidate.phone }];
  await getBody(request(admin).post(`/openings/${opening.id}/invitations`).send({ invitees }));

  expect(await exportData(candidate)).toMatchObject({
    invitations: [{ openingTitle: opening.title }],
  });
});

test("exports a recruiter's own notes and ratings only", async () => {
  const hiring = await createHiring();
  const recruiter = await createRecruiter(hiring.admin);
  const application = await addApplicant(hiring);
  await addReview(recruiter, application, 'Clear examples', 4);
  await addReview(hiring.admin, application, 'Too junior', 2);

  expect(await exportData(recruiter)).toMatchObject({
    notes: [{ text: 'Clear examples' }],
    ratings: [{ rating: 4 }],
  });
});

test("exports none of the team's notes and ratings to the candidate", async () => {
  const hiring = await createHiring();
  const application = await addApplicant(hiring);
  await addReview(hiring.admin, application, 'Too junior', 2);

  expect(await exportData(application.candidate)).toMatchObject({ notes: [], ratings: [] });
});
