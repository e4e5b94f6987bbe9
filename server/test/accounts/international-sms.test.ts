import { beforeEach, expect, test } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { waitUntil } from '../../dev/jobs.ts';
import { notifyUser } from '../../src/modules/notifications/service.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { createOpening, postInvitations } from '../support/openings.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer({ settings: { internationalSmsPerHour: 2 } });

let phoneCount = 0;

function generateUsPhone() {
  phoneCount += 1;
  return `+12025550${100 + phoneCount}`;
}

const generateUsPhones = (count) => Array.from({ length: count }, generateUsPhone);
const postCodeRequest = (phone) => request().post('/auth/request-code').send({ phone });

async function requestCodes(phones) {
  const statuses = [];
  for (const phone of phones) statuses.push((await postCodeRequest(phone)).status);
  return statuses;
}

function waitForDueJobs() {
  return waitUntil('only postponed jobs remain', async () => {
    const query = 'select from graphile_worker.jobs where run_at <= now()';
    return (await server.dependencies.pool.query(query)).rowCount === 0;
  });
}

async function invitePhones(phones) {
  const admin = await createAdmin();
  await getBody(postInvitations(admin, await createOpening(admin), phones));
  await waitForDueJobs();
}

async function countTexts(phones) {
  await waitForDueJobs();
  return phones.flatMap((phone) => server.smsSender.listMessages(phone)).length;
}

/** The limiter and the job queue read the real time, not the injected clock. */
async function skipToNextHour() {
  await server.dependencies.pool.query('delete from rate_limits');
  await server.dependencies.pool.query(
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
  );
}

beforeEach(async () => {
  await server.dependencies.pool.query('delete from rate_limits');
  await server.dependencies.pool.query(
    'select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs',
  );
});

test('refuses a code past the limit, whatever the country', async () => {
  const phones = [...generateUsPhones(2), '+6581234567'];

  expect(await requestCodes(phones)).toEqual([200, 200, 429]);
  expect(await countTexts(phones)).toBe(2);
});

test('does not limit codes to Chinese numbers', async () => {
  await requestCodes(generateUsPhones(3));

  expect(await requestCodes([generatePhone()])).toEqual([200]);
});

test('sends no invitation past the limit', async () => {
  const phones = generateUsPhones(3);

  await invitePhones(phones);

  expect(await countTexts(phones)).toBe(2);
});

test('sends a postponed invitation in the next hour', async () => {
  const phones = generateUsPhones(3);
  await invitePhones(phones);

  await skipToNextHour();

  expect(await countTexts(phones)).toBe(3);
});

test('sends a code although invitations have reached the limit', async () => {
  await invitePhones(generateUsPhones(3));

  expect(await requestCodes(generateUsPhones(1))).toEqual([200]);
});

test('sends no seat offer past the limit', async () => {
  await invitePhones(generateUsPhones(2));
  const phone = generateUsPhone();

  await getBody(
    request(await createAdmin())
      .post('/team/seats')
      .send({ phone, role: 'recruiter' }),
  );

  expect(await countTexts([phone])).toBe(0);
});

test('forwards no notification past the limit', async () => {
  await invitePhones(generateUsPhones(2));
  const candidate = await createCandidate({ phone: generateUsPhone() });
  const text = { en: 'Report ready', zh: '报告已生成' };

  await notifyUser(server.dependencies, candidate.id, {
    category: 'reports',
    title: text,
    body: text,
    target: { type: 'report' },
    isForwarded: true,
  });
  await waitForDueJobs();

  expect(server.notifier.notifications).toEqual([]);
});
