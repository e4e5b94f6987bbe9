import { and, eq, sql, type SQL } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildPage,
  getPageParams,
  prepareNewestFirstClauses,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { publishChange } from '../../realtime/changes.ts';
import { getCompany } from '../accounts/companies.ts';
import { formatCompanyName } from '../accounts/company-text.ts';
import type { Principal } from '../accounts/principal.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { getPosition } from '../catalog/service.ts';
import { positions } from '../catalog/tables.ts';
import { notifyUser } from '../notifications/service.ts';
import type { Buyer } from '../orders/placement.ts';
import { orders } from '../orders/tables.ts';
import { isCompanyBlocked } from '../pool/blocks.ts';
import { listCheckCandidates } from './candidates.ts';
import type { ConsentRequest, NewConsentRequest } from './schemas.ts';
import { consentRequests, type ConsentRequestRow } from './tables.ts';

const REQUEST_TIMEOUT_MS = 7 * DAY_MS;

/** Per company and candidate, because each request can send the candidate an SMS. */
const REQUEST_RATE_LIMIT = { name: 'consent_requests', maxCount: 5, windowSec: DAY_MS / SECOND_MS };

type Viewer = Pick<Principal, 'id' | 'companyId'>;

const VISIBLE_CONDITIONS = {
  candidate: eq(consentRequests.candidateId, sql.placeholder('viewerId')),
  company: eq(consentRequests.companyId, sql.placeholder('viewerId')),
};
type ViewerType = keyof typeof VISIBLE_CONDITIONS;

function getViewerScope({ id, companyId }: Viewer): { viewerType: ViewerType; viewerId: string } {
  return companyId === null
    ? { viewerType: 'candidate', viewerId: id }
    : { viewerType: 'company', viewerId: companyId };
}

function getStatus(
  request: ConsentRequestRow,
  isOrdered: boolean,
  now: Date,
): ConsentRequest['status'] {
  const status = request.answer ?? 'pending';
  const canExpire = status === 'pending' || (status === 'granted' && !isOrdered);
  return canExpire && request.expiresAt <= now ? 'expired' : status;
}

function selectRequests(db: Database, viewerType: ViewerType, condition: SQL) {
  return db
    .select({
      request: consentRequests,
      company: companySummaryColumns,
      positionTitle: positions.title,
      placedOrderId: orders.id,
    })
    .from(consentRequests)
    .innerJoin(companies, eq(companies.id, consentRequests.companyId))
    .innerJoin(positions, eq(positions.id, consentRequests.positionId))
    .leftJoin(orders, eq(orders.id, consentRequests.orderId))
    .where(and(VISIBLE_CONDITIONS[viewerType], condition));
}

type RequestRow = Awaited<ReturnType<typeof selectRequests>>[number];

function convertToRequest(row: RequestRow, now: Date): ConsentRequest {
  const { request, placedOrderId, ...related } = row;
  const isOrdered = placedOrderId !== null;
  return { ...request, ...related, isOrdered, status: getStatus(request, isOrdered, now) };
}

function preparePageQuery(db: Database, viewerType: ViewerType) {
  const page = prepareNewestFirstClauses(consentRequests.createdAt, consentRequests.id);
  return selectRequests(db, viewerType, page.condition)
    .orderBy(...page.order)
    .limit(page.limit)
    .prepare(`list_consent_requests_of_${viewerType}`);
}

const getPageQueries = prepareOnce((db) => ({
  candidate: preparePageQuery(db, 'candidate'),
  company: preparePageQuery(db, 'company'),
}));

export async function listConsentRequests(
  { db, clock }: Dependencies,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<ConsentRequest>> {
  const { viewerType, viewerId } = getViewerScope(viewer);
  const rows = await getPageQueries(db)[viewerType].execute({ viewerId, ...getPageParams(query) });
  const requests = rows.map((row) => convertToRequest(row, clock.now()));
  return buildPage(requests, query.limit, (request) => [request.createdAt, request.id]);
}

export async function getConsentRequest(
  { db, clock }: Dependencies,
  viewer: Viewer,
  requestId: string,
): Promise<ConsentRequest> {
  const { viewerType, viewerId } = getViewerScope(viewer);
  const query = selectRequests(db, viewerType, eq(consentRequests.id, requestId));
  const row = getRowOrNotFound(await query.execute({ viewerId }), 'consent request');
  return convertToRequest(row, clock.now());
}

export function publishConsentChange(transaction: Dependencies, request: ConsentRequestRow): void {
  publishChange(transaction, { userId: request.candidateId }, 'consents', request.id);
  publishChange(transaction, { companyId: request.companyId }, 'consents', request.id);
}

export async function requestConsent(
  dependencies: Dependencies,
  buyer: Buyer,
  { requestId, ...scope }: NewConsentRequest,
): Promise<ConsentRequest> {
  const { companyId } = buyer;
  const { candidateId } = scope;
  const candidate = getRowOrNotFound(
    await listCheckCandidates(dependencies, companyId, { candidateId }),
    'candidate',
  );
  const position = await getPosition(dependencies, scope.positionId);
  const { name, verifiedAt } = await getCompany(dependencies, companyId);
  await consumeRateLimit(dependencies, REQUEST_RATE_LIMIT, `${companyId}:${candidate.id}`);

  await runInTransaction(dependencies, async (transaction) => {
    const createdAt = transaction.clock.now();
    const [request] = await transaction.db
      .insert(consentRequests)
      .values({
        ...scope,
        id: requestId,
        companyId,
        requestedBy: buyer.id,
        candidateName: candidate.name,
        createdAt,
        expiresAt: addMilliseconds(createdAt, REQUEST_TIMEOUT_MS),
      })
      .onConflictDoNothing()
      .returning();
    if (!request) return;

    publishConsentChange(transaction, request);
    const companyName = formatCompanyName({ name, isVerified: verifiedAt !== null });
    await notifyUser(transaction, candidateId, {
      category: 'hiring',
      title: { en: 'A background check needs your consent', zh: '有一项背景调查需要你授权' },
      body: {
        en: `${companyName.en} is asking about the ${position.title.en} position. Answer within 7 days.`,
        zh: `${companyName.zh}希望就「${position.title.zh}」职位进行背景调查，请在 7 天内答复。`,
      },
      target: { type: 'consent_request', id: requestId },
      isForwarded: !(await isCompanyBlocked(transaction, candidateId, companyId)),
    });
  });
  return getConsentRequest(dependencies, buyer, requestId);
}
