import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { getPosition } from '../catalog/service.ts';
import { placeOrder, type Buyer } from '../orders/placement.ts';
import { computeAmountFen } from '../orders/prices.ts';
import { lockCompanyOrder } from '../orders/state.ts';
import { orders } from '../orders/tables.ts';
import { publishConsentChange } from './consent-requests.ts';
import type { BackgroundCheckPlacement, OutsourcingPlacement } from './schemas.ts';
import { consentRequests, consents, type ConsentRequestRow } from './tables.ts';

function createConsentError(orderId: string): ConflictError {
  return new ConflictError('consent_required', `no valid consent covers orderId ${orderId}`);
}

/** Returns the request behind the order's consent, if it is the company's, granted and unexpired. */
async function lockGrantedRequest(
  { db, clock }: Dependencies,
  companyId: string,
  orderId: string,
): Promise<ConsentRequestRow | undefined> {
  const [consent] = await db.select().from(consents).where(eq(consents.orderId, orderId));
  if (!consent) return undefined;
  const [request] = await db
    .select()
    .from(consentRequests)
    .where(and(eq(consentRequests.id, consent.requestId), eq(consentRequests.companyId, companyId)))
    .for('no key update');
  return request?.answer === 'granted' && request.expiresAt > clock.now() ? request : undefined;
}

export function placeBackgroundCheck(
  dependencies: Dependencies,
  buyer: Buyer,
  { candidateId, positionId, checkTypes, ...placement }: BackgroundCheckPlacement,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const request = await lockGrantedRequest(transaction, buyer.companyId, placement.orderId);
    const isCovered =
      request?.candidateId === candidateId &&
      request.positionId === positionId &&
      checkTypes.every((checkType) => request.checkTypes.includes(checkType));
    if (!isCovered) throw createConsentError(placement.orderId);

    const { title: positionTitle } = await getPosition(transaction, positionId);
    await placeOrder(transaction, buyer, {
      ...placement,
      details: { type: 'background_check', candidateId, positionTitle, checkTypes },
    });
    publishConsentChange(transaction, request);
  });
}

export async function placeOutsourcing(
  dependencies: Dependencies,
  buyer: Buyer,
  { orderId, amountFen, positionId, ...scope }: OutsourcingPlacement,
): Promise<void> {
  const { title: positionTitle } = await getPosition(dependencies, positionId);
  await placeOrder(dependencies, buyer, {
    orderId,
    amountFen,
    details: { type: 'outsourcing', positionTitle, ...scope },
  });
}

/**
 * Repeats a cancelled order at the current price, and returns the new order's id. A background
 * check gets a new consent only if it expired unpaid and its request is still valid.
 */
export function repeatOrder(
  dependencies: Dependencies,
  buyer: Buyer,
  previousOrderId: string,
): Promise<string> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    // A revocation locks the request before the order, so this does too.
    const request = await lockGrantedRequest(transaction, buyer.companyId, previousOrderId);
    const { status, details, cancellationReason } = await lockCompanyOrder(
      transaction,
      buyer.companyId,
      previousOrderId,
    );
    if (status !== 'cancelled') {
      throw new ConflictError(
        'order_not_cancelled',
        `order ${previousOrderId} has status ${status}`,
      );
    }
    const [nextOrder] = await db
      .select({ id: orders.id })
      .from(orders)
      .where(eq(orders.previousOrderId, previousOrderId));
    if (nextOrder) return nextOrder.id;

    const orderId = randomUUID();
    if (details.type === 'background_check') {
      if (!request || cancellationReason !== 'expired') throw createConsentError(previousOrderId);
      await db.insert(consents).values({ orderId, requestId: request.id, grantedAt: clock.now() });
    }
    const amountFen = await computeAmountFen(transaction, details);
    await placeOrder(transaction, buyer, { orderId, amountFen, details, previousOrderId });
    return orderId;
  });
}
