import { expect, test, vi } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { createCandidate, createExpert } from '../support/accounts.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const postCodeRequest = (phone) => request().post('/auth/request-code').send({ phone });

async function requestCode(phone) {
  server.clock.advance(MINUTE_MS);
  const sent = await getBody(postCodeRequest(phone));
  return server.smsSender.listMessages(sent.phone)[0].text.match(/\d{6}/)[0];
}

const verifyCode = (phone, code, role = 'candidate') =>
  request().post('/auth/verify').send({ phone, code, role });

const signIn = async (phone, role?) => getBody(verifyCode(phone, await requestCode(phone), role));

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

test('one number typed five ways reaches one account', async () => {
  const spellings = [
    '138 0013 8000',
    '+86-138-0013-8000',
    '008613800138000',
    '１３８００１３８０００',
    '\u202d+86\u00a0138\u20110013\u20118000\u202c',
  ];

  const userIds = new Set();
  for (const phone of spellings) userIds.add((await signIn(phone)).user.id);

  expect(userIds.size).toBe(1);
});

test('refuses a number that is not valid', async () => {
  const response = await postCodeRequest('1380013800');

  expect(response.body.code).toBe('invalid_phone');
});

test('a resent code invalidates the old one', async () => {
  const phone = generatePhone();
  const oldCode = await requestCode(phone);
  await requestCode(phone);

  expect((await verifyCode(phone, oldCode)).body.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i failed attempts the right code gets status %i', async (attemptCount, status) => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  await Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(phone, getWrongCode(code))),
  );

  expect((await verifyCode(phone, code)).status).toBe(status);
});

test('a code works once', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  const responses = await Promise.all([verifyCode(phone, code), verifyCode(phone, code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after 10 minutes', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  server.clock.advance(10 * MINUTE_MS);

  expect((await verifyCode(phone, code)).body.code).toBe('code_expired');
});

test('refuses a resend within 60 seconds', async () => {
  const phone = generatePhone();
  await requestCode(phone);

  expect((await postCodeRequest(phone)).body.code).toBe('code_cooldown');
});

test('refuses the eleventh code for one number in an hour', async () => {
  const phone = generatePhone();
  for (let index = 0; index < 10; index += 1) await requestCode(phone);
  server.clock.advance(MINUTE_MS);

  expect((await postCodeRequest(phone)).body.code).toBe('rate_limited');
});

test('a code that could not be sent starts no cooldown', async () => {
  const phone = generatePhone();
  vi.spyOn(server.smsSender, 'send').mockRejectedValueOnce(new Error('gateway is down'));

  const statuses = [(await postCodeRequest(phone)).status, (await postCodeRequest(phone)).status];

  expect(statuses).toEqual([503, 200]);
});

test('one number holds separate candidate and employer accounts', async () => {
  const phone = generatePhone();

  const sessions = [await signIn(phone, 'candidate'), await signIn(phone, 'employer')];

  expect(sessions.map(({ user }) => user.role)).toEqual(['candidate', 'recruiter']);
});

test('staff cannot register', async () => {
  const phone = generatePhone();

  const response = await verifyCode(phone, await requestCode(phone), 'staff');

  expect(response.body.code).toBe('staff_account_not_found');
});

test('an existing expert signs in as staff', async () => {
  const expert = await createExpert();

  expect((await signIn(expert.phone, 'staff')).user.role).toBe('expert');
});

test('sign-out revokes the token', async () => {
  const candidate = await createCandidate();

  await request(candidate).post('/auth/sign-out');

  expect((await request(candidate).get('/me')).status).toBe(401);
});

test('sign-out closes the socket', async () => {
  const candidate = await createCandidate();
  const { socket } = await connectSocket(candidate);

  await request(candidate).post('/auth/sign-out');

  await expect.poll(() => socket.connected).toBe(false);
});

test('a socket with an unknown token is refused', async () => {
  await expect(connectSocket({ token: 'unknown' })).rejects.toThrow('unauthorized');
});

test('a token expires after 30 idle days', async () => {
  const candidate = await createCandidate();
  server.clock.advance(30 * DAY_MS + MINUTE_MS);

  expect((await request(candidate).get('/me')).status).toBe(401);
});

test('using a token restarts its idle time', async () => {
  const candidate = await createCandidate();
  server.clock.advance(20 * DAY_MS);
  await request(candidate).get('/me');
  server.clock.advance(20 * DAY_MS);

  expect((await request(candidate).get('/me')).status).toBe(200);
});
