import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { createCandidate, createExpert, createOperator } from '../support/accounts.ts';
import { createConversation } from '../support/chat.ts';
import { getBody, request } from '../support/client.ts';
import { listItems, operator, useOperator } from '../support/operator.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const sendMember = (phone) =>
  request(operator)
    .post('/operator/staff')
    .send({ phone, displayName: 'Grace Chen', role: 'expert' });
const sendRemoval = ({ id }, caller = operator) => request(caller).delete(`/operator/staff/${id}`);

async function signInAsStaff(phone) {
  await getBody(request().post('/auth/request-code').send({ phone }));
  const [code] = server.smsSender.listMessages(phone)[0].text.match(/\d{6}/);
  return getBody(request().post('/auth/verify').send({ phone, code, role: 'staff' }));
}

test('an added expert can sign in', async () => {
  await getBody(sendMember('137 0013 7000'));

  expect((await signInAsStaff('+8613700137000')).user.role).toBe('expert');
});

test('refuses a number that has a staff account', async () => {
  expect((await sendMember(operator.phone)).body.code).toBe('staff_exists');
});

test('removal signs the member out', async () => {
  const expert = await createExpert();

  await getBody(sendRemoval(expert));

  expect((await request(expert).get('/me')).status).toBe(401);
});

test("removal returns an expert's threads to the queue", async () => {
  const { expert, thread } = await createConversation();

  await getBody(sendRemoval(expert));

  const { items } = await getBody(request(await createExpert()).get('/expert/queue'));
  expect(items.map(({ id }) => id)).toContain(thread.id);
});

test('a candidate cannot be removed as staff', async () => {
  expect((await sendRemoval(await createCandidate())).status).toBe(404);
});

describe('the last operator', () => {
  test('cannot be removed', async () => {
    expect((await sendRemoval(operator)).body.code).toBe('last_operator');
  });

  test('cannot delete their account', async () => {
    expect((await request(operator).delete('/me')).body.code).toBe('last_operator');
  });

  test('stays when two operators remove each other at once', async () => {
    const other = await createOperator();

    const responses = await Promise.all([sendRemoval(other), sendRemoval(operator, other)]);

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
    Object.assign(operator, await createOperator());
  });
});

describe('the add-operator command', () => {
  const runCommand = (commandArguments, databaseUrl = server.databaseUrl) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/commands/add-operator.ts', ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );

  test('adds an operator who can sign in', async () => {
    const phone = generatePhone();

    await runCommand([phone, 'Wang', 'Lei']);

    expect((await signInAsStaff(phone)).user).toMatchObject({
      role: 'operator',
      displayName: 'Wang Lei',
    });
  });

  test('is in the audit log', async () => {
    await runCommand([generatePhone(), '李娜']);

    expect(await listItems('audit-entries', { action: 'staff_added' })).toContainEqual(
      expect.objectContaining({ operator: null, subject: { en: '李娜', zh: '李娜' } }),
    );
  });

  test.each([
    [['13800138000'], undefined, 'Usage: npm run operator:add'],
    [['123', 'Wang'], undefined, 'phone is not valid'],
    [['13800138000', 'Wang'], '', 'DATABASE_URL is missing'],
  ])(
    'refuses the arguments %j with DATABASE_URL %j',
    async (commandArguments, databaseUrl, message) => {
      await expect(runCommand(commandArguments, databaseUrl)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(message),
      });
    },
  );
});
