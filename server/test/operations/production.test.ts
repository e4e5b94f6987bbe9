import { execFile, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { DEMO_PHONES } from '../../dev/demo/accounts.ts';
import { generateCreditCode, generatePhone } from '../../dev/factories/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { postAction, startPractice, uploadAnswer } from '../support/interviews.ts';
import {
  getDownloadQuota,
  placeQuotaOrder,
  postOrderAction,
  sendNotification,
} from '../support/orders.ts';
import { server } from '../support/server.ts';

const START_TIMEOUT_MS = 300_000;
const PAYMENT_SECRET = randomBytes(32).toString('base64');

const runCommand = promisify(execFile);
const mailByRecipient = new Map();
const chargeRequests = [];

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  async onData(stream, { envelope }, done) {
    mailByRecipient.set(envelope.rcptTo[0].address, await readText(stream));
    done();
  },
});

const paymentService = createServer(async (incoming, response) => {
  chargeRequests.push(
    new Webhook(PAYMENT_SECRET).verify(await readText(incoming), incoming.headers),
  );
  response.setHeader('content-type', 'application/json');
  response.end(JSON.stringify({ paymentUrl: 'https://pay.example.com/1' }));
});

let environment;
let serverProcess;

async function listenOnFreePort(netServer) {
  await once(netServer.listen(0, '127.0.0.1'), 'listening');
  return netServer.address().port;
}

async function startBuiltServer() {
  serverProcess = spawn(process.execPath, ['dist/main.js'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = createInterface(serverProcess.stdout);
  return new Promise((resolve, reject) => {
    serverProcess.once('exit', (code) => reject(new Error(`server exited with code ${code}`)));
    lines.on(
      'line',
      (line) => line.includes('server is listening') && resolve(JSON.parse(line).port),
    );
  });
}

beforeAll(async () => {
  await runCommand('npm', ['run', 'build']);
  environment = {
    DATABASE_URL: await createTemporaryDatabase(),
    SECRET_KEY: randomUUID(),
    PUBLIC_URL: 'https://spotlit.example.com',
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'spotlit-')),
    SMTP_URL: `smtp://127.0.0.1:${await listenOnFreePort(smtpServer.server)}`,
    SMS_FROM_ADDRESS: 'spotlit@example.com',
    SMS_RECIPIENT_TEMPLATE: '{phone}@sms.example.com',
    PAYMENT_GATEWAY_URL: `http://127.0.0.1:${await listenOnFreePort(paymentService)}/charges`,
    PAYMENT_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
  };
  server.url = `http://127.0.0.1:${await startBuiltServer()}`;
}, START_TIMEOUT_MS);

afterAll(async () => {
  serverProcess.kill('SIGKILL');
  smtpServer.close();
  paymentService.close();
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.STORAGE_DIRECTORY, { recursive: true });
});

async function signIn(role, phone = generatePhone()) {
  await getBody(request().post('/auth/request-code').send({ phone, language: 'en' }));
  const [, code] = mailByRecipient
    .get(`${phone.slice(1)}@sms.example.com`)
    .match(/code is (\d{6})/);
  return getBody(request().post('/auth/verify').send({ phone, code, role }));
}

test('names each missing setting and exits', async () => {
  const env = { ...environment, SECRET_KEY: '', SMTP_URL: '' };

  const result = await runCommand(process.execPath, ['dist/main.js'], { env }).catch(
    (error) => error,
  );

  expect([result.code, result.stderr]).toEqual([1, 'SECRET_KEY is missing\nSMTP_URL is missing\n']);
});

test('a candidate signs in through SMTP and receives a report', async () => {
  const candidate = await signIn('candidate');
  const interview = await startPractice(candidate);
  for (const answer of interview.answers) await uploadAnswer(candidate, answer);

  const finishInterview = () => getBody(postAction(candidate, interview, 'finish'));

  await expect.poll(finishInterview).toMatchObject({ status: 'done', score: { scoredCount: 3 } });
});

test('an admin pays for quota through the payment service', async () => {
  const admin = await signIn('employer');
  const company = {
    name: 'Acme',
    industry: 'retail',
    size: '1-19',
    creditCode: generateCreditCode(),
  };
  await getBody(request(admin).post('/company').send(company));
  await getBody(postOrderAction(admin, await placeQuotaOrder(admin), 'charge'));
  const [{ orderId, amountFen }] = chargeRequests;

  await getBody(sendNotification({ id: orderId, amountFen }, { secret: PAYMENT_SECRET }));

  expect(await getDownloadQuota(admin)).toBe(10);
});

test('has no dev route', async () => {
  expect((await request().get('/dev/sms-messages')).status).toBe(404);
});

test('has no demo account', async () => {
  await expect(signIn('staff', DEMO_PHONES.operator)).rejects.toThrow('staff_account_not_found');
});

test('shuts down cleanly on SIGTERM', async () => {
  serverProcess.kill('SIGTERM');

  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});
