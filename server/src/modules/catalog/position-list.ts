import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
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
async function getTableVersion({ db }: Dependencies): Promise<string> {
  const rows = await db
    .select({ version: sql<string>`concat(count(*), ':', sum(xmin::text::bigint))` })
    .from(positions);
  return getOnlyRow(rows).version;
}

/** Reads the list from the database only after the positions table has changed. */
export async function getPositionList(dependencies: Dependencies): Promise<PositionList> {
  const tableVersion = await getTableVersion(dependencies);
  const cached = cacheByPool.get(dependencies.pool);
  if (cached?.tableVersion === tableVersion) return cached.list;

  const items = await listPositions(dependencies);
  // Weak, because the compressed bytes differ by Content-Encoding.
  const list = { items, etag: `W/"${hash('sha1', JSON.stringify(items), 'base64url')}"` };
  cacheByPool.set(dependencies.pool, { tableVersion, list });
  return list;
}
