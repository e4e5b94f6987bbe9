import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds, MINUTE_MS } from '../../clock.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import { CursorTime, decodeCursor, encodeCursor, type PageQuery } from '../../http/pagination.ts';
import { isCompanyApplication } from '../applications/access.ts';
import { applicationSummaryColumns } from '../applications/listing.ts';
import { applications } from '../applications/tables.ts';
import { getReportRecord } from '../reports/access.ts';
import { buildReport } from '../reports/service.ts';
import { reports } from '../reports/tables.ts';
import type { Report } from '../reports/view-schemas.ts';
import type { ApplicationChanges, PartnerApplication } from './schemas.ts';

// A change becomes visible when it commits, which is later than its updatedAt. Each pass therefore
// starts this long before the previous one did, so that it repeats a change rather than miss one.
const OVERLAP_MS = MINUTE_MS;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const ChangeCursor = z.object({
  time: CursorTime,
  id: z.uuid(),
  /** Absent between passes. */
  passStartedAt: CursorTime.optional(),
});

function selectApplications(
  { db }: Dependencies,
  condition: SQL | undefined,
  limit: number,
): Promise<PartnerApplication[]> {
  const { openingId, externalId, updatedAt } = applications;
  return db
    .select({ ...applicationSummaryColumns, openingId, externalId, updatedAt })
    .from(applications)
    .leftJoin(reports, eq(reports.id, applications.reportId))
    .where(condition)
    .orderBy(updatedAt, applications.id)
    .limit(limit);
}

export async function getPartnerApplication(
  dependencies: Dependencies,
  companyId: string,
  applicationId: string,
): Promise<PartnerApplication> {
  const rows = await selectApplications(
    dependencies,
    isCompanyApplication(companyId, applicationId),
    1,
  );
  return getRowOrNotFound(rows, 'application');
}

export async function listApplicationChanges(
  dependencies: Dependencies,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<ApplicationChanges> {
  const after = cursor === undefined ? undefined : decodeCursor(ChangeCursor, cursor);
  const passStartedAt = new Date(after?.passStartedAt ?? dependencies.clock.now());
  const condition = and(
    eq(applications.companyId, companyId),
    after && sql`(${applications.updatedAt}, ${applications.id}) > (${after.time}, ${after.id})`,
  );
  const rows = await selectApplications(dependencies, condition, limit + 1);
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);

  if (lastItem && rows.length > limit) {
    const nextCursor = encodeCursor({ time: lastItem.updatedAt, id: lastItem.id, passStartedAt });
    return { items, hasMore: true, cursor: nextCursor };
  }
  const time = addMilliseconds(passStartedAt, -OVERLAP_MS);
  return { items, hasMore: false, cursor: encodeCursor({ time, id: NIL_UUID }) };
}

/** Reaches only reports for the company's own openings, and holds no media link. */
export async function getPartnerReport(
  dependencies: Dependencies,
  companyId: string,
  reportId: string,
): Promise<Report> {
  const record = await getReportRecord(dependencies, reportId);
  if (record.opening?.company.id !== companyId) throw new NotFoundError('report');
  return buildReport(dependencies, record, 'employer');
}
