import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { addMilliseconds, HOUR_MS } from '../../src/clock.ts';
import { getQuestionKey } from '../../src/modules/openings/custom-questions.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { answerAndFinish } from '../support/interviews.ts';
import {
  buildOpeningRequest,
  createOpening,
  postInvitations,
  postOpening,
  setStatus,
  startInvitedInterview,
} from '../support/openings.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const buildQuestions = (...texts) => texts.map((text) => ({ text, competency: 'teamwork' }));
const getTimeFromNow = (durationMs) =>
  addMilliseconds(server.clock.now(), durationMs).toISOString();
const listOpenings = (employer, query = {}) =>
  getBody(request(employer).get('/openings').query(query));
const putOpening = (employer, opening, overrides) =>
  request(employer).put(`/openings/${opening.id}`).send(buildOpeningRequest(overrides));

describe('creating', () => {
  test('gives a code without look-alike characters', async () => {
    const opening = await createOpening(await createAdmin());

    expect(opening.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('builds the link from the public URL', async () => {
    const { inviteUrl, inviteCode } = await createOpening(await createAdmin());

    expect(inviteUrl).toBe(`${server.dependencies.settings.publicUrl}/invite/${inviteCode}`);
  });

  test('creates one opening for a repeated id', async () => {
    const admin = await createAdmin();
    const id = randomUUID();

    await Promise.all([createOpening(admin, { id }), createOpening(admin, { id })]);

    expect((await listOpenings(admin)).items).toHaveLength(1);
  });

  test.each([
    ['questionCount 2', { questionCount: 2 }],
    ['questionCount 16', { questionCount: 16 }],
    ['an unknown city', { cityCode: 'atlantis' }],
    ['a blank question', { customQuestions: buildQuestions('  ') }],
    ['a question of 501 characters', { customQuestions: buildQuestions('a'.repeat(501)) }],
    [
      '51 questions',
      { customQuestions: buildQuestions(...Array.from({ length: 51 }, (_, index) => `Q${index}`)) },
    ],
  ])('refuses %s', async (_name, overrides) => {
    const { body } = await postOpening(await createAdmin(), overrides);

    expect(body.code).toBe('invalid_request');
  });

  test('names the question that repeats another', async () => {
    const customQuestions = buildQuestions('Why us?', 'Why now?', 'why  US？');

    const { body } = await postOpening(await createAdmin(), { customQuestions });

    expect(body).toMatchObject({ code: 'duplicate_question', details: { questionNumber: 3 } });
  });

  test('stores nothing when the deadline has passed', async () => {
    const admin = await createAdmin();

    const { body } = await postOpening(admin, { deadline: getTimeFromNow(-HOUR_MS) });

    expect(body.code).toBe('deadline_in_past');
    expect((await listOpenings(admin)).items).toEqual([]);
  });

  test('a question keeps its key under any change of case and spacing', () => {
    fc.assert(
      fc.property(
        fc.array(fc.stringMatching(/^[a-z团队?]+$/)),
        fc.constantFrom('', '  ', '\n', '\u3000'),
        (words, gap) => {
          expect(getQuestionKey(words.join(gap).toUpperCase())).toBe(
            getQuestionKey(words.join(' ')),
          );
        },
      ),
    );
  });
});

describe('editing', () => {
  test('asks the first questions in their new order', async () => {
    const admin = await createAdmin();
    const opening = await createOpening(admin, {
      customQuestions: buildQuestions('A', 'B', 'C', 'D'),
    });

    await getBody(
      putOpening(admin, opening, {
        questionCount: 3,
        customQuestions: buildQuestions('D', 'A', 'C', 'B'),
      }),
    );

    const { answers } = await getBody(startInvitedInterview(await createCandidate(), opening));
    expect(answers.map(({ question }) => question)).toEqual(['D', 'A', 'C']);
  });

  test('keeps the invite code', async () => {
    const admin = await createAdmin();
    const opening = await createOpening(admin);

    const updated = await getBody(putOpening(admin, opening, { title: 'Lead' }));

    expect(updated).toMatchObject({ title: 'Lead', inviteCode: opening.inviteCode });
  });

  test('accepts a passed deadline that is unchanged', async () => {
    const admin = await createAdmin();
    const deadline = getTimeFromNow(HOUR_MS);
    const opening = await createOpening(admin, { deadline });
    server.clock.advance(2 * HOUR_MS);

    const updated = await getBody(putOpening(admin, opening, { deadline }));

    expect(updated).toMatchObject({ deadline, isAccepting: false });
  });
});

describe('closing', () => {
  test('refuses a new interview', async () => {
    const admin = await createAdmin();
    const opening = await createOpening(admin);
    await getBody(setStatus(admin, opening, 'closed'));

    const { body } = await startInvitedInterview(await createCandidate(), opening);

    expect(body.code).toBe('opening_closed');
  });

  test('lets a started interview finish', async () => {
    const [admin, candidate] = [await createAdmin(), await createCandidate()];
    const opening = await createOpening(admin, { questionCount: 3 });
    const interview = await getBody(startInvitedInterview(candidate, opening));

    await getBody(setStatus(admin, opening, 'closed'));

    expect((await answerAndFinish(candidate, interview)).status).toBe('done');
  });

  test('reopening drops a deadline that has passed', async () => {
    const admin = await createAdmin();
    const opening = await createOpening(admin, { deadline: getTimeFromNow(HOUR_MS) });
    server.clock.advance(2 * HOUR_MS);

    const reopened = await getBody(setStatus(admin, opening, 'open'));

    expect(reopened).toMatchObject({ deadline: null, isAccepting: true });
  });
});

describe('listing', () => {
  test('filters by status', async () => {
    const admin = await createAdmin();
    await createOpening(admin, { title: 'Open' });
    await getBody(setStatus(admin, await createOpening(admin, { title: 'Closed' }), 'closed'));

    const { items } = await listOpenings(admin, { status: 'closed' });

    expect(items.map(({ title }) => title)).toEqual(['Closed']);
  });

  test('gives each opening its funnel', async () => {
    const admin = await createAdmin();
    const opening = await createOpening(admin, { questionCount: 3 });
    await getBody(postInvitations(admin, opening, ['13800138000']));
    await takeInterview(server.dependencies, await createCandidate(), {
      inviteCode: opening.inviteCode,
    });

    const { items } = await listOpenings(admin);

    expect(items[0].funnel).toEqual({ invited: 2, started: 1, completed: 1, shortlisted: 0 });
  });
});

describe('another company', () => {
  test.each([
    ['get', '', undefined],
    ['put', '', buildOpeningRequest()],
    ['put', '/status', { status: 'closed' }],
    ['get', '/invitations/status', undefined],
    ['post', '/invitations', { invitees: [{ phone: '13800138000' }] }],
    ['post', '/invitations/text-preview', { text: '13800138000' }],
    ['post', '/invitations/file-preview', '13800138000'],
    ['post', '/reminders', undefined],
  ])('gets a 404 from %s /openings/:openingId%s', async (method, suffix, body) => {
    const opening = await createOpening(await createAdmin());
    const agent = request(await createAdmin());

    const { status } = await agent[method](`/openings/${opening.id}${suffix}`).send(body);

    expect(status).toBe(404);
  });

  test('lists none of the openings', async () => {
    await createOpening(await createAdmin());

    expect((await listOpenings(await createAdmin())).items).toEqual([]);
  });

  test('cannot take an opening over by reusing its id', async () => {
    const { id } = await createOpening(await createAdmin());

    const { status } = await postOpening(await createAdmin(), { id });

    expect(status).toBe(404);
  });

  test('finds no custom question in the bank', async () => {
    const opening = await createOpening(await createAdmin(), {
      customQuestions: buildQuestions('Confidential?'),
    });

    const { text } = await request(await createAdmin())
      .get(`/positions/${opening.position.id}/questions`)
      .expect(200);

    expect(text).not.toContain('Confidential?');
  });
});
