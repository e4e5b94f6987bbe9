import { sql } from 'drizzle-orm';
import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createErrorHandler } from '../../src/http/error-handler.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

test.each(['deadlock_detected', 'serialization_failure'])('%s gives a 503', async (condition) => {
  const { db, logger } = server.dependencies;
  const app = express()
    .get('/', async () => {
      await db.execute(sql.raw(`do $$ begin raise ${condition}; end $$`));
    })
    .use(createErrorHandler(logger));

  expect((await supertest(app).get('/')).status).toBe(503);
});
