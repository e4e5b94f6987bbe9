import { connectClient, createDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { loadCatalog } from '../modules/catalog/loader.ts';
import { loadStarterCourses } from '../modules/courses/loader.ts';
import { loadStarterRewards } from '../modules/rewards/loader.ts';

/** Migrates, then loads the bundled content. `familyPaths` defaults to the whole catalog. */
export async function prepareDatabase(databaseUrl: string, familyPaths?: string[]): Promise<void> {
  await migrateDatabase(databaseUrl);
  const client = await connectClient(databaseUrl);
  try {
    const db = createDatabase(client);
    await loadCatalog(db, familyPaths);
    await loadStarterCourses(db);
    await loadStarterRewards(db);
  } finally {
    await client.end();
  }
}
