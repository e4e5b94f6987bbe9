import { and, eq, lt, ne } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { createSignedHeaders } from '../../http/signed-request.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import { companies } from '../accounts/tables.ts';
import type { WebhookDelivery } from './schemas.ts';
import { decryptSecret } from './secret-encryption.ts';
import { integrations, webhookDeliveries } from './tables.ts';
import { DELIVER_WEBHOOK, enqueueWebhookEvent } from './webhook-events.ts';
import { postWebhook } from './webhook-request.ts';

const LOG_RETENTION_MS = 30 * DAY_MS;
const MAX_LOGGED_ATTEMPTS = 20;

const MANUAL_DELIVERIES: RateLimit = { name: 'manual_deliveries', maxCount: 60, windowSec: 600 };

async function updateDelivery(
  dependencies: Dependencies,
  deliveryId: string,
  changes: Partial<WebhookDelivery>,
): Promise<void> {
  const rows = await dependencies.db
    .update(webhookDeliveries)
    .set(changes)
    .where(eq(webhookDeliveries.id, deliveryId))
    .returning({ companyId: webhookDeliveries.companyId });
  for (const audience of rows) publishChange(dependencies, audience, 'integration', deliveryId);
}

export function failDelivery(
  dependencies: Dependencies,
  { deliveryId }: { deliveryId: string },
): Promise<void> {
  return updateDelivery(dependencies, deliveryId, { status: 'failed' });
}

/** A receiver's failure is the company's to fix, so it is logged here and is not a failed job. */
export async function deliverWebhook(
  dependencies: Dependencies,
  { deliveryId }: { deliveryId: string },
  attempt: number,
): Promise<void> {
  const { db, clock, settings } = dependencies;
  const [row] = await db
    .select({
      delivery: webhookDeliveries,
      integration: integrations,
      suspendedAt: companies.suspendedAt,
    })
    .from(webhookDeliveries)
    .innerJoin(integrations, eq(integrations.companyId, webhookDeliveries.companyId))
    .innerJoin(companies, eq(companies.id, webhookDeliveries.companyId))
    .where(and(eq(webhookDeliveries.id, deliveryId), ne(webhookDeliveries.status, 'delivered')));
  if (!row) return;
  const { webhookUrl, encryptedWebhookSecret } = row.integration;
  if (row.suspendedAt || !webhookUrl || !encryptedWebhookSecret) {
    return failDelivery(dependencies, { deliveryId });
  }

  const { type, createdAt, data } = row.delivery;
  const body = JSON.stringify({ type, timestamp: createdAt, data });
  const secret = decryptSecret(settings.secretKey, encryptedWebhookSecret);
  const startedAt = clock.now();
  const result = await postWebhook(
    settings,
    webhookUrl,
    createSignedHeaders(secret, body, { messageId: deliveryId }),
    body,
  );
  const durationMs = clock.now().getTime() - startedAt.getTime();
  const attempts = [
    ...row.delivery.attempts,
    { ...result, durationMs, startedAt: startedAt.toISOString() },
  ].slice(-MAX_LOGGED_ATTEMPTS);

  const delayMs = settings.retryDelaysMs[attempt - 1];
  const failureStatus = delayMs === undefined ? 'failed' : 'pending';
  const status = result.outcome === 'delivered' ? 'delivered' : failureStatus;
  await runInTransaction(dependencies, async (transaction) => {
    await updateDelivery(transaction, deliveryId, { attempts, status });
    if (status !== 'pending') return;
    await enqueueJob(
      transaction,
      DELIVER_WEBHOOK,
      { deliveryId },
      { delayMs, attempt: attempt + 1 },
    );
  });
}

export async function sendTestEvent(
  dependencies: Dependencies,
  companyId: string,
): Promise<WebhookDelivery> {
  await consumeRateLimit(dependencies, MANUAL_DELIVERIES, companyId);
  const delivery = await runInTransaction(dependencies, (transaction) =>
    enqueueWebhookEvent(transaction, companyId, 'test', {}),
  );
  if (!delivery) throw new ConflictError('webhook_url_missing', 'the company has no webhookUrl');
  return delivery;
}

/** Keeps the delivery's id, so a receiver can recognize the repeat. Does nothing while it is pending. */
export async function redeliverWebhook(
  dependencies: Dependencies,
  companyId: string,
  deliveryId: string,
): Promise<void> {
  await consumeRateLimit(dependencies, MANUAL_DELIVERIES, companyId);
  await runInTransaction(dependencies, async (transaction) => {
    const rows = await transaction.db
      .select()
      .from(webhookDeliveries)
      .where(and(eq(webhookDeliveries.id, deliveryId), eq(webhookDeliveries.companyId, companyId)))
      .for('update');
    if (getRowOrNotFound(rows, 'delivery').status === 'pending') return;
    await updateDelivery(transaction, deliveryId, { status: 'pending' });
    await enqueueJob(transaction, DELIVER_WEBHOOK, { deliveryId });
  });
}

export async function listDeliveries(
  { db }: Dependencies,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WebhookDelivery>> {
  const page = buildNewestFirstClauses(webhookDeliveries.createdAt, webhookDeliveries.id, cursor);
  const rows = await db
    .select()
    .from(webhookDeliveries)
    .where(and(eq(webhookDeliveries.companyId, companyId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function deleteOldDeliveries({ db, clock }: Dependencies): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -LOG_RETENTION_MS);
  await db.delete(webhookDeliveries).where(lt(webhookDeliveries.createdAt, cutoff));
}
