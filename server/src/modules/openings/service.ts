import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCity } from '../../domain/city.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { BadRequestError, getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import { buildNewestFirstClauses, buildPage, type Page } from '../../http/pagination.ts';
import { publishChange } from '../../realtime/changes.ts';
import { getPosition } from '../catalog/service.ts';
import { positions } from '../catalog/tables.ts';
import { listCustomQuestions, replaceCustomQuestions } from './custom-questions.ts';
import { buildInviteUrl, createInviteCode, isAcceptingCandidates } from './invite-code.ts';
import type {
  Opening,
  OpeningQuery,
  OpeningRequest,
  OpeningStatus,
  OpeningSummary,
  OpeningUpdate,
} from './schemas.ts';
import { openings, type OpeningRow } from './tables.ts';

function buildSummary(
  dependencies: Dependencies,
  opening: OpeningRow,
  positionTitle: LocalizedText,
): OpeningSummary {
  return {
    ...opening,
    position: { id: opening.positionId, title: positionTitle },
    city: getCity(opening.cityCode),
    inviteUrl: buildInviteUrl(dependencies, opening.inviteCode),
    isAccepting: isAcceptingCandidates(opening, dependencies.clock.now()),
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
    ...buildSummary(dependencies, opening, position.title),
    description: opening.description,
    customQuestions: await listCustomQuestions(dependencies, openingId),
  };
}

export async function listOpenings(
  dependencies: Dependencies,
  companyId: string,
  { status, cursor, limit }: OpeningQuery,
): Promise<Page<OpeningSummary>> {
  const page = buildNewestFirstClauses(openings.createdAt, openings.id, cursor);
  const rows = await dependencies.db
    .select({ opening: openings, positionTitle: positions.title })
    .from(openings)
    .innerJoin(positions, eq(positions.id, openings.positionId))
    .where(
      and(eq(openings.companyId, companyId), status && eq(openings.status, status), page.condition),
    )
    .orderBy(...page.order)
    .limit(limit + 1);
  const summaries = rows.map((row) => buildSummary(dependencies, row.opening, row.positionTitle));
  return buildPage(summaries, limit, ({ createdAt, id }) => [createdAt, id]);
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
