import { server } from './server.ts';

export async function hasLockWaiter() {
  const { rowCount } = await server.dependencies.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}
