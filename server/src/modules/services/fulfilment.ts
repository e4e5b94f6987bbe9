import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, ConflictError, NotFoundError } from '../../http/errors.ts';
import { findPrincipal } from '../accounts/principal.ts';
import { assertClaimedBy, closeOrderThread, postOrderSystemMessage } from '../chat/threads.ts';
import type { UploadQuery } from '../files/schemas.ts';
import { deleteFileIfUnreferenced, storeFile } from '../files/service.ts';
import { notifyBuyers } from '../orders/messages.ts';
import { getOrder } from '../orders/reading.ts';
import type { OrderDetails, OrderStatus } from '../orders/schemas.ts';
import { lockOrder, updateOrder } from '../orders/state.ts';
import { orders, orderUpdates, type OrderRow } from '../orders/tables.ts';
import type { ExpertOrder, NewOrderUpdate } from './schemas.ts';

const MAX_UPDATE_COUNT = 300;

const OPEN_STATUSES: OrderStatus[] = ['paid', 'in_progress'];

export async function getExpertOrder(
  dependencies: Dependencies,
  expertId: string,
  orderId: string,
): Promise<ExpertOrder> {
  const order = await getOrder(dependencies, { id: expertId, companyId: null }, orderId);
  const { details, status } = order;
  if (details.type !== 'background_check' || !OPEN_STATUSES.includes(status))
    return { ...order, candidatePhone: null };
  const candidate = await findPrincipal(dependencies, details.candidateId);
  return { ...order, candidatePhone: candidate?.phone ?? null };
}

async function lockOpenOrder(
  transaction: Dependencies,
  expertId: string,
  orderId: string,
): Promise<OrderRow> {
  await assertClaimedBy(transaction, orderId, expertId);
  const order = await lockOrder(transaction, orderId);
  if (!order) throw new NotFoundError('order');
  if (!OPEN_STATUSES.includes(order.status)) {
    throw new ConflictError('order_closed', `order ${orderId} has status ${order.status}`);
  }
  return order;
}

function isUpdateAllowed(details: OrderDetails, update: NewOrderUpdate): boolean {
  if (update.kind === 'note') return true;
  if (details.type !== 'outsourcing') return false;
  return update.kind === 'candidate' || details.channels.includes(update.channel);
}

/** The first update moves the order to in_progress. */
export function postOrderUpdate(
  dependencies: Dependencies,
  expertId: string,
  { orderId, updateId }: { orderId: string; updateId: string },
  update: NewOrderUpdate,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const order = await lockOpenOrder(transaction, expertId, orderId);
    if (!isUpdateAllowed(order.details, update)) {
      throw new BadRequestError(
        'invalid_request',
        `body.kind or body.channel does not apply to order ${orderId}`,
      );
    }
    const insertedRows = await db
      .insert(orderUpdates)
      .values({ ...update, id: updateId, orderId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: orderUpdates.id });
    if (insertedRows.length === 0) return;
    if ((await db.$count(orderUpdates, eq(orderUpdates.orderId, orderId))) > MAX_UPDATE_COUNT) {
      throw new ConflictError(
        'order_update_limit',
        `order ${orderId} has ${MAX_UPDATE_COUNT} updates`,
        { maxCount: MAX_UPDATE_COUNT },
      );
    }
    await updateOrder(transaction, order, { status: 'in_progress' });
    // The text stays out of the thread, whose system messages a revocation does not withhold.
    await postOrderSystemMessage(transaction, orderId, {
      en: 'New progress on the order',
      zh: '订单有新进展',
    });
  });
}

/** A repeated request keeps the first file. */
export async function deliverReport(
  dependencies: Dependencies,
  expertId: string,
  orderId: string,
  upload: UploadQuery,
  content: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
  const { status } = await getExpertOrder(dependencies, expertId, orderId);
  if (status === 'delivered') return;

  // The upload can be slow, so it precedes the transaction.
  const file = await storeFile(dependencies, expertId, upload, content);
  try {
    await runInTransaction(dependencies, async (transaction) => {
      const order = await lockOpenOrder(transaction, expertId, orderId);
      await updateOrder(transaction, order, {
        status: 'delivered',
        deliveredAt: transaction.clock.now(),
        reportFileId: file.id,
      });
      await postOrderSystemMessage(transaction, orderId, {
        en: 'The report is ready. Open the order to read it.',
        zh: '报告已交付，请在订单中查看。',
      });
      await closeOrderThread(transaction, orderId);
      await notifyBuyers(transaction, order, { en: 'Your report is ready', zh: '报告已交付' });
    });
  } catch (error) {
    await deleteFileIfUnreferenced(dependencies, file.id, orders.reportFileId);
    throw error;
  }
}
