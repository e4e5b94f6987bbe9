import { randomUUID } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCity } from '../../domain/city.ts';
import { BadRequestError, getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import {
  buildPage,
  getPageParams,
  prepareNewestFirstClauses,
  type Page,
} from '../../http/pagination.ts';
import { publishChange } from '../../realtime/changes.ts';
import { openingFunnel } from '../applications/funnel.ts';
import { getPosition } from '../catalog/service.ts';
import { positions } from '../catalog/tables.ts';
import { listCustomQuestions, replaceCustomQuestions } from './custom-questions.ts';
import { buildInviteUrl, createInviteCode, isAcceptingCandidates } from './invite-code.ts';
import type {
  Opening,
  OpeningListItem,
  OpeningQuery,
  OpeningRequest,
  OpeningStatus,
  OpeningSummary,
  OpeningUpdate,
} from './schemas.ts';
import { openings, type OpeningRow } from './tables.ts';

function buildSummary(
  dependencies: Dependencies,
  opening: Omit<OpeningRow, 'companyId' | 'positionId' | 'description'>,
  position: OpeningSummary['position'],
): OpeningSummary {
  return {
    id: opening.id,
    position: { id: position.id, title: position.title },
    title: opening.title,
    city: getCity(opening.cityCode),
    language: opening.language,
    questionCount: opening.questionCount,
    inviteCode: opening.inviteCode,
    inviteUrl: buildInviteUrl(dependencies, opening.inviteCode),
    status: opening.status,
    deadline: opening.deadline,
    isAccepting: isAcceptingCandidates(opening, dependencies.clock.now()),
    createdAt: opening.createdAt,
  };
}

/** A deadline must lie ahead, unless it is the one that the opening already has. */
function parseDeadline(
  input: string | null,
  now: Date,
  currentDeadline?: Date | null,
): Date | null {
  if (input === null) return null;
  const deadline = new Date(input);
  if (deadline <= now && deadline.getTime() !== currentDeadline?.getTime()) {
    throw new BadRequestError('deadline_in_past', `deadline ${input} is not in the future`);
  }
  return deadline;
}

/** Throws a 404 for another company's opening. */
export async function getCompanyOpening(
  { db }: Dependencies,
  companyId: string,
  openingId: string,
): Promise<OpeningRow> {
  const rows = await db
    .select()
    .from(openings)
    .where(and(eq(openings.id, openingId), eq(openings.companyId, companyId)));
  return getRowOrNotFound(rows, 'opening');
}

export async function getOpening(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
): Promise<Opening> {
  const opening = await getCompanyOpening(dependencies, companyId, openingId);
  const position = await getPosition(dependencies, opening.positionId);
  return {
    ...buildSummary(dependencies, opening, position),
    description: opening.description,
    customQuestions: await listCustomQuestions(dependencies, openingId),
  };
}

function preparePageQuery(db: Database, name: string, filter?: SQL) {
  const page = prepareNewestFirstClauses(openings.createdAt, openings.id);
  return db
    .select({
      id: openings.id,
      title: openings.title,
      cityCode: openings.cityCode,
      language: openings.language,
      questionCount: openings.questionCount,
      inviteCode: openings.inviteCode,
      status: openings.status,
      deadline: openings.deadline,
      createdAt: openings.createdAt,
      position: { id: positions.id, title: positions.title },
      funnel: openingFunnel,
    })
    .from(openings)
    .innerJoin(positions, eq(positions.id, openings.positionId))
    .where(and(eq(openings.companyId, sql.placeholder('companyId')), filter, page.condition))
    .orderBy(...page.order)
    .limit(page.limit)
    .prepare(name);
}

const getPageQueries = prepareOnce((db) => ({
  all: preparePageQuery(db, 'list_openings'),
  open: preparePageQuery(db, 'list_open_openings', sql`${openings.status} = 'open'`),
  closed: preparePageQuery(db, 'list_closed_openings', sql`${openings.status} = 'closed'`),
}));

export async function listOpenings(
  dependencies: Dependencies,
  companyId: string,
  { status, ...query }: OpeningQuery,
): Promise<Page<OpeningListItem>> {
  const pageQuery = getPageQueries(dependencies.db)[status ?? 'all'];
  const rows = await pageQuery.execute({ companyId, ...getPageParams(query) });
  const items = rows.map((row) => ({
    funnel: row.funnel,
    ...buildSummary(dependencies, row, row.position),
  }));
  return buildPage(items, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

/** The position is fixed at creation, because an opening's scores are compared with each other. */
export function updateOpening(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
  { customQuestions, ...update }: OpeningUpdate,
): Promise<Opening> {
  return runInTransaction(dependencies, async (transaction) => {
    const opening = await getCompanyOpening(transaction, companyId, openingId);
    const deadline = parseDeadline(update.deadline, transaction.clock.now(), opening.deadline);
    // This update locks the row, so two saves cannot interleave their questions.
    await transaction.db
      .update(openings)
      .set({ ...update, deadline })
      .where(eq(openings.id, openingId));
    await replaceCustomQuestions(transaction, openingId, customQuestions);
    publishChange(transaction, { companyId }, 'openings', openingId);
    return getOpening(transaction, companyId, openingId);
  });
}

export function createOpening(
  dependencies: Dependencies,
  companyId: string,
  { id = randomUUID(), positionId, ...update }: OpeningRequest,
): Promise<Opening> {
  return runInTransaction(dependencies, async (transaction) => {
    const position = await getPosition(transaction, positionId);
    if (position.isRetired) throw new NotFoundError('position');
    await transaction.db
      .insert(openings)
      .values({
        ...update,
        id,
        companyId,
        positionId,
        deadline: null,
        inviteCode: createInviteCode(),
        createdAt: transaction.clock.now(),
      })
      .onConflictDoNothing({ target: openings.id });
    return updateOpening(transaction, companyId, id, update);
  });
}

/** Reopening drops a deadline that has passed, which would otherwise keep candidates out. */
export async function setOpeningStatus(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
  status: OpeningStatus,
): Promise<Opening> {
  const { deadline } = await getCompanyOpening(dependencies, companyId, openingId);
  const isExpired = deadline !== null && deadline <= dependencies.clock.now();
  await dependencies.db
    .update(openings)
    .set(status === 'open' && isExpired ? { status, deadline: null } : { status })
    .where(eq(openings.id, openingId));
  publishChange(dependencies, { companyId }, 'openings', openingId);
  return getOpening(dependencies, companyId, openingId);
}
