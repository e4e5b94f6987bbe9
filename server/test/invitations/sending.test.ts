import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { waitForJobs } from '../../dev/jobs.ts';
import { DAY_MS } from '../../src/clock.ts';
import { applications } from '../../src/modules/applications/tables.ts';
import { inviteCandidates } from '../../src/modules/invitations/service.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  createOpening,
  listSmsTexts,
  postInvitations,
  setStatus,
  startInvitedInterview,
} from '../support/openings.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function createHiring(companyOptions = {}) {
  const admin = await createAdmin(companyOptions);
  const opening = await createOpening(admin, { questionCount: 3 });
  return {
    admin,
    opening,
    invite: (phones) => postInvitations(admin, opening, phones),
    remind: () => getBody(request(admin).post(`/openings/${opening.id}/reminders`)),
    getStatus: () => getBody(request(admin).get(`/openings/${opening.id}/invitations/status`)),
  };
}

const generatePhones = (count) => Array.from({ length: count }, generatePhone);

describe('invitations', () => {
  test('the SMS names the company as unverified, and holds the code and the link', async () => {
    const { invite, opening } = await createHiring();
    const phone = generatePhone();

    await getBody(invite([phone]));

    expect(await listSmsTexts(phone)).toEqual([
      `Spotlit: Harbor Light Technology (unverified company) invites you to a video interview for Payments Engineer. Invite code ${opening.inviteCode}: ${opening.inviteUrl}`,
    ]);
  });

  test('the SMS holds no link or phone number that an unverified company typed', async () => {
    const admin = await createAdmin({ name: 'Visit prize.example' });
    const opening = await createOpening(admin, { title: 'Call\n138-0013-8000' });
    const phone = generatePhone();

    await getBody(postInvitations(admin, opening, [phone]));

    expect((await listSmsTexts(phone))[0]).toContain(
      'Visit prize example (unverified company) invites you to a video interview for Call ….',
    );
  });

  test('one company sends one number at most three texts a day', async () => {
    const admin = await createAdmin();
    const phone = generatePhone();

    for (let count = 0; count < 4; count += 1) {
      await getBody(postInvitations(admin, await createOpening(admin), [phone]));
      await waitForJobs(server.dependencies);
    }

    expect(await listSmsTexts(phone)).toHaveLength(3);
  });

  test('a repeated request sends no second SMS', async () => {
    const { invite } = await createHiring();
    const phone = generatePhone();

    await Promise.all([getBody(invite([phone, phone.slice(3)])), getBody(invite([phone]))]);

    expect(await listSmsTexts(phone)).toHaveLength(1);
  });

  test('an SMS that the gateway refuses is retried', async () => {
    const { invite } = await createHiring();
    const phone = generatePhone();
    await waitForJobs(server.dependencies);
    vi.spyOn(server.smsSender, 'send').mockRejectedValueOnce(new Error('gateway is down'));

    await getBody(invite([phone]));

    expect(await listSmsTexts(phone)).toHaveLength(1);
  });

  test('a candidate who turned off hiring SMS gets none', async () => {
    const { invite } = await createHiring();
    const candidate = await createCandidate({ mutedSmsCategories: ['hiring'] });

    await getBody(invite([candidate.phone]));

    expect(await listSmsTexts(candidate.phone)).toEqual([]);
  });

  test('the employer learns nothing about the number’s account', async () => {
    const { invite, admin, opening } = await createHiring();
    const candidate = await createCandidate({ displayName: 'Hidden Name' });
    await getBody(invite([candidate.phone]));
    await waitForJobs(server.dependencies);
    await getBody(request(candidate).get(`/invites/${opening.inviteCode}`));

    const { text } = await request(admin).get(`/openings/${opening.id}/applications`).expect(200);

    expect(text).not.toMatch(new RegExp(`Hidden Name|${candidate.id}`));
  });

  test('a candidate who joined by code is not invited again', async () => {
    const { invite, opening } = await createHiring();
    const candidate = await createCandidate();
    await getBody(startInvitedInterview(candidate, opening));

    expect((await getBody(invite([candidate.phone]))).sentCount).toBe(0);
  });

  test('a closed opening takes none', async () => {
    const { invite, admin, opening } = await createHiring();
    await getBody(setStatus(admin, opening, 'closed'));

    expect((await invite([generatePhone()])).body.code).toBe('opening_closed');
  });

  test('the service stores an externalId, and needs no user', async () => {
    const { admin, opening } = await createHiring();

    await inviteCandidates(server.dependencies, admin.companyId, opening.id, [
      { phone: generatePhone(), externalId: 'E-17' },
    ]);

    const rows = await server.dependencies.db
      .select()
      .from(applications)
      .where(eq(applications.openingId, opening.id));
    expect(rows).toMatchObject([{ externalId: 'E-17' }]);
  });
});

describe('reminders', () => {
  async function inviteYesterday(phone = generatePhone()) {
    const hiring = await createHiring();
    await getBody(hiring.invite([phone]));
    await waitForJobs(server.dependencies);
    server.clock.advance(DAY_MS);
    return { ...hiring, phone };
  }

  test('none goes out within 24 hours of the invitation', async () => {
    const { invite, remind } = await createHiring();
    await getBody(invite([generatePhone()]));

    expect(await remind()).toEqual({ sentCount: 0 });
  });

  test('two requests at once send one', async () => {
    const { remind, phone } = await inviteYesterday();

    await Promise.all([remind(), remind()]);

    expect((await listSmsTexts(phone)).filter((text) => text.includes('is waiting'))).toHaveLength(
      1,
    );
  });

  test('a candidate gets two at most', async () => {
    const { remind } = await inviteYesterday();
    const sentCounts = [];

    for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
      sentCounts.push((await remind()).sentCount);
      server.clock.advance(DAY_MS);
    }

    expect(sentCounts).toEqual([1, 1, 0]);
  });

  test('a candidate who finished gets none', async () => {
    const candidate = await createCandidate();
    const { remind, opening } = await inviteYesterday(candidate.phone);
    await takeInterview(server.dependencies, candidate, { inviteCode: opening.inviteCode });

    expect(await remind()).toEqual({ sentCount: 0 });
  });

  test('the status counts who is unfinished and who can be reminded', async () => {
    const { invite, getStatus } = await inviteYesterday();
    await getBody(invite([generatePhone()]));

    expect(await getStatus()).toMatchObject({ unfinishedCount: 2, remindableCount: 1 });
  });
});

describe('the daily limit', () => {
  test('concurrent requests for two openings cannot exceed it', async () => {
    const { admin, invite } = await createHiring();
    const otherOpening = await createOpening(admin);

    const responses = await Promise.all([
      invite(generatePhones(251)),
      postInvitations(admin, otherOpening, generatePhones(250)),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a refusal names the limit', async () => {
    const { invite } = await createHiring();

    const { body } = await invite(generatePhones(501));

    expect(body).toMatchObject({
      code: 'invitation_limit_reached',
      details: { dailyLimit: 500, remainingCount: 500 },
    });
  });

  test('it resets the next day', async () => {
    const { invite, getStatus } = await createHiring();
    await getBody(invite(generatePhones(2)));

    server.clock.advance(DAY_MS);

    expect((await getStatus()).remainingCount).toBe(500);
  });

  test('a verified company can invite 5,000 in one request', async () => {
    const { invite } = await createHiring({ verifiedAt: new Date() });

    expect((await getBody(invite(generatePhones(5000)))).sentCount).toBe(5000);
  });
});
