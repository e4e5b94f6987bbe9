import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** A company's webhook endpoint. It answers with `status` and keeps each request. */
export async function startWebhookReceiver() {
  const receiver = { url: '', status: 200, requests: [], close: () => server.close() };
  const server = createServer(async (request, response) => {
    receiver.requests.push({ headers: request.headers, body: await readText(request) });
    response.writeHead(receiver.status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  receiver.url = `http://127.0.0.1:${server.address().port}/spotlit`;
  return receiver;
}
