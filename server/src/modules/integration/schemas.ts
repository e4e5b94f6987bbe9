import { z } from 'zod';

export const WebhookEventType = z
  .enum(['report.ready', 'application.updated', 'order.updated', 'test'])
  .meta({ id: 'WebhookEventType' });
export type WebhookEventType = z.infer<typeof WebhookEventType>;

export const WebhookAttempt = z
  .object({
    outcome: z.enum(['delivered', 'error_status', 'redirect', 'timeout', 'unreachable', 'blocked']),
    httpStatus: z.int().nullable(),
    durationMs: z.int(),
    startedAt: z.iso.datetime(),
  })
  .meta({ id: 'WebhookAttempt' });
export type WebhookAttempt = z.infer<typeof WebhookAttempt>;

export const WebhookDelivery = z
  .object({
    id: z.uuid(),
    type: WebhookEventType,
    status: z.enum(['pending', 'delivered', 'failed']),
    /** Oldest first. */
    attempts: z.array(WebhookAttempt),
    createdAt: z.date(),
  })
  .meta({ id: 'WebhookDelivery' });
export type WebhookDelivery = z.infer<typeof WebhookDelivery>;

export const Integration = z
  .object({
    apiUrl: z.string(),
    /** Null until the credential is created. */
    clientId: z.string().nullable(),
    /** True from when the admin who issued the secret loses that role until it is replaced. */
    isSecretRevoked: z.boolean(),
    webhookUrl: z.string().nullable(),
  })
  .meta({ id: 'Integration' });
export type Integration = z.infer<typeof Integration>;

/** The only response that holds the secret. */
export const IssuedSecret = z.object({ secret: z.string() }).meta({ id: 'IssuedSecret' });
export type IssuedSecret = z.infer<typeof IssuedSecret>;

export const WebhookUrlRequest = z.object({ url: z.string().trim().max(2000).nullable() });
