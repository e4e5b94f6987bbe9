import type { Database } from '../../db/database.ts';

export const loadStarterCourses: (db: Database) => Promise<void> = () => Promise.resolve();
