import type { Database } from '../../db/database.ts';

export const loadStarterRewards: (db: Database) => Promise<void> = () => Promise.resolve();
