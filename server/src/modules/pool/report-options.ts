import { and, eq, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { signPath } from '../../http/signed-path.ts';
import { positions } from '../catalog/tables.ts';
import { reports, scoreSummaryColumns } from '../reports/tables.ts';
import { findCoverAnswer } from './publishing.ts';
import type { PoolReportOption } from './schemas.ts';

/** The candidate's own reports, as each would look on their card. */
export async function listReportOptions(
  dependencies: Dependencies,
  candidateId: string,
  { cursor, limit }: PageQuery,
  condition?: SQL,
): Promise<Page<PoolReportOption>> {
  const page = buildNewestFirstClauses(reports.createdAt, reports.id, cursor);
  const rows = await dependencies.db
    .select({
      id: reports.id,
      interviewId: reports.interviewId,
      position: { id: positions.id, title: positions.title },
      score: scoreSummaryColumns,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .innerJoin(positions, eq(positions.id, reports.positionId))
    .where(and(eq(reports.candidateId, candidateId), page.condition, condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.createdAt, row.id]);

  const options: PoolReportOption[] = [];
  for (const { interviewId, ...report } of items) {
    const answer = await findCoverAnswer(dependencies, interviewId);
    const path = answer && `/reports/${report.id}/answers/${answer.id}/thumbnail`;
    options.push({
      ...report,
      thumbnailUrl: path ? signPath(dependencies, path, candidateId) : null,
    });
  }
  return { items: options, nextCursor };
}

export async function findReportOption(
  dependencies: Dependencies,
  candidateId: string,
  reportId: string,
): Promise<PoolReportOption | undefined> {
  const condition = eq(reports.id, reportId);
  const { items } = await listReportOptions(dependencies, candidateId, { limit: 1 }, condition);
  return items[0];
}
