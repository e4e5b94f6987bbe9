import type { Charge } from '../../adapters/payment-gateway.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { assertPendingPayment, lockCompanyOrder, updateOrder } from './state.ts';
import type { OrderRow } from './tables.ts';

async function lockPendingOrder(
  transaction: Dependencies,
  companyId: string,
  orderId: string,
): Promise<OrderRow> {
  const order = await lockCompanyOrder(transaction, companyId, orderId);
  assertPendingPayment(order);
  return order;
}

async function createCharge(
  { paymentGateway, logger }: Dependencies,
  order: OrderRow,
): Promise<Charge> {
  try {
    return await paymentGateway.createCharge(order.id, order.amountFen);
  } catch (error) {
    logger.warn({ err: error, orderId: order.id }, 'createCharge failed');
    throw new HttpError(503, 'payment_unavailable', 'the payment service did not create a charge');
  }
}

/** Returns the order's open charge, or creates one. No lock is held during the gateway's call. */
export async function startPayment(
  dependencies: Dependencies,
  companyId: string,
  orderId: string,
): Promise<Charge> {
  const order = await runInTransaction(dependencies, (transaction) =>
    lockPendingOrder(transaction, companyId, orderId),
  );
  if (order.paymentUrl !== null) return { paymentUrl: order.paymentUrl };

  const charge = await createCharge(dependencies, order);
  return runInTransaction(dependencies, async (transaction) => {
    const currentOrder = await lockPendingOrder(transaction, companyId, orderId);
    // Of two concurrent requests, both return the charge that was stored first.
    const paymentUrl = currentOrder.paymentUrl ?? charge.paymentUrl;
    await updateOrder(transaction, currentOrder, { paymentUrl, paymentRefusedAt: null });
    return { paymentUrl };
  });
}
