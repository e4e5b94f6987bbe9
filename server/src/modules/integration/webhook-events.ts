import { and, eq, isNotNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import type { WebhookDelivery, WebhookEventType } from './schemas.ts';
import { integrations, webhookDeliveries } from './tables.ts';

export const DELIVER_WEBHOOK = defineJob<{ deliveryId: string }>('deliver_webhook', 5);

/**
 * Call it in the transaction that causes the event. `data` holds ids and statuses only.
 * Returns undefined if the company has no webhook.
 */
export async function enqueueWebhookEvent(
  transaction: Dependencies,
  companyId: string,
  type: WebhookEventType,
  data: Record<string, unknown>,
): Promise<WebhookDelivery | undefined> {
  const { db, clock } = transaction;
  const subscriptionCount = await db.$count(
    integrations,
    and(eq(integrations.companyId, companyId), isNotNull(integrations.webhookUrl)),
  );
  if (subscriptionCount === 0) return undefined;
  const delivery = getOnlyRow(
    await db
      .insert(webhookDeliveries)
      .values({ companyId, type, data, createdAt: clock.now() })
      .returning(),
  );
  await enqueueJob(transaction, DELIVER_WEBHOOK, { deliveryId: delivery.id });
  return delivery;
}
