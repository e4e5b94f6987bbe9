import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../../http/errors.ts';
import { buildPage, decodeCursor, type Page } from '../../../http/pagination.ts';
import { extractTerms } from '../../catalog/key-terms.ts';
import type { PositionRow } from '../../catalog/service.ts';
import { derivePositionId } from '../../catalog/stable-id.ts';
import { positions } from '../../catalog/tables.ts';
import type { AuditAction } from '../audit/schemas.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { buildWordCondition, joinLanguages } from '../search.ts';
import type { NewPosition, OperatorPosition, PositionInput, PositionQuery } from './schemas.ts';

export async function searchPositions(
  { db }: Dependencies,
  { search, status, industry, cursor, limit }: PositionQuery,
): Promise<Page<OperatorPosition>> {
  const rows = await db
    .select()
    .from(positions)
    .where(
      and(
        eq(positions.isRetired, status === 'retired'),
        industry && eq(positions.industry, industry),
        buildWordCondition(
          search,
          positions.code,
          joinLanguages(positions.title),
          positions.aliases,
        ),
        cursor === undefined ? undefined : gt(positions.code, decodeCursor(z.string(), cursor)),
      ),
    )
    .orderBy(positions.code)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ code }) => code);
}

export function buildPositionRow(position: NewPosition): typeof positions.$inferInsert {
  const id = derivePositionId(position.code);
  return { ...position, id, keyTerms: extractTerms(position.title), isEdited: true };
}

export function createPosition(
  dependencies: Dependencies,
  operatorId: string,
  input: NewPosition,
): Promise<OperatorPosition> {
  return runInTransaction(dependencies, async (transaction) => {
    const [position] = await transaction.db
      .insert(positions)
      .values(buildPositionRow(input))
      .onConflictDoNothing()
      .returning();
    if (!position) throw new ConflictError('position_code_taken', `code ${input.code} is in use`);
    await recordAuditEntry(transaction, operatorId, {
      action: 'position_created',
      subjectId: position.id,
      subject: position.title,
    });
    return position;
  });
}

/** Serializes the writes to one position's bank, which keeps its `questionCount` correct. */
export async function lockPosition({ db }: Dependencies, positionId: string): Promise<PositionRow> {
  const rows = await db
    .select()
    .from(positions)
    .where(eq(positions.id, positionId))
    .for('no key update');
  return getRowOrNotFound(rows, 'position');
}

function getChangeAction(isRetired: boolean | undefined): AuditAction {
  if (isRetired === undefined) return 'position_edited';
  return isRetired ? 'position_retired' : 'position_restored';
}

export function updatePosition(
  dependencies: Dependencies,
  operatorId: string,
  positionId: string,
  change: Partial<PositionInput & { isRetired: boolean }>,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const position = await lockPosition(transaction, positionId);
    if (change.isRetired === position.isRetired) return;
    await transaction.db
      .update(positions)
      .set({ ...change, isEdited: true })
      .where(eq(positions.id, positionId));
    await recordAuditEntry(transaction, operatorId, {
      action: getChangeAction(change.isRetired),
      subjectId: positionId,
      subject: change.title ?? position.title,
    });
  });
}
