import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import { getPosition } from '../catalog/service.ts';
import { withholdExpertMessages } from '../chat/withholding.ts';
import { notifyAdmins } from '../orders/messages.ts';
import { applyConsentRevocation } from '../orders/state.ts';
import { publishConsentChange } from './consent-requests.ts';
import type { ConsentAnswer } from './schemas.ts';
import { consentRequests, consents, type ConsentRequestRow } from './tables.ts';

const ANSWER_TITLES: Record<ConsentAnswer, LocalizedText> = {
  granted: { en: 'A candidate agreed to a background check', zh: '候选人已同意背景调查' },
  declined: { en: 'A candidate declined a background check', zh: '候选人拒绝了背景调查' },
  revoked: { en: 'A candidate withdrew their consent', zh: '候选人已撤回背景调查授权' },
};

/** The caller holds the request's lock. */
export async function storeAnswer(
  transaction: Dependencies,
  request: ConsentRequestRow,
  answer: ConsentAnswer,
): Promise<void> {
  const { db, clock } = transaction;
  const answeredAt = clock.now();
  await db
    .update(consentRequests)
    .set({ answer, answeredAt })
    .where(eq(consentRequests.id, request.id));
  if (answer === 'granted') {
    await db
      .insert(consents)
      .values({ orderId: request.orderId, requestId: request.id, grantedAt: answeredAt });
  } else if (answer === 'revoked') {
    const revokedConsents = await db
      .update(consents)
      .set({ revokedAt: answeredAt })
      .where(eq(consents.requestId, request.id))
      .returning();
    for (const { orderId } of revokedConsents) {
      await applyConsentRevocation(transaction, orderId);
      await withholdExpertMessages(transaction, orderId);
    }
  }

  publishConsentChange(transaction, request);
  await notifyAdmins(transaction, request.companyId, request.requestedBy, {
    title: ANSWER_TITLES[answer],
    body: (await getPosition(transaction, request.positionId)).title,
    target: { type: 'consent_request', id: request.id },
  });
}

/** A pending request can be granted or declined until it expires. A grant can always be revoked. */
export function answerConsentRequest(
  dependencies: Dependencies,
  candidateId: string,
  requestId: string,
  answer: ConsentAnswer,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const rows = await transaction.db
      .select()
      .from(consentRequests)
      .where(and(eq(consentRequests.id, requestId), eq(consentRequests.candidateId, candidateId)))
      .for('no key update');
    const request = getRowOrNotFound(rows, 'consent request');
    if (request.answer === answer) return;

    const expectedAnswer = answer === 'revoked' ? 'granted' : null;
    if (request.answer !== expectedAnswer) {
      throw new ConflictError(
        'consent_answered',
        `answer ${answer} cannot follow ${request.answer}`,
      );
    }
    if (request.answer === null && request.expiresAt <= transaction.clock.now()) {
      throw new ConflictError('consent_expired', `consent request ${requestId} has expired`);
    }
    await storeAnswer(transaction, request, answer);
  });
}
