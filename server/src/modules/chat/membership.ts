import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import { publishChange, type ChangeTopic } from '../../realtime/changes.ts';
import type { Principal } from '../accounts/principal.ts';
import { threads, type ThreadRow } from './tables.ts';

export type Viewer = Pick<Principal, 'id' | 'role' | 'companyId'> &
  Partial<Pick<Principal, 'isCompanySuspended'>>;

export function getActiveCompanyId(viewer: Viewer): string | null {
  return viewer.isCompanySuspended ? null : viewer.companyId;
}

/**
 * A thread's members are its expert and its owner, and for an order the whole company.
 * Membership is derived on each request, so an owner who leaves the company loses it at once.
 */
export function buildMemberCondition(
  userId: string | Placeholder,
  companyId: string | null | Placeholder,
): SQL {
  return sql`(
    ${threads.expertId} = ${userId}
    or (${threads.ownerId} = ${userId} and ${threads.companyId} is not distinct from ${companyId})
    or (${threads.type} = 'order' and ${threads.companyId} = ${companyId})
  )`;
}

/** Throws a 404 if `viewer` is not a member. */
export async function getMemberThread(
  { db }: Dependencies,
  viewer: Viewer,
  threadId: string,
): Promise<ThreadRow> {
  const rows = await db
    .select()
    .from(threads)
    .where(and(eq(threads.id, threadId), buildMemberCondition(viewer.id, getActiveCompanyId(viewer))));
  return getRowOrNotFound(rows, 'thread');
}

export type ThreadAudience = Pick<ThreadRow, 'id' | 'type' | 'companyId' | 'expertId'> & {
  /** Null if the owner has left the thread's company. */
  activeOwnerId: string | null;
};

/** Selects a `ThreadAudience`. */
export const threadAudienceColumns = {
  id: threads.id,
  type: threads.type,
  companyId: threads.companyId,
  expertId: threads.expertId,
  activeOwnerId: sql<string | null>`(
    select users.id from users
    where users.id = threads.owner_id and users.company_id is not distinct from threads.company_id
  )`.as('active_owner_id'),
};

export function publishThreadChange(
  dependencies: Dependencies,
  { id, type, companyId, expertId, activeOwnerId }: ThreadAudience,
  topic: ChangeTopic,
): void {
  if (expertId !== null) publishChange(dependencies, { userId: expertId }, topic, id);
  if (type === 'order' && companyId !== null) publishChange(dependencies, { companyId }, topic, id);
  else if (activeOwnerId !== null) publishChange(dependencies, { userId: activeOwnerId }, topic, id);
}
