import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { createBatchLoader } from '../../db/batch-loader.ts';
import { prepareOnce } from '../../db/prepare.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PositionSummary } from './schemas.ts';
import { listPositions } from './service.ts';
import { positions } from './tables.ts';

interface PositionList {
  etag: string;
  items: PositionSummary[];
}

const cacheByPool = new WeakMap<pg.Pool, { tableVersion: string; list: PositionList }>();

/**
 * `xmin` is the id of the transaction that last wrote a row, so the result changes with every
 * committed write from any process, and no writer has to invalidate the cache.
 */
const getTableVersionLoader = prepareOnce((db) => {
  const query = db
    .select({ version: sql<string>`concat(count(*), ':', sum(xmin::text::bigint))` })
    .from(positions)
    .prepare('get_positions_version');
  return createBatchLoader(async (keys: readonly 'positions'[]) => {
    const { version } = getOnlyRow(await query.execute());
    return keys.map(() => version);
  });
});

/** Reads the list from the database only after the positions table has changed. */
export async function getPositionList(dependencies: Dependencies): Promise<PositionList> {
  const tableVersion = await getTableVersionLoader(dependencies.db).load('positions');
  const cached = cacheByPool.get(dependencies.pool);
  if (cached?.tableVersion === tableVersion) return cached.list;

  const items = await listPositions(dependencies);
  // Weak, because the compressed bytes differ by Content-Encoding.
  const list = { items, etag: `W/"${hash('sha1', JSON.stringify(items), 'base64url')}"` };
  cacheByPool.set(dependencies.pool, { tableVersion, list });
  return list;
}
