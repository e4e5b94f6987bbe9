import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** The Standard Webhooks headers that both directions of the payment protocol send. */
export function createSignedHeaders(
  secret: string,
  body: string,
  sentAt = new Date(),
): Record<string, string> {
  const messageId = randomUUID();
  return {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
  };
}
