import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { createLogger } from '../../src/logger.ts';
import { getBody, request } from '../support/client.ts';
import { createPracticeReport } from '../support/interviews.ts';
import { server, useTestServer } from '../support/server.ts';

const METRICS_TOKEN = 'metrics-token-for-tests';
const logLines = [];

useTestServer({
  settings: { metricsToken: METRICS_TOKEN },
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});

test('metrics count requests by operation', async () => {
  await request().get('/me');

  const { text } = await request({ token: METRICS_TOKEN }).get('/metrics');

  expect(text).toContain(
    'spotlit_http_request_duration_seconds_count{operation="getMe",status="401"} 1',
  );
});

test('metrics need their token', async () => {
  expect((await request({ token: 'wrong' }).get('/metrics')).status).toBe(401);
});

test("the proxy's request id is kept", async () => {
  const { headers } = await request().get('/healthz').set('X-Request-Id', 'proxy-0001');

  expect(headers['x-request-id']).toBe('proxy-0001');
});

test('the server is not ready while the store is unavailable', async () => {
  vi.spyOn(server.dependencies.videoStore, 'assertWritable').mockRejectedValueOnce(
    new Error('ENOENT'),
  );

  const statuses = [
    (await request().get('/readyz')).status,
    (await request().get('/readyz')).status,
  ];

  expect(statuses).toEqual([503, 200]);
});

test('a failed query is logged without its parameters', async () => {
  const { db, logger } = server.dependencies;

  await db
    .execute(sql`select ${'13800138000'}::text from missing_table`)
    .catch((err) => logger.error({ err }));

  expect(logLines.at(-1)).toContain('missing_table');
  expect(logLines.at(-1)).not.toContain('13800138000');
});

test('the log of a sign-in and an interview holds no code, token, phone number or transcript', async () => {
  const phone = generatePhone();
  await request().post('/auth/request-code').send({ phone });
  const [code] = server.smsSender.listMessages(phone)[0].text.match(/\d{6}/);
  const session = await getBody(
    request().post('/auth/verify').send({ phone, code, role: 'candidate' }),
  );
  const report = await createPracticeReport(session, [{ text: 'my secret answer' }]);
  const { videoUrl } = report.answers[0].content;
  await request().get(videoUrl);

  const secrets = [phone.slice(3), session.token, 'secret answer', videoUrl.split('signature=')[1]];
  const log = logLines.join('');
  expect(log).toContain('"operation":"getAnswerVideo"');
  expect(log).not.toMatch(new RegExp([`\\b${code}\\b`, ...secrets].join('|')));
});
