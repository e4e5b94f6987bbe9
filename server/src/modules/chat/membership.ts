import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import { publishChange, type ChangeTopic } from '../../realtime/changes.ts';
import type { Principal } from '../accounts/principal.ts';
import { threadReads, threads, type ThreadRow } from './tables.ts';

export type Viewer = Pick<Principal, 'id' | 'role' | 'companyId'> &
  Partial<Pick<Principal, 'isCompanySuspended'>>;

export const viewerId = sql.placeholder('viewerId');
export const viewerCompanyId = sql.placeholder('viewerCompanyId');

/** The values of the two placeholders above. A suspended company counts as none. */
export function getViewerParams(viewer: Viewer | null): Record<string, string | null> {
  const hasCompany = viewer !== null && !viewer.isCompanySuspended;
  return { viewerId: viewer?.id ?? null, viewerCompanyId: hasCompany ? viewer.companyId : null };
}

// PostgreSQL estimates that `is not distinct from null` matches no row, and then sorts them all.
const hasViewerCompany = sql`(
    ${threads.companyId} = ${viewerCompanyId}
    or (${threads.companyId} is null and ${viewerCompanyId}::uuid is null)
  )`;

/**
 * A thread's members are its expert and its owner, and for an order the whole company.
 * Membership is derived on each request, so an owner who leaves the company loses it at once.
 */
export const isViewerMember = sql`(
    ${threads.expertId} = ${viewerId}
    or (${threads.ownerId} = ${viewerId} and ${hasViewerCompany})
    or (${threads.type} = 'order' and ${threads.companyId} = ${viewerCompanyId})
  )`;

const getMemberThreadQuery = prepareOnce((db) =>
  db
    .select()
    .from(threads)
    .where(and(eq(threads.id, sql.placeholder('threadId')), isViewerMember))
    .prepare('get_member_thread'),
);

/** Throws a 404 if `viewer` is not a member. */
export async function getMemberThread(
  { db }: Dependencies,
  viewer: Viewer,
  threadId: string,
): Promise<ThreadRow> {
  const rows = await getMemberThreadQuery(db).execute({ threadId, ...getViewerParams(viewer) });
  return getRowOrNotFound(rows, 'thread');
}

/** The user's read position in the `threads` row of the enclosing query. */
export function buildLastReadSequence(userId: string | Placeholder): SQL {
  return sql`coalesce((
    select ${threadReads.lastReadSequence} from ${threadReads}
    where ${threadReads.threadId} = ${threads.id} and ${threadReads.userId} = ${userId}
  ), 0)`;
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
  else if (activeOwnerId !== null)
    publishChange(dependencies, { userId: activeOwnerId }, topic, id);
}
