import { and, eq, isNotNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { integrations, webhookDeliveries, type WebhookEventType } from './tables.ts';

export const DELIVER_WEBHOOK = defineJob<{ deliveryId: string }>('deliver_webhook', 5);

/** Call it in the transaction that causes the event. `data` holds ids and statuses only. */
export async function enqueueWebhookEvent(
  transaction: Dependencies,
  companyId: string,
  type: WebhookEventType,
  data: Record<string, unknown>,
): Promise<void> {
  const { db, clock } = transaction;
  const subscriptionCount = await db.$count(
    integrations,
    and(eq(integrations.companyId, companyId), isNotNull(integrations.webhookUrl)),
  );
  if (subscriptionCount === 0) return;
  const rows = await db
    .insert(webhookDeliveries)
    .values({ companyId, type, data, createdAt: clock.now() })
    .returning({ id: webhookDeliveries.id });
  await enqueueJob(transaction, DELIVER_WEBHOOK, { deliveryId: getOnlyRow(rows).id });
}
