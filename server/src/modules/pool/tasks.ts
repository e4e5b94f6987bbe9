import { and, eq, not, sql } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createCronTask, createJobTask, type Task } from '../../jobs/job.ts';
import { positions } from '../catalog/tables.ts';
import { listPositionTerms, lockProfile, publishCard } from './publishing.ts';
import { PUBLISH_POOL_EXIT, publishPoolExit } from './report-grant.ts';
import { buildTermsCondition, listTermIds } from './search-keys.ts';
import { poolCards } from './tables.ts';

/** Republishes the cards whose position has gained a word in its title or aliases. */
async function reindexCards(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  for (const position of await db.select().from(positions)) {
    const isCurrent = buildTermsCondition(listTermIds(listPositionTerms(position)), sql`rank`);
    const staleCards = await db
      .select({ candidateId: poolCards.candidateId })
      .from(poolCards)
      .where(and(eq(poolCards.positionId, position.id), not(isCurrent)));
    for (const { candidateId } of staleCards) {
      await runInTransaction(dependencies, async (transaction) =>
        publishCard(transaction, await lockProfile(transaction, candidateId)),
      );
    }
  }
}

export const poolTasks: Task[] = [
  createJobTask(PUBLISH_POOL_EXIT, { run: publishPoolExit }),
  createCronTask('reindex_pool_cards', '30 19 * * *', reindexCards),
];
