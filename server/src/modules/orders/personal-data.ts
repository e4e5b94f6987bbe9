import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { orders } from './tables.ts';

/** Orders are the company's records, so deleting a member's account erases none. */
export async function exportOrdersData({ db }: Dependencies, userId: string): Promise<object> {
  const placedOrders = await db
    .select({
      id: orders.id,
      amountFen: orders.amountFen,
      status: orders.status,
      createdAt: orders.createdAt,
    })
    .from(orders)
    .where(eq(orders.placedBy, userId));
  return { placedOrders };
}
