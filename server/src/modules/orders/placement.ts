import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import type { Role } from '../accounts/schemas.ts';
import { consentRequests } from '../services/tables.ts';
import { describeOrder, notifyAdmins } from './messages.ts';
import { computeAmountFen, PACK_DOWNLOAD_COUNTS } from './prices.ts';
import type { OrderDetails, OrderPlacement, QuotaPack } from './schemas.ts';
import { publishOrderStatus } from './state.ts';
import { orders } from './tables.ts';

const PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_DAILY_SMS_ORDER_COUNT = 5;

export interface Buyer {
  id: string;
  role: Role;
  companyId: string;
}

interface NewOrder extends OrderPlacement {
  details: OrderDetails;
  previousOrderId?: string;
}

/** Revoking a consent cancels and refunds the order that has its id, whatever that order bought. */
async function assertIdNotReserved({ db }: Dependencies, orderId: string): Promise<void> {
  if ((await db.$count(consentRequests, eq(consentRequests.orderId, orderId))) === 0) return;
  throw new ConflictError(
    'order_id_taken',
    `orderId ${orderId} is reserved for a background check`,
  );
}

function countOrdersOfLastDay({ db, clock }: Dependencies, buyerId: string): Promise<number> {
  const cutoff = addMilliseconds(clock.now(), -DAY_MS);
  return db.$count(orders, and(eq(orders.placedBy, buyerId), gt(orders.createdAt, cutoff)));
}

/** Does nothing if the company has placed this order already. */
export function placeOrder(
  dependencies: Dependencies,
  buyer: Buyer,
  { orderId, amountFen, details, previousOrderId }: NewOrder,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const { companyId } = buyer;
    if (details.type !== 'background_check') await assertIdNotReserved(transaction, orderId);
    const createdAt = clock.now();
    const [order] = await db
      .insert(orders)
      .values({
        id: orderId,
        companyId,
        placedBy: buyer.id,
        details,
        amountFen,
        previousOrderId,
        status: 'pending_payment',
        createdAt,
        expiresAt: addMilliseconds(createdAt, PAYMENT_TIMEOUT_MS),
      })
      .onConflictDoNothing()
      .returning();
    if (!order) {
      const [existingOrder] = await db.select().from(orders).where(eq(orders.id, orderId));
      if (existingOrder?.companyId === companyId && existingOrder.details.type === details.type)
        return;
      throw new ConflictError('order_id_taken', `orderId ${orderId} belongs to another order`);
    }

    const currentAmountFen = await computeAmountFen(transaction, details);
    if (amountFen !== currentAmountFen) {
      throw new ConflictError(
        'price_changed',
        `amountFen ${amountFen} != current price ${currentAmountFen}`,
      );
    }
    await publishOrderStatus(transaction, order);
    if (buyer.role === 'employer_admin') return;
    const orderCount = await countOrdersOfLastDay(transaction, buyer.id);
    await notifyAdmins(transaction, companyId, null, {
      title: {
        en: 'An order needs your payment within 30 minutes',
        zh: '有订单需要你在 30 分钟内付款',
      },
      body: describeOrder(details),
      target: { type: 'order', id: orderId },
      isForwarded: orderCount <= MAX_DAILY_SMS_ORDER_COUNT,
    });
  });
}

export function placeQuotaOrder(
  dependencies: Dependencies,
  buyer: Buyer,
  { pack, ...placement }: OrderPlacement & { pack: QuotaPack },
): Promise<void> {
  const details = { type: 'quota', pack, downloadCount: PACK_DOWNLOAD_COUNTS[pack] } as const;
  return placeOrder(dependencies, buyer, { ...placement, details });
}
