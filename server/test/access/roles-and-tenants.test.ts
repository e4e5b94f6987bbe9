import { beforeAll, describe, expect, test } from 'vitest';
import { buildExampleRequest, buildRequestPath, OPERATIONS } from '../../dev/openapi-operations.ts';
import { signPath } from '../../src/http/signed-path.ts';
import { request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';
import { CALLERS_BY_ACCESS, createTenant, sendExample } from '../support/tenant.ts';

useTestServer();

const OWNER_MARKER = 'owner-private-text';
/** These end the caller's own access, and name no other record. */
const SELF_REMOVING_OPERATIONS = ['signOut', 'deleteMe', 'leaveCompany', 'issueApiSecret'];
/** An invite code admits any candidate, and a pool card can be downloaded by any company. */
const GRANTING_PARAMETERS = ['inviteCode', 'cardId'];
const VOLATILE_TABLES = ['rate_limits', 'sessions', 'questions', 'rewards'];

const protectedOperations = OPERATIONS.filter(
  (operation) => operation['x-access'] in CALLERS_BY_ACCESS,
);
const signedOperations = OPERATIONS.filter((operation) => operation['x-access'] === 'signed');

const listPathParameters = ({ parameters = [] }) =>
  parameters.filter((parameter) => parameter.in === 'path').map(({ name }) => name);

let owner;
let otherTenant;
let ownerRows;

async function listRows() {
  const { pool } = server.dependencies;
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rows = [];
  for (const { tablename } of tables.filter(
    ({ tablename }) => !VOLATILE_TABLES.includes(tablename),
  )) {
    const result = await pool.query(`select record::text from "${tablename}" record`);
    rows.push(...result.rows.map(({ record }) => `${tablename} ${record}`));
  }
  return rows;
}

const buildOwnerExample = (operation) =>
  buildExampleRequest(operation, { ...owner.sharedValues, ...owner.ownedIds });

beforeAll(async () => {
  owner = await createTenant(OWNER_MARKER);
  ownerRows = await listRows();
  otherTenant = await createTenant('other-tenant-text');
});

test('only these operations are public', () => {
  const publicOperations = OPERATIONS.filter((operation) => operation['x-access'] === 'public');

  expect(publicOperations.map(({ path }) => path).sort()).toEqual([
    '/auth/request-code',
    '/auth/verify',
    '/healthz',
    '/invite/{inviteCode}',
    '/payments/notify',
    '/readyz',
  ]);
});

test('every path under /operator is for operators', () => {
  const operatorOperations = OPERATIONS.filter(({ path }) => path.startsWith('/operator/'));

  expect(new Set(operatorOperations.map((operation) => operation['x-access']))).toEqual(
    new Set(['operator']),
  );
});

test('the tenant has a record for every path parameter', () => {
  const names = OPERATIONS.filter((operation) => operation['x-access'] !== 'operator').flatMap(
    listPathParameters,
  );

  expect(names.filter((name) => !(name in owner.ownedIds || name in owner.sharedValues))).toEqual(
    [],
  );
});

describe.each(protectedOperations)('$operationId', (operation) => {
  const admittedCallers = CALLERS_BY_ACCESS[operation['x-access']];

  test('refuses a signed-out caller', async () => {
    expect((await sendExample(operation, undefined, buildOwnerExample(operation))).status).toBe(
      401,
    );
  });

  test('refuses every other role', async () => {
    for (const [caller, account] of Object.entries(owner.accounts)) {
      if (admittedCallers.includes(caller)) continue;
      const { status } = await sendExample(operation, account, buildOwnerExample(operation));
      expect(status, caller).toBeOneOf([401, 403]);
    }
  });
});

describe('another tenant', () => {
  const tenantOperations = protectedOperations.filter(
    (operation) =>
      operation['x-access'] !== 'operator' &&
      !SELF_REMOVING_OPERATIONS.includes(operation.operationId) &&
      !listPathParameters(operation).some((name) => GRANTING_PARAMETERS.includes(name)),
  );

  test.each(tenantOperations)(
    "gets nothing of the owner's from $operationId",
    async (operation) => {
      const readsOwnedRecord =
        operation.method === 'get' &&
        listPathParameters(operation).some((name) => name in owner.ownedIds);
      const privateValues = [
        OWNER_MARKER,
        owner.accounts.candidate.phone,
        owner.accounts.admin.phone,
      ];

      for (const caller of CALLERS_BY_ACCESS[operation['x-access']]) {
        const { status, text = '' } = await sendExample(
          operation,
          otherTenant.accounts[caller],
          buildOwnerExample(operation),
        );

        expect(status, caller).toBeOneOf(
          readsOwnedRecord ? [404] : [200, 204, 400, 403, 404, 409, 429],
        );
        expect(
          privateValues.filter((value) => text.includes(value)),
          caller,
        ).toEqual([]);
      }
    },
  );

  const privateMediaOperations = signedOperations.filter((operation) =>
    listPathParameters(operation).some((name) =>
      ['reportId', 'threadId', 'orderId'].includes(name),
    ),
  );

  test.each(privateMediaOperations)(
    'cannot open $operationId, even with a link signed for it',
    async (operation) => {
      const path = buildRequestPath(operation, { ...buildOwnerExample(operation), query: {} });
      const getStatus = async ({ id }) =>
        (await request().get(signPath(server.dependencies, path, id))).status;
      const { admin, candidate, expert } = otherTenant.accounts;

      const statuses = await Promise.all(
        [owner.accounts.admin, admin, candidate, expert].map(getStatus),
      );

      expect(statuses).toEqual([200, 404, 404, 404]);
    },
  );

  test("has changed none of the owner's rows by all of these requests", async () => {
    const currentRows = new Set(await listRows());

    expect(ownerRows.filter((row) => !currentRows.has(row))).toEqual([]);
  });
});

test.each(signedOperations)('$operationId refuses a forged link', async (operation) => {
  const query = { viewer: owner.accounts.admin.id, expires: '9'.repeat(15), signature: 'forged' };

  const { status } = await sendExample(operation, undefined, {
    ...buildOwnerExample(operation),
    query,
  });

  expect(status).toBe(403);
});
