import { eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { companies } from '../accounts/tables.ts';
import { eraseWithheldMessages } from '../chat/withholding.ts';
import { deleteStoredFiles } from '../files/service.ts';
import { storedFiles } from '../files/tables.ts';
import { orders, orderUpdates } from '../orders/tables.ts';
import { storeAnswer } from './consent-answers.ts';
import { consentRequests, consents } from './tables.ts';

export async function exportServicesData({ db }: Dependencies, userId: string): Promise<object> {
  const backgroundCheckRequests = await db
    .select({
      companyName: companies.name,
      checkTypes: consentRequests.checkTypes,
      requestedAt: consentRequests.createdAt,
      answer: consentRequests.answer,
      answeredAt: consentRequests.answeredAt,
    })
    .from(consentRequests)
    .innerJoin(companies, eq(companies.id, consentRequests.companyId))
    .where(eq(consentRequests.candidateId, userId));
  return { backgroundCheckRequests };
}

/** Revokes the candidate's consents, and removes their name and what experts wrote about them. */
export async function eraseServicesData(transaction: Dependencies, userId: string): Promise<void> {
  const { db, clock } = transaction;
  const isOwnRequest = eq(consentRequests.candidateId, userId);
  const requests = await db
    .update(consentRequests)
    .set({ candidateName: null })
    .where(isOwnRequest)
    .returning();
  for (const request of requests) {
    if (request.answer === 'granted') await storeAnswer(transaction, request, 'revoked');
    else if (request.answer === null && request.expiresAt > clock.now())
      await storeAnswer(transaction, request, 'declined');
  }

  const orderIds = db
    .select({ id: consents.orderId })
    .from(consents)
    .innerJoin(consentRequests, eq(consentRequests.id, consents.requestId))
    .where(isOwnRequest);
  await eraseWithheldMessages(transaction, orderIds);
  await db.delete(orderUpdates).where(inArray(orderUpdates.orderId, orderIds));
  const reportFileIds = db
    .select({ id: orders.reportFileId })
    .from(orders)
    .where(inArray(orders.id, orderIds));
  await deleteStoredFiles(transaction, inArray(storedFiles.id, reportFileIds));
}
