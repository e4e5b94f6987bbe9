import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { contentVersions } from './tables.ts';

/** Runs `load` in a transaction unless the content called `name` was last loaded with `hash`. */
export async function loadIfChanged(
  db: Database,
  name: string,
  hash: string,
  load: (transaction: Database) => Promise<void>,
): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
    const [version] = await transaction
      .select()
      .from(contentVersions)
      .where(eq(contentVersions.name, name));
    if (version?.hash === hash) return;

    await load(transaction);
    await transaction
      .insert(contentVersions)
      .values({ name, hash })
      .onConflictDoUpdate({ target: contentVersions.name, set: { hash } });
  });
}
