import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildPage,
  getPageParams,
  prepareNewestFirstClauses,
  type Page,
} from '../../http/pagination.ts';
import { isAudienceConnected } from '../../realtime/connections.ts';
import { companies, users } from '../accounts/tables.ts';
import { storedFiles } from '../files/tables.ts';
import {
  buildLastReadSequence,
  getMemberThread,
  getViewerParams,
  isViewerMember,
  viewerCompanyId,
  viewerId,
  type Viewer,
} from './membership.ts';
import type { Thread, ThreadQuery } from './schemas.ts';
import { messages, threads } from './tables.ts';

/** A badge shows "99+", so counting further would only slow the request. */
const MAX_UNREAD_COUNT = 100;
const COUNTED_THREAD_COUNT = 100;
const EXCERPT_LENGTH = 120;

const owners = alias(users, 'owners');
const experts = alias(users, 'experts');

const unreadCount = sql<number>`(
  select count(*)::int from (
    select 1 from ${messages} as unread
    where unread.thread_id = ${threads.id}
      and unread.sequence > ${buildLastReadSequence(viewerId)}
      and unread.sender_id <> ${viewerId}
    limit ${MAX_UNREAD_COUNT}
  ) as capped
)`;

function selectThreads(db: Database) {
  const lastMessage = db
    .select({
      kind: messages.kind,
      senderId: messages.senderId,
      excerpt: sql<
        string | null
      >`left(coalesce(${messages.text}, ${storedFiles.name}), ${EXCERPT_LENGTH})`.as('excerpt'),
      systemText: messages.systemText,
    })
    .from(messages)
    .leftJoin(storedFiles, eq(storedFiles.id, messages.fileId))
    .where(eq(messages.threadId, threads.id))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_message');
  return db
    .select({
      id: threads.id,
      type: threads.type,
      subject: threads.subject,
      isPriority: threads.isPriority,
      orderId: threads.orderId,
      closedAt: threads.closedAt,
      createdAt: threads.createdAt,
      lastMessageAt: threads.lastMessageAt,
      owner: { id: owners.id, displayName: owners.displayName },
      expert: { id: experts.id, displayName: experts.displayName },
      companyName: companies.name,
      lastMessage: {
        kind: lastMessage.kind,
        senderId: lastMessage.senderId,
        excerpt: lastMessage.excerpt,
        systemText: lastMessage.systemText,
      },
      unreadCount,
    })
    .from(threads)
    .innerJoin(owners, eq(owners.id, threads.ownerId))
    .leftJoin(experts, eq(experts.id, threads.expertId))
    .leftJoin(companies, eq(companies.id, threads.companyId))
    .leftJoinLateral(lastMessage, sql`true`);
}

const getThreadQuery = prepareOnce((db) =>
  selectThreads(db)
    .where(and(eq(threads.id, sql.placeholder('threadId')), isViewerMember))
    .prepare('get_thread'),
);

export async function getThread(
  { db }: Dependencies,
  viewer: Viewer,
  threadId: string,
): Promise<Thread> {
  const rows = await getThreadQuery(db).execute({ threadId, ...getViewerParams(viewer) });
  return getRowOrNotFound(rows, 'thread');
}

/** Each condition selects the index that holds one type of viewer's threads in order. */
const INDEX_CONDITIONS = {
  expert: eq(threads.expertId, viewerId),
  owner: eq(threads.ownerId, viewerId),
  company: eq(threads.companyId, viewerCompanyId),
};
type ViewerType = keyof typeof INDEX_CONDITIONS;

function getViewerType(viewer: Viewer): ViewerType {
  if (viewer.role === 'expert') return 'expert';
  return viewer.companyId === null ? 'owner' : 'company';
}

function selectPage(db: Database, viewerType: ViewerType, filter?: SQL) {
  const page = prepareNewestFirstClauses(threads.lastMessageAt, threads.id);
  return selectThreads(db)
    .where(and(INDEX_CONDITIONS[viewerType], isViewerMember, filter, page.condition))
    .orderBy(...page.order)
    .limit(page.limit);
}

const getUnfilteredPageQueries = prepareOnce((db) => ({
  expert: selectPage(db, 'expert').prepare('list_threads_of_expert'),
  owner: selectPage(db, 'owner').prepare('list_threads_of_owner'),
  company: selectPage(db, 'company').prepare('list_threads_of_company'),
}));

export async function listThreads(
  { db }: Dependencies,
  viewer: Viewer,
  { type, ...query }: ThreadQuery,
): Promise<Page<Thread>> {
  const viewerType = getViewerType(viewer);
  const pageQuery = type
    ? selectPage(db, viewerType, eq(threads.type, type))
    : getUnfilteredPageQueries(db)[viewerType];
  const rows = await pageQuery.execute({ ...getViewerParams(viewer), ...getPageParams(query) });
  return buildPage(rows, query.limit, (row) => [row.lastMessageAt, row.id]);
}

function prepareUnreadCountQuery(db: Database, viewerType: ViewerType) {
  // The alias lets `unreadCount` refer to these rows as `threads`.
  const recentThreads = db
    .select({ id: threads.id })
    .from(threads)
    .where(and(INDEX_CONDITIONS[viewerType], isViewerMember))
    .orderBy(desc(threads.lastMessageAt), desc(threads.id))
    .limit(COUNTED_THREAD_COUNT)
    .as('threads');
  return db
    .select({ unreadCount: sql<number>`coalesce(sum(${unreadCount}), 0)::int` })
    .from(recentThreads)
    .prepare(`count_unread_messages_of_${viewerType}`);
}

const getUnreadCountQueries = prepareOnce((db) => ({
  expert: prepareUnreadCountQuery(db, 'expert'),
  owner: prepareUnreadCountQuery(db, 'owner'),
  company: prepareUnreadCountQuery(db, 'company'),
}));

/** Sums the most recently active threads. */
export async function countUnreadMessages(
  { db }: Dependencies,
  viewer: Viewer,
): Promise<{ unreadCount: number }> {
  const countQuery = getUnreadCountQueries(db)[getViewerType(viewer)];
  return getOnlyRow(await countQuery.execute(getViewerParams(viewer)));
}

/** Says whether the thread's expert is connected or, until it is claimed, whether any expert is. */
export async function getThreadPresence(
  dependencies: Dependencies,
  viewer: Viewer,
  threadId: string,
): Promise<{ isExpertOnline: boolean }> {
  const { expertId } = await getMemberThread(dependencies, viewer, threadId);
  const audience = expertId === null ? { role: 'expert' as const } : { userId: expertId };
  return { isExpertOnline: await isAudienceConnected(dependencies, audience) };
}
