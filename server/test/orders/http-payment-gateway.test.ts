import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpPaymentGateway } from '../../src/adapters/http-payment-gateway.ts';

const SECRET = Buffer.from('mock-payment-secret').toString('base64');
const ORDER_ID = '0b0e7a0c-5d0f-4a43-9c58-0d6f3c6f8a11';
const NOTIFY_URL = 'https://spotlit.example/payments/notify';

async function startMockService(status, responseBody) {
  const requests = [];
  const mock = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await text(request) });
    response.writeHead(status, { 'content-type': 'application/json', location: '/moved' });
    response.end(JSON.stringify(responseBody));
  }).listen(0, '127.0.0.1');
  await once(mock, 'listening');
  onTestFinished(() => void mock.close());
  const url = `http://127.0.0.1:${mock.address().port}/charges`;
  return {
    requests,
    gateway: createHttpPaymentGateway({ url, secret: SECRET, notifyUrl: NOTIFY_URL }),
  };
}

test('sends a request that a Standard Webhooks library verifies', async () => {
  const { gateway, requests } = await startMockService(200, {
    paymentUrl: 'https://pay.example/1',
  });

  await gateway.createCharge(ORDER_ID, 9900);

  const [{ body, headers }] = requests;
  expect(new Webhook(SECRET).verify(body, headers)).toEqual({
    orderId: ORDER_ID,
    amountFen: 9900,
    notifyUrl: NOTIFY_URL,
  });
});

test('returns the payment page', async () => {
  const { gateway } = await startMockService(200, { paymentUrl: 'https://pay.example/1' });

  expect(await gateway.createCharge(ORDER_ID, 9900)).toEqual({
    paymentUrl: 'https://pay.example/1',
  });
});

test.each([
  ['an error status', 500, { paymentUrl: 'https://pay.example/1' }],
  ['a redirect', 307, {}],
  ['a body without paymentUrl', 200, {}],
  ['a paymentUrl that is not HTTP', 200, { paymentUrl: 'tel:10086' }],
])('rejects %s', async (_name, status, responseBody) => {
  const { gateway, requests } = await startMockService(status, responseBody);

  await expect(gateway.createCharge(ORDER_ID, 9900)).rejects.toThrow();
  expect(requests).toHaveLength(1);
});
