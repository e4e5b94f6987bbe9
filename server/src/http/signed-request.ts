import { Webhook } from 'standardwebhooks';

/** The headers of a JSON request signed in the Standard Webhooks format. */
export function buildSignedHeaders(
  secret: string,
  messageId: string,
  body: string,
): Record<string, string> {
  // The receiver compares the timestamp with its own time, so the injected clock does not apply.
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
  };
}
