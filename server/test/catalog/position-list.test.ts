import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { positions } from '../../src/modules/catalog/tables.ts';
import { createCandidate } from '../support/accounts.ts';
import { request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const updatePosition = (code, values) =>
  server.dependencies.db.update(positions).set(values).where(eq(positions.code, code));

/** Reads the list, and returns a function that repeats the request with its ETag. */
async function prepareRevalidation() {
  const candidate = await createCandidate();
  const { headers } = await request(candidate).get('/positions');
  return () => request(candidate).get('/positions').set('If-None-Match', headers.etag);
}

test('compresses the list', async () => {
  const response = await request(await createCandidate())
    .get('/positions')
    .set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

test('answers 304 for the current ETag', async () => {
  const revalidate = await prepareRevalidation();

  expect(await revalidate()).toMatchObject({ status: 304, text: '' });
});

test('sends the list again after a position is edited', async () => {
  const revalidate = await prepareRevalidation();

  await updatePosition('midwife', { aliases: ['birth attendant'] });

  expect((await revalidate()).body).toContainEqual(
    expect.objectContaining({ aliases: ['birth attendant'] }),
  );
});

test('keeps the ETag after a write that does not change the list', async () => {
  const revalidate = await prepareRevalidation();

  await updatePosition('midwife', { isEdited: true });

  expect((await revalidate()).status).toBe(304);
});

test('drops a retired position', async () => {
  const revalidate = await prepareRevalidation();

  await updatePosition('head-nurse', { isRetired: true });

  const { status, body } = await revalidate();
  expect(status).toBe(200);
  expect(body.map(({ id }) => id)).not.toContain(getPositionId('head-nurse'));
});

test('refuses a signed-out request', async () => {
  expect((await request().get('/positions').set('If-None-Match', '*')).status).toBe(401);
});
