import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { companies } from '../../src/modules/accounts/tables.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  createOpening,
  postInvitations,
  setStatus,
  startInvitedInterview,
} from '../support/openings.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer({ settings: { rateLimitOverrides: { invite_lookups: 3 } } });

const getInvite = (candidate, inviteCode) =>
  request(candidate).get(`/invites/${encodeURIComponent(inviteCode)}`);
const listInvites = async (candidate) => (await getBody(request(candidate).get('/invites'))).items;

describe('an invite code', () => {
  test('is accepted in lower case and with spaces', async () => {
    const { inviteCode } = await createOpening(await createAdmin());
    const typedCode = ` ${inviteCode.slice(0, 4)} ${inviteCode.slice(4)} `.toLowerCase();

    expect(await getBody(getInvite(await createCandidate(), typedCode))).toMatchObject({
      inviteCode,
      company: { name: 'Harbor Light Technology', isVerified: false },
      questionCount: 5,
      progress: null,
    });
  });

  test('does not reveal the custom questions', async () => {
    const customQuestions = [{ text: 'Confidential?', competency: 'teamwork' }];
    const { inviteCode } = await createOpening(await createAdmin(), { customQuestions });

    const { text } = await getInvite(await createCandidate(), inviteCode).expect(200);

    expect(text).not.toContain('Confidential?');
  });

  test('creates no application when it is opened twice', async () => {
    const [admin, candidate] = [await createAdmin(), await createCandidate()];
    const { inviteCode } = await createOpening(admin);

    await getBody(getInvite(candidate, inviteCode));
    await getBody(getInvite(candidate, inviteCode));

    expect((await getBody(request(admin).get('/openings'))).items[0].funnel.invited).toBe(0);
  });

  test('gives the candidate’s started interview', async () => {
    const candidate = await createCandidate();
    const opening = await createOpening(await createAdmin());
    const interview = await getBody(startInvitedInterview(candidate, opening));

    expect(await getBody(getInvite(candidate, opening.inviteCode))).toMatchObject({
      progress: 'started',
      interviewId: interview.id,
    });
  });

  test('attempts are limited per account', async () => {
    const candidate = await createCandidate();
    const statuses = [];

    for (let index = 0; index < 4; index += 1)
      statuses.push((await getInvite(candidate, 'AAAAAAAA')).status);

    expect(statuses).toEqual([404, 404, 404, 429]);
  });

  test('of a suspended company is not found', async () => {
    const admin = await createAdmin();
    const { inviteCode } = await createOpening(admin);
    await server.dependencies.db
      .update(companies)
      .set({ suspendedAt: new Date() })
      .where(eq(companies.id, admin.companyId));

    expect((await getInvite(await createCandidate(), inviteCode)).body.code).toBe(
      'invite_not_found',
    );
  });
});

describe('upcoming invites', () => {
  async function inviteNewCandidate() {
    const admin = await createAdmin();
    const opening = await createOpening(admin);
    const phone = generatePhone();
    await getBody(postInvitations(admin, opening, [phone]));
    return { admin, opening, candidate: await createCandidate({ phone }) };
  }

  test('hold an invitation that was sent before the number registered', async () => {
    const { candidate, opening } = await inviteNewCandidate();

    expect(await listInvites(candidate)).toMatchObject([
      { inviteCode: opening.inviteCode, title: 'Payments Engineer' },
    ]);
  });

  test('leave out another number’s invitation', async () => {
    await inviteNewCandidate();

    expect(await listInvites(await createCandidate())).toEqual([]);
  });

  test('leave out a started interview', async () => {
    const { candidate, opening } = await inviteNewCandidate();

    await getBody(startInvitedInterview(candidate, opening));

    expect(await listInvites(candidate)).toEqual([]);
  });

  test('leave out a closed opening', async () => {
    const { candidate, opening, admin } = await inviteNewCandidate();

    await getBody(setStatus(admin, opening, 'closed'));

    expect(await listInvites(candidate)).toEqual([]);
  });
});

describe('the invite page', () => {
  test('links into the app', async () => {
    const { inviteCode } = await createOpening(await createAdmin());

    const { text } = await request().get(`/invite/${inviteCode.toLowerCase()}`).expect(200);

    expect(text).toContain(`href="spotlit://invite/${inviteCode}"`);
  });

  test('escapes the company name and the title', async () => {
    const admin = await createAdmin({ name: 'R&D <b>Labs</b>' });
    const { inviteCode } = await createOpening(admin, { title: '"><script>alert(1)</script>' });

    const { text } = await request().get(`/invite/${inviteCode}`);

    expect(text).toContain('R&amp;D &lt;b&gt;Labs&lt;/b&gt;');
    expect(text).not.toContain('<script');
  });

  test.each([
    ['zh-CN,zh;q=0.9', '', '未认证企业'],
    ['en-US', '', 'Unverified company'],
    ['en-US', '?language=zh', '未认证企业'],
  ])('with Accept-Language %s and query "%s" says %s', async (acceptLanguage, query, expected) => {
    const { inviteCode } = await createOpening(await createAdmin());

    const { text } = await request()
      .get(`/invite/${inviteCode}${query}`)
      .set('Accept-Language', acceptLanguage);

    expect(text).toContain(expected);
  });

  test('answers an unknown code with a page', async () => {
    const { status, type } = await request().get('/invite/AAAAAAAA');

    expect({ status, type }).toEqual({ status: 404, type: 'text/html' });
  });

  test('offers the app on the page of an unknown code', async () => {
    const { text } = await request().get('/invite/AAAAAAAA?language=en');

    expect(text).toContain('href="spotlit://">Open Spotlit</a>');
  });
});
