import { beforeAll, describe, expect, test } from 'vitest';
import { buildExampleRequest, OPERATIONS } from '../../dev/openapi-operations.ts';
import { encodeCursor } from '../../src/http/pagination.ts';
import { useTestServer, server } from '../support/server.ts';
import { CALLERS_BY_ACCESS, createTenant, sendExample } from '../support/tenant.ts';

useTestServer();

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const BAD_TEXTS = [
  'a\0b',
  'x'.repeat(6000),
  `'"\\%_&|!(:*`,
  ' ',
  '-1',
  '1e30',
  '3000000000',
  NIL_UUID,
];
const BAD_JSON_VALUES = [
  ...BAD_TEXTS,
  '\ud800',
  '0000-01-01T00:00:00Z',
  null,
  -1,
  0.5,
  3e9,
  1e30,
  [],
  {},
];
const BAD_CURSORS = [
  [],
  ['0000-01-01T00:00:00Z', NIL_UUID],
  [3e9, NIL_UUID],
  ['a\0', 'b'],
  1e30,
].map(encodeCursor);

let tenant;

beforeAll(async () => {
  tenant = await createTenant('text');
  // The sweep would otherwise stop at the rate limits, before it reaches the handlers.
  server.dependencies.settings.rateLimitOverrides = new Proxy({}, { get: () => 1e6 });
});

/** Yields copies of `value` in which one node, at any depth, is replaced by a bad value. */
function* corruptEachNode(value) {
  yield* BAD_JSON_VALUES;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    for (const corrupted of corruptEachNode(child)) {
      yield Array.isArray(value)
        ? value.with(Number(key), corrupted)
        : { ...value, [key]: corrupted };
    }
  }
}

function* corruptRequest(operation, example) {
  for (const { name, in: location } of operation.parameters ?? []) {
    const part = location === 'path' ? 'params' : 'query';
    for (const value of name === 'cursor' ? [...BAD_TEXTS, ...BAD_CURSORS] : BAD_TEXTS) {
      yield { ...example, [part]: { ...example[part], [name]: value } };
    }
  }
  if (Buffer.isBuffer(example.body)) {
    for (const bytes of ['', '\0\0\0', 'PK\x03\x04broken', '"unclosed,\n\xff']) {
      yield { ...example, body: Buffer.from(bytes, 'latin1') };
    }
  } else if (example.body !== undefined) {
    yield { ...example, rawBody: '{"unclosed": ' };
    for (const body of corruptEachNode(example.body)) yield { ...example, body };
  }
}

function prepareOperation(operation) {
  const [caller] = CALLERS_BY_ACCESS[operation['x-access']] ?? [];
  const isCompanyThread = operation.path.startsWith('/threads/') && caller === 'candidate';
  const account = tenant.accounts[isCompanyThread ? 'admin' : caller];
  return {
    example: buildExampleRequest(operation, { ...tenant.sharedValues, ...tenant.ownedIds }),
    send: (example) => sendExample(operation, account, example),
  };
}

const operationsWithInput = OPERATIONS.filter(
  ({ parameters, requestBody }) => parameters || requestBody,
);

describe.each(operationsWithInput)('$operationId', (operation) => {
  test('gives no server error for malformed or NUL-bearing input', async () => {
    const { example, send } = prepareOperation(operation);
    const failures = [];
    for (const corrupted of corruptRequest(operation, example)) {
      if ((await send(corrupted)).status >= 500)
        failures.push(JSON.stringify(corrupted).slice(0, 500));
    }

    expect(failures).toEqual([]);
  });

  if (operation.requestBody?.content['application/json']) {
    test('refuses a JSON body over 1 MB', async () => {
      const { example, send } = prepareOperation(operation);

      const { status } = await send({ ...example, body: { padding: 'x'.repeat(2 ** 20) } });

      expect(status).toBe(413);
    });
  }
});
