import { expect, test } from 'vitest';
import { connectClient } from '../../src/db/database.ts';
import { createCandidate } from '../support/accounts.ts';
import { request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function terminateBackend(processId) {
  const client = await connectClient(server.databaseUrl);
  await client.query('select pg_terminate_backend($1)', [processId]);
  await client.end();
}

test('lost connections that nobody releases do not exhaust the pool', async () => {
  const { pool, settings } = server.dependencies;
  for (let index = 0; index < settings.databasePoolSize; index += 1) {
    await terminateBackend((await pool.connect()).processID);
  }

  expect((await request(await createCandidate()).get('/me')).status).toBe(200);
});
