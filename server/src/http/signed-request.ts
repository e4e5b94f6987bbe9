import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/**
 * The headers of a JSON request signed in the Standard Webhooks format. The receiver compares
 * `sentAt` with its own time, so it does not come from the injected clock.
 */
export function createSignedHeaders(
  secret: string,
  body: string,
  { messageId = randomUUID(), sentAt = new Date() }: { messageId?: string; sentAt?: Date } = {},
): Record<string, string> {
  return {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
  };
}
