import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { signPath } from '../../src/http/signed-path.ts';
import { createAdmin } from '../support/accounts.ts';
import { addApplicant, createHiring, postDecision, putRating } from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const noteId = randomUUID();
let hiring, application, outsider;

beforeAll(async () => {
  hiring = await createHiring();
  application = await addApplicant(hiring);
  outsider = await createAdmin();
  await getBody(
    request(hiring.admin)
      .post(resolvePath('/applications/:application/notes'))
      .send({ id: noteId, text: 'Strong.' }),
  );
});

function resolvePath(template) {
  return template
    .replace(':opening', hiring.opening.id)
    .replace(':application', application.id)
    .replace(':report', application.reportId);
}

test.each([
  '/openings/:opening/applications',
  '/openings/:opening/applications/overview',
  '/openings/:opening/applications/export',
  '/openings/:opening/analytics',
  '/applications/:application',
  '/applications/:application/next',
  '/applications/:application/notes',
  '/reports/:report',
])('only the owning company reads %s', async (template) => {
  await request(hiring.admin).get(resolvePath(template)).expect(200);
  await request(outsider).get(resolvePath(template)).expect(404);
});

test('another company cannot decide', async () => {
  await postDecision(outsider, application, 'rejected').expect(404);
});

test('another company cannot rate', async () => {
  await putRating(outsider, application, 1).expect(404);
});

test('another company cannot add a note', async () => {
  const path = resolvePath('/applications/:application/notes');

  await request(outsider).post(path).send({ id: randomUUID(), text: 'Weak.' }).expect(404);
});

test('another company cannot delete a note', async () => {
  await request(outsider)
    .delete(resolvePath(`/applications/:application/notes/${noteId}`))
    .expect(404);
});

test('another company cannot play a video', async () => {
  const report = await getBody(request(hiring.admin).get(resolvePath('/reports/:report')));
  const [videoPath] = report.answers[0].content.videoUrl.split('?');

  await request()
    .get(signPath(server.dependencies, videoPath, outsider.id))
    .expect(404);
});

test("another company's new reports are empty", async () => {
  expect((await getBody(request(outsider).get('/new-reports'))).items).toEqual([]);
});
