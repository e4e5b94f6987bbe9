import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { waitUntil } from '../../dev/jobs.ts';
import { createAdmin, createRecruiter } from '../support/accounts.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { createOpening, listSmsTexts } from '../support/openings.ts';
import { useTestServer } from '../support/server.ts';

useTestServer();

const getTeam = (member) => getBody(request(member).get('/team'));
const addSeat = (admin, phone, role = 'recruiter') =>
  request(admin).post('/team/seats').send({ phone, role });
const setRole = (admin, member, role) =>
  request(admin).put(`/team/members/${member.id}/role`).send({ role });
const removeMember = (admin, member) => request(admin).delete(`/team/members/${member.id}`);

async function offerSeat(role = 'recruiter') {
  const admin = await createAdmin();
  const phone = generatePhone();
  await getBody(addSeat(admin, phone, role));
  const newEmployer = await createRecruiter(undefined, { phone });
  const [seat] = (await getBody(request(newEmployer).get('/join-options'))).seats;
  return { admin, newEmployer, seat };
}

describe('a seat', () => {
  test('cannot be offered to one number more than five times a day', async () => {
    const admin = await createAdmin();
    const phone = generatePhone();
    for (let count = 0; count < 5; count += 1) {
      await getBody(addSeat(admin, phone));
      const [seat] = (await getTeam(admin)).seats;
      await getBody(request(admin).delete(`/team/seats/${seat.id}`));
    }

    expect((await addSeat(admin, phone)).status).toBe(429);
  });

  test('gives its number the company and the role on acceptance', async () => {
    const { admin, newEmployer, seat } = await offerSeat('employer_admin');

    await getBody(request(newEmployer).post(`/seats/${seat.id}/accept`));

    expect(await getBody(request(newEmployer).get('/me'))).toMatchObject({
      companyId: admin.companyId,
      role: 'employer_admin',
    });
  });

  test('subscribes the open socket to the company’s events on acceptance', async () => {
    const { admin, newEmployer, seat } = await offerSeat();
    const { changes } = await connectSocket(newEmployer);
    await getBody(request(newEmployer).post(`/seats/${seat.id}/accept`));

    const opening = await createOpening(admin);

    await waitUntil('the opening event arrives', () => changes.some(({ id }) => id === opening.id));
  });

  test('sends one SMS although it is added twice', async () => {
    const { admin, newEmployer } = await offerSeat();

    await getBody(addSeat(admin, newEmployer.phone));

    expect(await listSmsTexts(newEmployer.phone)).toHaveLength(1);
  });

  test('cannot be accepted by another number', async () => {
    const { seat } = await offerSeat();

    await request(await createRecruiter())
      .post(`/seats/${seat.id}/accept`)
      .expect(404);
  });

  test('cannot be accepted once it is cancelled', async () => {
    const { admin, newEmployer, seat } = await offerSeat();
    await getBody(request(admin).delete(`/team/seats/${seat.id}`));

    await request(newEmployer).post(`/seats/${seat.id}/accept`).expect(404);
  });

  test('disappears when it is declined', async () => {
    const { admin, newEmployer, seat } = await offerSeat();

    await getBody(request(newEmployer).post(`/seats/${seat.id}/decline`));

    expect((await getTeam(admin)).seats).toEqual([]);
  });

  test('does not move a member of another company', async () => {
    const [admin, otherAdmin] = [await createAdmin(), await createAdmin()];
    await getBody(addSeat(admin, otherAdmin.phone));
    const [seat] = (await getTeam(admin)).seats;

    const { body } = await request(otherAdmin).post(`/seats/${seat.id}/accept`);

    expect(body.code).toBe('already_in_company');
  });

  test('is refused for a member’s number', async () => {
    const admin = await createAdmin();

    expect((await addSeat(admin, admin.phone)).body.code).toBe('already_team_member');
  });

  test('cannot be added by a recruiter', async () => {
    await addSeat(await createRecruiter(await createAdmin()), generatePhone()).expect(403);
  });
});

describe('the last admin', () => {
  test('cannot leave', async () => {
    expect((await request(await createAdmin()).post('/team/leave')).body.code).toBe('last_admin');
  });

  test('cannot become a recruiter', async () => {
    const admin = await createAdmin();

    expect((await setRole(admin, admin, 'recruiter')).body.code).toBe('last_admin');
  });

  test('can leave after handing over the role', async () => {
    const admin = await createAdmin();
    const colleague = await createRecruiter(admin);
    await getBody(setRole(admin, colleague, 'employer_admin'));

    await getBody(request(admin).post('/team/leave'));

    expect((await getTeam(colleague)).members).toMatchObject([{ id: colleague.id }]);
  });

  test('remains when two admins step down at once', async () => {
    const admin = await createAdmin();
    const colleague = await createRecruiter(admin);
    await getBody(setRole(admin, colleague, 'employer_admin'));

    await Promise.all([
      setRole(admin, admin, 'recruiter'),
      setRole(colleague, colleague, 'recruiter'),
    ]);

    expect((await getTeam(admin)).members.map(({ role }) => role)).toEqual([
      'employer_admin',
      'recruiter',
    ]);
  });
});

describe('a removed recruiter', () => {
  test('is refused on the next request', async () => {
    const admin = await createAdmin();
    const recruiter = await createRecruiter(admin);

    await getBody(removeMember(admin, recruiter));

    await request(recruiter).get('/openings').expect(401);
  });

  test('loses the open socket', async () => {
    const admin = await createAdmin();
    const recruiter = await createRecruiter(admin);
    const { socket } = await connectSocket(recruiter);
    const disconnection = once(socket, 'disconnect');

    await getBody(removeMember(admin, recruiter));

    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  test('has no company after signing in again', async () => {
    const admin = await createAdmin();
    const { phone, ...recruiter } = await createRecruiter(admin);
    await getBody(removeMember(admin, recruiter));
    await getBody(request().post('/auth/request-code').send({ phone }));
    const [code] = (await listSmsTexts(phone))[0].match(/\d{6}/);

    const { user } = await getBody(
      request().post('/auth/verify').send({ phone, code, role: 'employer' }),
    );

    expect(user.companyId).toBeNull();
  });
});

describe('another company', () => {
  test('sees only its own team', async () => {
    await offerSeat();
    const otherAdmin = await createAdmin();

    expect(await getTeam(otherAdmin)).toMatchObject({
      members: [{ id: otherAdmin.id }],
      seats: [],
    });
  });

  test('cannot remove a member', async () => {
    await removeMember(await createAdmin(), await createRecruiter(await createAdmin())).expect(404);
  });

  test('cannot change a role', async () => {
    await setRole(
      await createAdmin(),
      await createRecruiter(await createAdmin()),
      'employer_admin',
    ).expect(404);
  });

  test('cannot cancel a seat', async () => {
    const { seat } = await offerSeat();

    await request(await createAdmin())
      .delete(`/team/seats/${seat.id}`)
      .expect(404);
  });
});

describe('the last admin of a suspended company', () => {
  const createSuspendedAdmin = () => createAdmin({ suspendedAt: new Date() });

  test('can leave', async () => {
    expect((await request(await createSuspendedAdmin()).post('/team/leave')).status).toBe(204);
  });

  test('passes the role to a colleague by deleting their account', async () => {
    const admin = await createSuspendedAdmin();
    const recruiter = await createRecruiter(admin);

    await getBody(request(admin).delete('/me'));

    expect((await getBody(request(recruiter).get('/me'))).role).toBe('employer_admin');
  });
});
