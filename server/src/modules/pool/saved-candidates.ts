import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { getReportRecord } from '../reports/access.ts';
import { buildReport } from '../reports/service.ts';
import type { Report } from '../reports/view-schemas.ts';
import { findVisibleCard, type CompanyMember } from './cards.ts';
import { unlockedReportId } from './report-grant.ts';
import type { DownloadedProfile, DownloadSnapshot, SavedCandidate } from './schemas.ts';
import { downloads, poolCards } from './tables.ts';

type DownloadRow = typeof downloads.$inferSelect;
type SnapshotSummary = Omit<DownloadSnapshot, 'report' | 'resume'>;

export async function listSavedCandidates(
  { db }: Dependencies,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SavedCandidate>> {
  const page = buildNewestFirstClauses(downloads.createdAt, downloads.id, cursor);
  const rows = await db
    .select({
      id: downloads.id,
      summary: sql<SnapshotSummary>`${downloads.snapshot} - 'report' - 'resume'`,
      savedAt: downloads.savedAt,
      createdAt: downloads.createdAt,
    })
    .from(downloads)
    .where(and(eq(downloads.companyId, companyId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.createdAt, row.id]);
  return {
    items: items.map(({ id, summary, savedAt }) => ({ ...summary, id, savedAt })),
    nextCursor,
  };
}

async function getDownload(
  { db }: Dependencies,
  companyId: string,
  downloadId: string,
): Promise<DownloadRow> {
  const rows = await db
    .select({ ...getTableColumns(downloads), reportId: unlockedReportId })
    .from(downloads)
    .where(and(eq(downloads.id, downloadId), eq(downloads.companyId, companyId)));
  return getRowOrNotFound(rows, 'download');
}

/** The live report, which has media URLs, while access holds. After that, the snapshot's copy. */
async function getDownloadedReport(
  dependencies: Dependencies,
  viewerId: string,
  { reportId, snapshot }: DownloadRow,
): Promise<Report> {
  if (reportId === null) {
    return { ...snapshot.report, createdAt: new Date(snapshot.report.createdAt) };
  }
  const record = await getReportRecord(dependencies, reportId);
  return buildReport(dependencies, record, 'external', viewerId);
}

export async function getDownloadedProfile(
  dependencies: Dependencies,
  viewer: CompanyMember,
  downloadId: string,
): Promise<DownloadedProfile> {
  const download = await getDownload(dependencies, viewer.companyId, downloadId);
  const { id, candidateId, savedAt, snapshot } = download;
  const isOwnCard = eq(poolCards.candidateId, candidateId);
  const card = await findVisibleCard(dependencies, viewer.companyId, isOwnCard);
  return {
    ...snapshot,
    id,
    candidateId,
    savedAt,
    report: await getDownloadedReport(dependencies, viewer.id, download),
    hasVideoAccess: download.reportId !== null,
    cardId: card?.id ?? null,
  };
}
